import { createContext, useContext, useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import {
  Platform,
  ScrollView,
  StyleSheet,
  TextInput,
  View,
  type LayoutChangeEvent,
  type ViewProps,
} from 'react-native';
import { space } from './theme';

const Reveal = createContext<(view: View) => void>(() => undefined);

/** The padded, scrolling body of a screen or sheet. */
export function Scroll({ children }: { children: ReactNode }): ReactElement {
  const scroll = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const height = useRef(0);
  function reveal(view: Pick<View, 'measureLayout'>): void {
    if (content.current)
      view.measureLayout(content.current, (_, top) =>
        scroll.current?.scrollTo({ y: Math.max(0, top - space.xxl) }),
      );
  }
  /** The keyboard takes the lower part away. Android and browsers then scroll to the field by themselves; iOS does not. */
  function keepFieldInSight({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const field =
      Platform.OS === 'ios' && layout.height < height.current && TextInput.State.currentlyFocusedInput();
    height.current = layout.height;
    if (field) reveal(field);
  }
  return (
    // In a browser, a body with nothing to focus could not be scrolled from the keyboard.
    <ScrollView
      ref={scroll}
      onLayout={keepFieldInSight}
      keyboardShouldPersistTaps="handled"
      tabIndex={Platform.OS === 'web' ? 0 : undefined}
      contentContainerStyle={styles.fill}
    >
      <View ref={content} collapsable={false} style={styles.content}>
        <Reveal value={reveal}>{children}</Reveal>
      </View>
    </ScrollView>
  );
}

/** Scrolls into sight whenever `on` is something new, such as an error. */
export function Revealed({ on, ...box }: ViewProps & { on: string | number | undefined }): ReactElement {
  const view = useRef<View>(null);
  const reveal = useContext(Reveal);
  useEffect(() => {
    if (on && view.current) reveal(view.current);
  }, [on, reveal]);
  return <View {...box} ref={view} collapsable={false} />;
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  content: {
    flexGrow: 1,
    gap: space.l,
    paddingHorizontal: space.l,
    paddingTop: space.xs,
    paddingBottom: space.l,
  },
});
