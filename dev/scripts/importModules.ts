import { readdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

/** Lists the files in `directory` whose names end with `suffix` and contain `nameFilter`. */
export function findModulePaths(directory: string, suffix: string, nameFilter = ''): string[] {
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith(suffix) && fileName.includes(nameFilter))
    .map((fileName) => path.join(directory, fileName));
}

export function importModule<Module>(modulePath: string): Module {
  return createRequire(__filename)(modulePath);
}
