import { execFileSync } from 'node:child_process';

execFileSync(process.execPath, ['node_modules/expo/bin/cli', 'export', '--platform', 'web'], {
  stdio: 'inherit',
  env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
});
