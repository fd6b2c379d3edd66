import { useEffect, useLayoutEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { programmeScreen } from '@/features/programme/screens';
import { useAside } from '@/hooks/aside';
import { ProfileContext, useLive } from '@/hooks/book';
import { useBookName } from '@/hooks/bookName';
import { LANGUAGE_KEY } from '@/hooks/opening';
import { useToday } from '@/hooks/today';
import { setLanguage, useTranslator } from '@/i18n/useTranslator';
import { preferences } from '@/platform/preferences';
import { getProfile } from '@/store/queries/lookups';
import { lazyScreen } from './lazyScreen';
import { Navigation } from './Navigation';
import { PracticeFrame } from './PracticeFrame';

const Setup = lazyScreen(() => import('@/features/setup/SetupScreen'));
const Starter = lazyScreen(programmeScreen('StarterScreen'));
const Overview = lazyScreen(programmeScreen('OverviewScreen'));
const WrongClock = lazyScreen(() => import('./WrongClockScreen'));

const [SHOWN, HIDDEN] = [{ flex: 1 }, { display: 'none' }] as const;

/** Set-up until the book has a profile; then the app, in the profile's language. */
export function ProfileGate(): ReactNode {
  const profile = useLive(getProfile);
  const practice = useBookName() === 'practice';
  const aside = useAside()?.screen;
  const today = useToday();
  const { language, t } = useTranslator();
  useLayoutEffect(() => {
    if (profile) setLanguage(profile.language, profile.currency);
  }, [profile]);
  useLayoutEffect(() => {
    if (!globalThis.document) return;
    document.documentElement.lang = language;
    document.title = t('appName');
  }, [language, t]);

  const chosen = practice ? undefined : profile?.language;
  useEffect(() => {
    if (chosen) void preferences.set(LANGUAGE_KEY, chosen).catch(() => undefined);
  }, [chosen]);

  if (profile === undefined) return null;
  const app = profile && (
    <ProfileContext value={profile}>
      {today < profile.startDate ? <WrongClock /> : <Navigation />}
    </ProfileContext>
  );
  if (practice) return <PracticeFrame empty={profile === null}>{app}</PracticeFrame>;
  return (
    <>
      {/* It is only hidden, so that it comes back as it was left. */}
      <View style={aside ? HIDDEN : SHOWN}>{app ?? <Setup />}</View>
      {aside === 'starter' && <Starter />}
      {aside === 'overview' && <Overview />}
    </>
  );
}
