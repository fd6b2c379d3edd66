#!/usr/bin/env node
import { createServer } from 'node:http';
import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';
import sirv from 'sirv';

const { values } = parseArgs({ options: { port: { type: 'string', default: '4750' } } });
const files = sirv(fileURLToPath(new URL('../dist', import.meta.url)), { single: true, dev: true });
createServer(files).listen(Number(values.port), '127.0.0.1', () =>
  console.log(`http://127.0.0.1:${values.port}/`),
);
