import X from '@icons/x';
import { useContext, type ReactElement, type ReactNode } from 'react';
import { Modal, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTranslator } from '@/i18n/useTranslator';
import { KeyboardArea } from '@/platform/KeyboardArea';
import { IconButton } from '../Button';
import { Heading } from '../Text';
import { COLUMN, radius, space, themedStyles } from '../theme';
import { Hidden } from './overlays';

export interface PanelProps {
  title: string;
  onClose: () => void;
  /** Takes most of the screen's height, as a list needs. */
  tall?: boolean;
  children: ReactNode;
}

/** What rises from the bottom of the screen, under a sheet or a question. */
export function Panel({ title, onClose, tall, children }: PanelProps): ReactElement {
  const { t } = useTranslator();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      visible={!useContext(Hidden)}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardArea>
        <View style={[styles.scrim, { paddingTop: insets.top }]}>
          <View style={styles.outside} onStartShouldSetResponder={() => true} onResponderRelease={onClose} />
          <View style={[styles.panel, tall && styles.tall, { paddingBottom: insets.bottom }]}>
            <View style={styles.header}>
              <Heading style={styles.title} maxFontSizeMultiplier={1.5}>
                {title}
              </Heading>
              <IconButton icon={X} label={t('common.close')} onPress={onClose} testID="close-sheet" />
            </View>
            {children}
          </View>
        </View>
      </KeyboardArea>
    </Modal>
  );
}

const useStyles = themedStyles((colours) => ({
  scrim: { flex: 1, backgroundColor: colours.scrim },
  outside: { flexGrow: 1, minHeight: space.xl },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: COLUMN,
    alignSelf: 'center',
    backgroundColor: colours.ground,
    borderTopLeftRadius: radius.l,
    borderTopRightRadius: radius.l,
  },
  tall: { height: '88%' },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.l,
    paddingRight: space.xs,
    paddingTop: space.s,
  },
  title: { flex: 1, paddingVertical: space.s },
}));
