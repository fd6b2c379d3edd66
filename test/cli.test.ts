import { spawnSync } from 'node:child_process';
import { cpSync, mkdirSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

const folder = mkdtempSync(join(tmpdir(), 'command-'));
const command = (...values) =>
  spawnSync(process.execPath, [join(folder, 'bin/cli.mjs'), ...values], {
    encoding: 'utf8',
    timeout: 20_000,
  });

beforeAll(() => {
  for (const file of ['bin', 'package.json']) cpSync(file, join(folder, file), { recursive: true });
  symlinkSync(resolve('node_modules'), join(folder, 'node_modules'));
  mkdirSync(join(folder, 'dist'));
});
afterAll(() => rmSync(folder, { recursive: true }));

test('the command gives its help and version, and refuses a bad port', () => {
  expect(command('--help').stdout).toContain('--port NUMBER');
  expect(command('--version').stdout.trim()).toBe(JSON.parse(readFileSync('package.json', 'utf8')).version);
  expect(command('--port', 'many')).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('from 1 to 65535'),
  });
});

test('a busy port is an error, not a reason to take another', async () => {
  const server = createServer();
  await new Promise((listening) => server.listen(0, '127.0.0.1', listening));
  const outcome = command('--port', String(server.address().port));
  server.close();
  expect(outcome).toMatchObject({ status: 1, stdout: '', stderr: expect.stringContaining('is in use') });
});
