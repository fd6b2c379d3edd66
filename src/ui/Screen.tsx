import { NavigationContext } from '@react-navigation/native';
import ArrowLeft from '@icons/arrow-left';
import {
  createContext,
  useCallback,
  useContext,
  useSyncExternalStore,
  type ReactElement,
  type ReactNode,
} from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useWords } from '@/i18n/useWords';
import { IconButton } from './Button';
import { KeyboardArea } from './KeyboardArea';
import { OverlayHost } from './OverlayHost';
import { useEarlierNotice, useIsFront, type Notice } from './overlays';
import { Box } from './primitives';
import { Scroll } from './Scroll';
import { steady } from './steady';
import { Text } from './Text';
import { space, themedStyles } from './theme';

/** Inside a tab, whether it is the chosen one; null on any other screen. */
export const TabContext = createContext<{ chosen: boolean } | null>(null);

const EarlierNotice = createContext<Notice | null>(null);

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
  const subscribe = useCallback(
    (changed: () => void) => {
      const stops = (['focus', 'blur'] as const).map((event) => navigation?.addListener(event, changed));
      return () => stops.forEach((stop) => stop?.());
    },
    [navigation],
  );
  return useSyncExternalStore(subscribe, () => navigation?.isFocused() ?? true);
}

/** A part of its own, so that covering a screen does not draw its frame again. */
function OverlaysInFront(): ReactNode {
  const earlier = useContext(EarlierNotice);
  return useIsFront(useIsFocused()) && <OverlayHost except={earlier} />;
}

type Filling = Pick<Props, 'titleControl' | 'actions' | 'footer' | 'children'>;
type FrameProps = Omit<Props, keyof Filling> & { plainTitle: boolean; withFooter: boolean };

const FillingContext = createContext<Filling>({});

function Slot({ name }: { name: keyof Filling }): ReactNode {
  return useContext(FillingContext)[name];
}

const Frame = steady(function Frame({
  title,
  plainTitle,
  withFooter,
  list,
  bare,
  onBack,
}: FrameProps): ReactElement {
  const { t } = useWords();
  const styles = useStyles();
  const navigation = useContext(NavigationContext);
  const inTab = useContext(TabContext) !== null;
  const back = onBack ?? (navigation && !inTab ? navigation.goBack : undefined);
  const body = <Slot name="children" />;
  return (
    <SafeAreaView role="main" edges={inTab ? ['top', 'left', 'right'] : undefined} style={styles.screen}>
      <KeyboardArea>
        <Box style={styles.header}>
          {back && <IconButton icon={ArrowLeft} label={t('common.back')} onPress={back} testID="back" />}
          {plainTitle ? (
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
            <Box role="heading" aria-level={1} style={styles.titleControl}>
              <Slot name="titleControl" />
            </Box>
          )}
          <Slot name="actions" />
        </Box>
        <Box style={styles.body}>{list ? body : <Scroll>{body}</Scroll>}</Box>
        {!bare && <OverlaysInFront />}
        {withFooter && (
          <Box style={styles.footer}>
            <Slot name="footer" />
          </Box>
        )}
      </KeyboardArea>
    </SafeAreaView>
  );
});

/** What fills a screen reaches it through slots, so that a key press does not draw the frame again. */
export function Screen({ titleControl, actions, footer, children, ...frame }: Props): ReactElement {
  return (
    <FillingContext value={{ titleControl, actions, footer, children }}>
      <Frame {...frame} plainTitle={!titleControl} withFooter={!!footer} />
    </FillingContext>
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
