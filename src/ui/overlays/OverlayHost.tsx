import CircleCheck from '@icons/circle-check';
import CircleAlert from '@icons/circle-exclamation-point';
import TriangleAlert from '@icons/triangle-exclamation-point';
import Volume from '@icons/volume-2';
import X from '@icons/x';
import { useEffect, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useTranslator } from '@/i18n/useTranslator';
import { Button, IconButton } from '../Button';
import { JobProgress } from '../JobProgress';
import { Inline, Stack } from '../Layout';
import { Icon } from '../pictures/Icon';
import { Picture } from '../pictures/Picture';
import { Text } from '../Text';
import { radius, space, themedStyles } from '../theme';
import { Touchable } from '../Touchable';
import { notify, useOverlays, type Notice } from './overlays';
import { Panel } from './Panel';

/** Long enough for a slow reader to reach Undo. */
const NOTICE_MS = 60_000;

interface Props {
  /** A notice that does not belong here. */
  except: Notice | null;
}

function NoticeBar({ except }: Props): ReactElement | null {
  const { t } = useTranslator();
  const styles = useStyles();
  const notice = useOverlays((overlays) => overlays.notice);
  useEffect(() => {
    if (!notice || notice.failed || notice.progress !== undefined) return undefined;
    const timer = setTimeout(() => notify(null), NOTICE_MS);
    return () => clearTimeout(timer);
  }, [notice]);
  const elsewhere = useOverlays(({ screen, noticeAt }) => screen?.id !== noticeAt.screen?.id);
  if (!notice || notice === except || (notice.local && elsewhere)) return null;

  const { text, warning, failed, progress, action, listen } = notice;
  const ink = failed ? 'out' : 'onInverse';
  return (
    <View role="alert" aria-live="polite" style={[styles.notice, failed && styles.failed]}>
      <View style={styles.line}>
        <Inline grow wrap gap="none" style={styles.noticeBody}>
          <Inline style={styles.noticeText}>
            {listen && (
              <IconButton
                icon={Volume}
                colour={ink}
                label={t('common.listen')}
                onPress={listen}
                testID="listen-notice"
                style={styles.listen}
              />
            )}
            {progress === undefined && !listen && (
              <Icon shape={failed ? CircleAlert : CircleCheck} colour={ink} size={20} />
            )}
            <Stack grow gap="xs">
              <Text type="label" colour={ink} testID="notice" maxFontSizeMultiplier={1.4}>
                {text}
              </Text>

              {progress !== undefined && <JobProgress percent={progress * 100} label={text} tone="in" />}
            </Stack>
          </Inline>
          {action && (
            <Touchable onPress={action.onPress} testID={action.testID} style={styles.action}>
              {action.icon && <Icon shape={action.icon} colour={ink} size={16} />}
              <Text type="label" colour={ink} style={styles.underlined} maxFontSizeMultiplier={1.4}>
                {action.label}
              </Text>
            </Touchable>
          )}
        </Inline>
        {progress === undefined && (
          <IconButton
            icon={X}
            colour={ink}
            label={t('common.close')}
            onPress={() => notify(null)}
            testID="close-notice"
          />
        )}
      </View>
      {!!warning && (
        <Inline style={styles.warning}>
          <Icon shape={TriangleAlert} colour="warning" size={20} />
          <Text type="label" colour="warning" maxFontSizeMultiplier={1.2} testID="notice-warning">
            {warning}
          </Text>
        </Inline>
      )}
    </View>
  );
}

function DialogPanel(): ReactElement | null {
  const { t } = useTranslator();
  const styles = useStyles();
  const dialog = useOverlays((overlays) => overlays.dialog);
  if (!dialog) return null;
  const { title, message, look, content, options, dismiss, answer } = dialog;
  return (
    <Panel title={title} onClose={() => answer(null)}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.dialog}>
        {!!message && (
          <Inline gap="m">
            {look && <Picture {...look} size={48} />}
            <Text>{message}</Text>
          </Inline>
        )}
        {content}
        <Stack gap="s">
          {options.map(({ value, ...option }) => (
            <Button key={option.label} {...option} onPress={() => answer(value)} />
          ))}
          <Button
            kind="plain"
            icon={X}
            label={dismiss ?? t('common.cancel')}
            onPress={() => answer(null)}
            testID="cancel"
          />
        </Stack>
      </ScrollView>
    </Panel>
  );
}

/** The current notice and question. The screen or sheet in front shows them. */
export function OverlayHost({ except }: Props): ReactElement {
  return (
    <>
      <NoticeBar except={except} />
      <DialogPanel />
    </>
  );
}

const useStyles = themedStyles((colours) => ({
  line: { flexDirection: 'row', alignItems: 'center', paddingLeft: space.m },
  warning: { paddingHorizontal: space.m, paddingVertical: space.xs, backgroundColor: colours.warningSoft },
  notice: {
    overflow: 'hidden',
    marginHorizontal: space.l,
    marginVertical: space.xs,
    borderRadius: radius.m,
    backgroundColor: colours.inverse,
  },
  failed: { backgroundColor: colours.outSoft, borderWidth: 1, borderColor: colours.out },
  noticeBody: { minHeight: 48, alignContent: 'center' },
  noticeText: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 140,
    paddingVertical: space.xs,
    paddingRight: space.s,
  },
  listen: { marginHorizontal: -space.m, marginVertical: -space.xs },
  action: { alignItems: 'center', paddingHorizontal: space.xs },
  underlined: { textDecorationLine: 'underline' },
  dialog: { gap: space.l, padding: space.l, paddingTop: space.xs },
}));
