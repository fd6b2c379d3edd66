// Builds the app when npm packs it, or installs it from a git URL.
import { existsSync } from 'node:fs';
import { run } from './run.mjs';

const { env } = process;
if (env.SKIP_BUILD) process.exit(0);

const fromGit = env._PACOTE_NO_PREPARE_ !== undefined;
// npm would link the command to its temporary clone, delete the clone, and report success.
if (fromGit && env.npm_config_global === 'true' && env.npm_config_install_links !== 'true') {
  console.error('To install from a git URL, use: npm install --global --install-links URL');
  process.exit(1);
}
// A global install, like a fresh checkout, comes without the packages that the build needs.
if (!existsSync('node_modules')) run(process.execPath, ['scripts/install.mjs']);
run(process.execPath, ['scripts/build.mjs']);
