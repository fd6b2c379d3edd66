import { spawnSync } from 'node:child_process';

export const QUIET_EXPO = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

/** Runs a program with its output on show, and stops this one if it fails. */
export function run(program, values, { env, ...options } = {}) {
  const shell = process.platform === 'win32' && /^np[mx]$/.test(program);
  const { status, error } = spawnSync(program, values, {
    stdio: 'inherit',
    shell,
    env: { ...process.env, ...QUIET_EXPO, ...env },
    ...options,
  });
  if (status === 0) return;
  console.error(`Failed: ${program} ${values.join(' ')}${error ? ` (${error.message})` : ''}`);
  process.exit(status ?? 1);
}

export function expo(values, options) {
  run(process.execPath, [`${import.meta.dirname}/../node_modules/expo/bin/cli`, ...values], options);
}
