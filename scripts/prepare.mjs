// Builds the app when npm packs it, or installs it from a git URL.
import { existsSync } from 'node:fs';
import { run } from './run.mjs';

const { SKIP_BUILD, npm_config_global, npm_config_install_links, _PACOTE_NO_PREPARE_: fromGit } = process.env;
if (SKIP_BUILD) process.exit(0);

// npm would link the command to its temporary clone, delete the clone, and report success.
if (fromGit && npm_config_global === 'true' && npm_config_install_links !== 'true') {
  console.error('To install from a git URL, use: npm install --global --install-links URL');
  process.exit(1);
}
// A global install, like a fresh checkout, comes without the packages that the build needs.
if (!existsSync('node_modules')) run(process.execPath, ['scripts/install.mjs']);
run(process.execPath, ['scripts/build.mjs']);
