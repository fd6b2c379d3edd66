import 'react-native-get-random-values';
import { registerRootComponent } from 'expo';
import { loadSharedCodeLate } from './src/platform/sharedCode';
import { App } from './src/shell/App';

registerRootComponent(App);
// After Expo has set up its own loader.
loadSharedCodeLate();
