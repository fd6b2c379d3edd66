import RotateCcw from '@icons/rotate-ccw';
import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';
import { switchBook } from '@/hooks/bookName';
import { useAction, type Act } from '@/hooks/useAction';
import { currentTranslator, useTranslator } from '@/i18n/useTranslator';
import { Button, IconButton } from '@/ui/Button';
import { confirm, notify } from '@/ui/overlays/overlays';
import { Icon } from '@/ui/pictures/Icon';
import { PICTURES } from '@/ui/pictures/pictures';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { space, themedStyles } from '@/ui/theme';

async function fill(act: Act): Promise<void> {
  const { fillPracticeBook } = await import('@/features/practice/practiceBook');
  notify(null);
  await act((writer) => fillPracticeBook(writer, currentTranslator()));
}

/** Marks everything in the practice book as such, and fills the book when it is empty. */
export function PracticeFrame({ empty, children }: { empty: boolean; children: ReactNode }): ReactNode {
  const { t } = useTranslator();
  const styles = useStyles();
  const act = useAction();

  useEffect(() => {
    if (empty) void fill(act);
  }, [empty, act]);

  async function startAfresh(): Promise<void> {
    if (
      await confirm({
        title: t('practice.afresh'),
        message: t('practice.afreshWhat'),
        label: t('practice.afresh'),
      })
    )
      await fill(act);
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
