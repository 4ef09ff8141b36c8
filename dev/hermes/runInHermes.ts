import { execFileSync } from 'node:child_process';

import { bundleForHermes } from './bundleForHermes';

const HERMES_FLAGS = ['-O', '-w', '-Xes6-block-scoping', '-Xmicrotask-queue'];

/** Runs `entrySource` in the Hermes command-line VM at `hermesPath` and returns what it prints. */
export async function runInHermes(hermesPath: string, entrySource: string): Promise<string> {
  const script = await bundleForHermes(`import '@/dev/hermes/installGlobals';\n${entrySource}`);
  return execFileSync(hermesPath, [...HERMES_FLAGS, '-'], { input: script, encoding: 'utf8' });
}
