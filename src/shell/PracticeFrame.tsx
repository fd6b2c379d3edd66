import RotateCcw from '@icons/rotate-ccw';
import { useCallback, useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';
import { currentWords, useWords } from '@/i18n/useWords';
import { withSharedCode } from '@/platform/sharedCode';
import { Button, IconButton } from '@/ui/Button';
import { Icon } from '@/ui/Icon';
import { confirm, notify } from '@/ui/overlays';
import { PICTURES } from '@/ui/pictures';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { space, themedStyles } from '@/ui/theme';
import { switchBook } from '@/widgets/bookName';
import { useAction } from '@/widgets/useAction';

/** Marks everything in the practice book as such, and fills the book when it is empty. */
export function PracticeFrame({ empty, children }: { empty: boolean; children: ReactNode }): ReactNode {
  const { t } = useWords();
  const styles = useStyles();
  const act = useAction();
  const fill = useCallback(async () => {
    const { fillPracticeBook } = await withSharedCode(() => import('@/features/practice/practiceBook'));
    notify(null);
    await act((writer) => fillPracticeBook(writer, currentWords()));
  }, [act]);
  useEffect(() => {
    if (empty) void fill();
  }, [empty, fill]);

  async function startAfresh(): Promise<void> {
    if (
      await confirm({
        title: t('practice.afresh'),
        message: t('practice.afreshWhat'),
        label: t('practice.afresh'),
      })
    )
      await fill();
  }
  return (
    <View style={styles.frame}>
      <SafeAreaView
        role="banner"
        edges={['top', 'left', 'right']}
        style={styles.banner}
        testID="practice-banner"
      >
        <Icon shape={PICTURES.graduationCap} colour="warning" />
        <Text type="label" colour="warning" maxFontSizeMultiplier={1.15} style={styles.frame}>
          {t('practice.title')}
        </Text>
        <IconButton
          icon={RotateCcw}
          colour="warning"
          label={t('practice.afresh')}
          onPress={startAfresh}
          testID="practice-afresh"
        />
        <Button
          small
          kind="plain"
          label={t('common.discard')}
          onPress={() => switchBook('book')}
          testID="leave-practice"
          style={styles.leave}
        />
      </SafeAreaView>
      <SafeAreaProvider>{empty ? <Screen title={t('common.working')} /> : children}</SafeAreaProvider>
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  frame: { flex: 1 },
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    paddingLeft: space.l,
    backgroundColor: colours.warningSoft,
  },
  leave: { minHeight: 48 },
}));
