import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { useColorScheme, View } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { watchToday } from '@/hooks/today';
import { KeyboardProvider } from '@/platform/KeyboardArea';
import { COLUMN, DarkMode, fonts, themedStyles } from '@/ui/theme';
import { BookGate } from './BookGate';
import { LockGate } from './LockGate';
import { ProfileGate } from './ProfileGate';
import { TillGate } from './TillGate';

const FONT_FILES = {
  [fonts.regular]: require('@expo-google-fonts/figtree/500Medium/Figtree_500Medium.ttf') as number,
  [fonts.bold]: require('@expo-google-fonts/figtree/700Bold/Figtree_700Bold.ttf') as number,
};

function Page(): ReactElement {
  const styles = useStyles();
  const [fontsLoaded, fontError] = useFonts(FONT_FILES);
  useEffect(watchToday, []);
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <KeyboardProvider>
        <StatusBar style="auto" />
        <View style={styles.page}>
          <View style={styles.column}>
            <LockGate>
              <BookGate>
                <TillGate>{(fontsLoaded || fontError !== null) && <ProfileGate />}</TillGate>
              </BookGate>
            </LockGate>
          </View>
        </View>
      </KeyboardProvider>
    </SafeAreaProvider>
  );
}

export function App(): ReactElement {
  return (
    <DarkMode value={useColorScheme() === 'dark'}>
      <Page />
    </DarkMode>
  );
}

const useStyles = themedStyles((colours) => ({
  page: { flex: 1, backgroundColor: colours.ground },
  column: { flex: 1, width: '100%', maxWidth: COLUMN, alignSelf: 'center' },
}));
