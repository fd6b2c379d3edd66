// Serves the app to Expo Go on a phone on the same network, with a QR code.
import { expo } from './run.mjs';

// Expo Go on iOS opens only what a signed-in account serves, so this is offline only if the caller says so.
expo(['start', '--go', ...process.argv.slice(2)], { env: { EXPO_OFFLINE: process.env.EXPO_OFFLINE } });
