import { useLayoutEffect, type ReactNode } from 'react';
import { setWords, useWords } from '@/i18n/useWords';
import { getProfile } from '@/store/lookups';
import { ProfileContext, useLive } from '@/widgets/book';
import { useBookName } from '@/widgets/bookName';
import { useToday } from '@/widgets/today';
import { lazyScreen } from './lazyScreen';
import { Navigation } from './Navigation';
import { PracticeFrame } from './PracticeFrame';

const Setup = lazyScreen(() => import('@/features/setup/SetupScreen'));
const WrongClock = lazyScreen(() => import('./WrongClockScreen'));

/** Set-up until the book has a profile; then the app, in the profile's language. */
export function ProfileGate(): ReactNode {
  const profile = useLive(getProfile);
  const practice = useBookName() === 'practice';
  const today = useToday();
  const { language, t } = useWords();
  useLayoutEffect(() => {
    if (profile) setWords(profile.language, profile.currency);
  }, [profile]);
  useLayoutEffect(() => {
    if (!globalThis.document) return;
    document.documentElement.lang = language;
    document.title = t('appName');
  }, [language, t]);

  if (profile === undefined) return null;
  const app = profile && (
    <ProfileContext value={profile}>
      {today < profile.startDate ? <WrongClock /> : <Navigation />}
    </ProfileContext>
  );
  return practice ? <PracticeFrame empty={profile === null}>{app}</PracticeFrame> : (app ?? <Setup />);
}
