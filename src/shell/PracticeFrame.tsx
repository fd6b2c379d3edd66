import RotateCcw from '@icons/rotate-ccw';
import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import {
  SafeAreaInsetsContext,
  SafeAreaProvider,
  SafeAreaView,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import { useLive } from '@/hooks/book';
import { ownTranslator, switchBook } from '@/hooks/bookName';
import { useAction, type Act } from '@/hooks/useAction';
import type { Translator } from '@/i18n/translator';
import { currentTranslator, setLanguage, useTranslator } from '@/i18n/useTranslator';
import { getProfile } from '@/store/queries/lookups';
import { Button, IconButton } from '@/ui/Button';
import { confirm, notify } from '@/ui/overlays/overlays';
import { Icon } from '@/ui/pictures/Icon';
import { PICTURES } from '@/ui/pictures/pictures';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { space, themedStyles } from '@/ui/theme';

async function fill(act: Act, translator: Translator): Promise<void> {
  const { fillPracticeBook } = await import('@/features/practice/practiceBook');
  notify(null);
  setLanguage(translator.language, translator.currency);
  await act((writer) => fillPracticeBook(writer, translator));
}

/** The banner has taken the status bar's room. A browser would give the screens that room a second time. */
function BelowBanner({ children }: { children: ReactNode }): ReactNode {
  return <SafeAreaInsetsContext value={{ ...useSafeAreaInsets(), top: 0 }}>{children}</SafeAreaInsetsContext>;
}

/** Marks everything in the practice book as such, and fills the book when it is empty. */
export function PracticeFrame({ empty, children }: { empty: boolean; children: ReactNode }): ReactNode {
  const { t } = useTranslator();
  const styles = useStyles();
  const act = useAction();

  const profile = useLive(getProfile);
  // Its names and prices are those of the language and currency that it was made in, so another needs a new book.
  const [own] = useState(ownTranslator);
  const [suited, setSuited] = useState(false);
  if (!suited && profile?.language === own.language && profile.currency === own.currency) setSuited(true);
  const unfit = empty || (profile !== undefined && !suited);

  useEffect(() => {
    if (unfit) void fill(act, own);
  }, [unfit, act, own]);

  async function startAfresh(): Promise<void> {
    if (
      await confirm({
        title: t('practice.afresh'),
        message: t('practice.afreshWhat'),
        label: t('practice.afresh'),
      })
    )
      await fill(act, currentTranslator());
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
      <SafeAreaProvider>
        <BelowBanner>{empty || !suited ? <Screen title={t('common.working')} /> : children}</BelowBanner>
      </SafeAreaProvider>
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
