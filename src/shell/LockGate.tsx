import { useEffect, useState, type ReactNode } from 'react';
import { AppState, Modal, View } from 'react-native';
import { changeLock, readLock, useLock } from '@/hooks/lock';
import { setLanguage, useTranslator } from '@/i18n/useTranslator';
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
    // A clock that was set back says nothing of how long it has been.
    if (useLock.getState().stored && (away >= AWAY_MS || away < 0)) useLock.setState({ locked: true });
  });
  return () => subscription.remove();
}

/** Until the first unlock the books are not even opened. After that they are hidden, so a half-filled form is kept. */
export function LockGate({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const { language } = useTranslator();
  const { stored, locked } = useLock();
  const [entered, setEntered] = useState(false);
  if (!entered && stored !== undefined && !locked) setEntered(true);

  useEffect(() => {
    void readLock().then(() => {
      const spoken = useLock.getState().stored?.language;
      if (spoken) setLanguage(spoken);
    });
    return lockAfterTimeAway();
  }, []);
  useEffect(() => {
    if (entered && stored && stored.language !== language) void changeLock({ language });
  }, [entered, stored, language]);

  return (
    <>
      <View style={[styles.fill, locked && styles.hidden]}>
        <Hidden value={locked}>{entered && children}</Hidden>
      </View>
      {locked && (
        <Modal
          statusBarTranslucent
          navigationBarTranslucent
          onRequestClose={() => undefined}
          aria-label="PIN"
        >
          <View style={[styles.fill, styles.page]}>
            <View style={[styles.fill, styles.column]}>
              <LockScreen />
            </View>
          </View>
        </Modal>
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
