import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { AppState, Modal, Platform, View } from 'react-native';
import { isLent, readLock, stayLent, useLock } from '@/hooks/lock';
import { LANGUAGE_KEY } from '@/hooks/opening';
import { setLanguage } from '@/i18n/useTranslator';
import { preferences } from '@/platform/preferences';
import { hideFromRecents } from '@/platform/privacy';
import { Hidden } from '@/ui/overlays/overlays';
import { COLUMN, themedStyles } from '@/ui/theme';
import { lazyScreen } from './lazyScreen';

const LockScreen = lazyScreen(() => import('./LockScreen'));

/** Long enough to answer a message or pick a file. */
const AWAY_MS = 120_000;

function lockAfterTimeAway(): () => void {
  let leftAt: number | null = null;
  const subscription = AppState.addEventListener('change', (state) => {
    if (state !== 'active') return void (leftAt ??= Date.now());
    const away = Date.now() - (leftAt ?? Date.now());
    leftAt = null;
    const lock = useLock.getState();
    // A clock that was set back says nothing of how long it has been.
    if (lock.stored && !isLent(lock) && (away >= AWAY_MS || away < 0)) useLock.setState({ locked: true });
  });
  return () => subscription.remove();
}

/** The lock and the trouble screens come before the book is open, so its language is kept outside it too. */
async function start(): Promise<void> {
  const language = await preferences.get(LANGUAGE_KEY);
  if (language) setLanguage(language);
  await readLock();
  const { stored } = useLock.getState();
  if (!language && stored?.language) setLanguage(stored.language);
}

/** iOS takes its picture for the list of recent apps after the app has become inactive. */
function useIsInactive(): boolean {
  const [inactive, setInactive] = useState(false);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) =>
      setInactive(Platform.OS === 'ios' && state !== 'active'),
    );
    return () => subscription.remove();
  }, []);
  return inactive;
}

function Cover({ children }: { children?: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <Modal statusBarTranslucent navigationBarTranslucent onRequestClose={stayLent} aria-label="PIN">
      <View style={[styles.fill, styles.page]}>
        <View style={[styles.fill, styles.column]}>{children}</View>
      </View>
    </Modal>
  );
}

/** Until the first unlock the books are not even opened. After that they are hidden, so a half-filled form is kept. */
export function LockGate({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const inactive = useIsInactive();
  const { stored, locked } = useLock();
  const hidden = locked || (!!stored && inactive);
  const [entered, setEntered] = useState(false);
  if (!entered && stored !== undefined && !locked) setEntered(true);

  useEffect(() => {
    void start();
    return lockAfterTimeAway();
  }, []);
  useEffect(() => hideFromRecents(!!stored), [stored]);

  return (
    <>
      <View style={[styles.fill, hidden && styles.hidden]}>
        <Hidden value={hidden}>{entered && children}</Hidden>
      </View>

      {locked && (
        <Cover>
          <LockScreen />
        </Cover>
      )}
    </>
  );
}

const useStyles = themedStyles((colours) => ({
  fill: { flex: 1 },
  hidden: { display: 'none' },
  page: { backgroundColor: colours.ground, alignItems: 'center' },
  column: { width: '100%', maxWidth: COLUMN },
}));
