import ArrowLeft from '@icons/arrow-left';
import { NavigationContext } from '@react-navigation/native';
import { createContext, useContext, useSyncExternalStore, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useTranslator } from '@/i18n/useTranslator';
import { KeyboardArea } from '@/platform/KeyboardArea';
import { IconButton } from './Button';
import { OverlayHost } from './overlays/OverlayHost';
import { useEarlierNotice, useFrontScreen, useIsFront, type Notice } from './overlays/overlays';
import { Scroll } from './Scroll';
import { Text } from './Text';
import { space, themedStyles } from './theme';

/** Inside a tab, whether it is the chosen one; null on any other screen. */
export const TabContext = createContext<{ chosen: boolean } | null>(null);

/** Undefined outside a form. */
const EarlierNotice = createContext<Notice | null | undefined>(undefined);

/** Around the screens of one form. */
export function InForm({ children }: { children: ReactNode }): ReactElement {
  return <EarlierNotice value={useEarlierNotice()}>{children}</EarlierNotice>;
}

interface Props {
  title: string;
  /** A control that stands in place of the title. */
  titleControl?: ReactNode;
  /** Icon buttons at the end of the header. */
  actions?: ReactNode;
  /** The main action: at the bottom, and never under the keyboard. */
  footer?: ReactNode;
  /** The body scrolls by itself, as a `List` does, and has no padding. */
  list?: boolean;
  /** Shows no notice or question: the lock must give nothing away. */
  bare?: boolean;
  /** In place of going back one screen. */
  onBack?: () => unknown;
  children?: ReactNode;
}

/** Also works outside the navigator, as set-up does. */
function useIsFocused(): boolean {
  const navigation = useContext(NavigationContext);
  function subscribe(changed: () => void): () => void {
    const stops = (['focus', 'blur'] as const).map((event) => navigation?.addListener(event, changed));
    return () => stops.forEach((stop) => stop?.());
  }
  return useSyncExternalStore(subscribe, () => navigation?.isFocused() ?? true);
}

/** A part of its own, so that covering a screen does not draw its frame again. */
function OverlaysInFront(): ReactNode {
  const earlier = useContext(EarlierNotice);
  const focused = useIsFocused();
  useFrontScreen(focused, earlier !== undefined);
  return useIsFront(focused) && <OverlayHost except={earlier ?? null} />;
}

export function Screen({
  title,
  titleControl,
  actions,
  footer,
  list,
  bare,
  onBack,
  children,
}: Props): ReactElement {
  const { t } = useTranslator();
  const styles = useStyles();
  const navigation = useContext(NavigationContext);
  const inTab = useContext(TabContext) !== null;
  const back = onBack ?? (navigation && !inTab ? navigation.goBack : undefined);

  return (
    <SafeAreaView role="main" edges={inTab ? ['top', 'left', 'right'] : undefined} style={styles.screen}>
      <KeyboardArea>
        <View style={styles.header}>
          {back && <IconButton icon={ArrowLeft} label={t('common.back')} onPress={back} testID="back" />}
          {!titleControl ? (
            <Text
              role="heading"
              aria-level={1}
              type={back ? 'heading' : 'title'}
              maxFontSizeMultiplier={1.5}
              style={[styles.title, !back && styles.firstTitle]}
            >
              {title}
            </Text>
          ) : (
            <View role="heading" aria-level={1} style={styles.titleControl}>
              {titleControl}
            </View>
          )}
          {actions}
        </View>
        <View style={styles.body}>{list ? children : <Scroll>{children}</Scroll>}</View>
        {!bare && <OverlaysInFront />}
        {!!footer && <View style={styles.footer}>{footer}</View>}
      </KeyboardArea>
    </SafeAreaView>
  );
}

const useStyles = themedStyles((colours) => ({
  screen: { flex: 1, backgroundColor: colours.ground },
  header: { minHeight: 56, flexDirection: 'row', alignItems: 'center', paddingHorizontal: space.xs },
  title: { flex: 1, paddingVertical: space.xs },
  titleControl: { flex: 1, alignItems: 'flex-start' },
  firstTitle: { paddingLeft: space.m },
  body: { flex: 1 },
  footer: { gap: space.s, paddingHorizontal: space.l, paddingVertical: space.s },
}));
