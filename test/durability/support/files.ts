import { createHash } from 'node:crypto';
import { readdirSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { describeNodeFile } from '@/dev/node/nodeStorage';
import { createTestDirectory, type TestDevice } from '@/test/support/device';

export function writeExternalFile(bytes: Uint8Array) {
  const filePath = path.join(createTestDirectory(), 'backup.tar');
  writeFileSync(filePath, bytes);
  return describeNodeFile(filePath);
}

/** The relative path of every file on `device`, except the slot marker. */
export function listDeviceFiles({ rootDirectory }: TestDevice) {
  return readdirSync(rootDirectory, { recursive: true, encoding: 'utf8' })
    .filter((filePath) => statSync(path.join(rootDirectory, filePath)).isFile())
    .filter((filePath) => !filePath.includes('slot-state'))
    .sort();
}

export function calculateMd5(bytes: Uint8Array) {
  return createHash('md5').update(bytes).digest('hex');
}
