import path from 'node:path';

import { describeNodeFile } from '@/dev/node/nodeStorage';
import { launchDevice } from '@/test/support/device';

/** Stands for a later release. */
jest.mock('@/lib/storage/migrations', () => ({
  MIGRATIONS: [
    ...jest.requireActual('@/lib/storage/migrations').MIGRATIONS,
    'ALTER TABLE papers ADD slug TEXT; UPDATE papers SET slug = upper(id)',
  ],
}));

test('applies later migrations to the records of an older backup', async () => {
  const device = await launchDevice();

  await device.restoreBackup(
    describeNodeFile(path.join(__dirname, 'fixtures/database-1-backup-1/backup.tar')),
  );

  expect((await device.dumpWorkspace()).rowsByTable.papers).toContainEqual(
    expect.objectContaining({ id: 'class-test', slug: 'CLASS-TEST' }),
  );
});
