import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { describeNodeFile } from '@/dev/node/nodeStorage';
import { summarizeDump } from '@/dev/node/workspaceDump';
import { BACKUP_FORMAT_VERSION } from '@/lib/backup/backupFormat';
import { DEFAULT_DATABASE_NAME } from '@/lib/services/databaseFiles';
import { readBankEntry } from '@/lib/storage/bankRepository';
import { readDocument } from '@/lib/storage/documentRepository';
import { readFigure } from '@/lib/storage/figureRepository';
import { MIGRATIONS } from '@/lib/storage/migrations';
import { readOmrTemplate } from '@/lib/storage/omrTemplateRepository';
import { readPaper } from '@/lib/storage/paperRepository';
import { listTableColumns } from '@/lib/storage/schemaInspection';
import { launchDevice, TestDevice } from '@/test/support/device';

const FIXTURES_DIRECTORY = path.join(__dirname, 'fixtures');
const JSON_READERS_BY_TABLE = {
  papers: readPaper,
  documents: readDocument,
  bank_questions: readBankEntry,
  figures: readFigure,
  omr_templates: readOmrTemplate,
};

function describeFixtureFile(fixtureName: string, fileName: string) {
  return describeNodeFile(path.join(FIXTURES_DIRECTORY, fixtureName, fileName));
}

function readSummary(fixtureName: string) {
  return JSON.parse(
    readFileSync(path.join(FIXTURES_DIRECTORY, fixtureName, 'summary.json'), 'utf8'),
  );
}

async function openDatabaseFixture(fixtureName: string) {
  const device = new TestDevice();
  const { uri } = describeFixtureFile(fixtureName, DEFAULT_DATABASE_NAME);
  await device.storage.databaseFiles.importFile(uri, DEFAULT_DATABASE_NAME);
  return device.launch();
}

async function restoreBackupFixture(fixtureName: string) {
  const device = await launchDevice();
  await device.restoreBackup(describeFixtureFile(fixtureName, 'backup.tar'));
  return device;
}

test('the fixture of the current formats has rows in every backed-up table', () => {
  const { rowCountByTable } = readSummary(
    `database-${MIGRATIONS.length}-backup-${BACKUP_FORMAT_VERSION}`,
  );

  const emptyTableNames = Object.keys(rowCountByTable).filter((name) => !rowCountByTable[name]);
  expect(emptyTableNames).toEqual([]);
});

describe.each(readdirSync(FIXTURES_DIRECTORY))('%s', (fixtureName) => {
  describe.each([
    ['the database', openDatabaseFixture],
    ['the backup', restoreBackupFixture],
  ])('%s', (_description, openFixture) => {
    test('migrates to the columns of a new installation', async () => {
      const { workspace } = await openFixture(fixtureName);

      expect(await listTableColumns(workspace.database)).toEqual(
        await listTableColumns((await launchDevice()).workspace.database),
      );
    });

    test('keeps every row', async () => {
      const device = await openFixture(fixtureName);

      expect(summarizeDump(await device.dumpWorkspace()).rowCountByTable).toMatchObject(
        readSummary(fixtureName).rowCountByTable,
      );
    });

    test('has no JSON record that fails validation or loses a field', async () => {
      const device = await openFixture(fixtureName);
      const { rowsByTable } = await device.dumpWorkspace();

      for (const [tableName, readRecord] of Object.entries(JSON_READERS_BY_TABLE)) {
        for (const { id, content } of rowsByTable[tableName].filter((row) => !row.deleted_at)) {
          expect(await readRecord(device.workspace.database, id)).toMatchObject(
            JSON.parse(content),
          );
        }
      }
    });
  });

  test('the backup keeps every file', async () => {
    const device = await restoreBackupFixture(fixtureName);

    expect((await device.dumpWorkspace()).md5ByPath).toEqual(readSummary(fixtureName).md5ByPath);
  });
});
