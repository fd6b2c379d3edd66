#!/usr/bin/env node
import { existsSync, readFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';
import sirv from 'sirv';

const USUAL_PORT = '4750';
const HELP = `Usage: micro-enterprise-bookkeeping [--port NUMBER]

Serves the bookkeeping app to a browser on this computer only.

  --port NUMBER  the port to serve on (${USUAL_PORT} unless given)
  --version      print the version
  --help         print this text

The browser keeps the books for one address, so use the same port every time.`;

function stop(message) {
  console.error(message);
  process.exit(1);
}

function readOptions() {
  try {
    const options = {
      port: { type: 'string', default: USUAL_PORT },
      help: { type: 'boolean', short: 'h' },
      version: { type: 'boolean', short: 'v' },
    };
    return parseArgs({ options }).values;
  } catch (error) {
    return stop(`${error.message}\n\n${HELP}`);
  }
}

function serve(port) {
  const folder = fileURLToPath(new URL('../dist', import.meta.url));
  if (!/^\d+$/.test(port) || port < 1 || port > 65535)
    stop(`The port must be a number from 1 to 65535, not "${port}".`);
  if (!existsSync(folder)) stop('The app is not built: run "npm run build".');
  createServer(sirv(folder, { dev: true, etag: true }))
    .on('error', (error) =>
      stop(
        error.code === 'EADDRINUSE'
          ? `Port ${port} is in use. The app may be running already: try http://127.0.0.1:${port}/\nIf not, stop the program that has the port. Another port would show an empty book.`
          : `Cannot serve on port ${port}: ${error.message}`,
      ),
    )
    .listen(Number(port), '127.0.0.1', () => console.log(`Bookkeeping is at http://127.0.0.1:${port}/`));
}

const { help, version, port } = readOptions();
if (help) console.log(HELP);
else if (version)
  console.log(JSON.parse(readFileSync(new URL('../package.json', import.meta.url), 'utf8')).version);
else serve(port);
