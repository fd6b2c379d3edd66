// Serves the app to Expo Go on a phone on the same network, with a QR code.
import { expo } from './run.mjs';

expo(['start', '--go', ...process.argv.slice(2)]);
