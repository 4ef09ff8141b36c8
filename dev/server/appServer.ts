import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';

import sirv from 'sirv';

import { DEV_DIRECTORY, runExpoCli } from './expoCli';
import { handleDevRequest } from './handleDevRequest';

const OUTPUT_DIRECTORY = path.join(DEV_DIRECTORY, 'build');

/**
 * Exports the dev entry, serves it on loopback and sets `APP_URL`. When `APP_URL` is already set,
 * that server is used instead. Returns a function that stops the server.
 */
export async function startAppServer(): Promise<() => void> {
  if (process.env.APP_URL) return () => undefined;

  runExpoCli(['export', '--platform', 'web', '--output-dir', OUTPUT_DIRECTORY], DEV_DIRECTORY);
  const serveFile = sirv(OUTPUT_DIRECTORY, { single: true, dotfiles: true });
  const server = createServer((request, response) =>
    handleDevRequest(request, response, () => serveFile(request, response)),
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');
  process.env.APP_URL = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;

  return () => server.close().closeAllConnections();
}
