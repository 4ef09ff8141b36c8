/** Writes the current formats' database and backup, which every later release must open. */
import { copyFileSync, mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

import { Document, Packer, Paragraph } from 'docx';

import { loadNodeGraphics } from '@/dev/node/nodeGraphics';
import { createNodeStorage } from '@/dev/node/nodeStorage';
import { dumpWorkspace, summarizeDump } from '@/dev/node/workspaceDump';
import { backupSeeds } from '@/dev/seeds/backupSeeds';
import { bankSeeds } from '@/dev/seeds/bankSeeds';
import { figureSeeds } from '@/dev/seeds/figureSeeds';
import { createSchemaTour } from '@/dev/seeds/pagination/schemaTour';
import { createBoardExam } from '@/dev/seeds/papers/boardExam';
import { createClassTest } from '@/dev/seeds/papers/classTest';
import { createHindiPaper } from '@/dev/seeds/papers/hindiPaper';
import { plannerSeeds } from '@/dev/seeds/plannerSeeds';
import type { SeedServices } from '@/dev/seeds/seed';
import { syllabusSeeds } from '@/dev/seeds/syllabusSeeds';
import { toolSeeds } from '@/dev/seeds/toolSeeds';
import { BACKUP_FORMAT_VERSION } from '@/lib/backup/backupFormat';
import { createBackup } from '@/lib/backup/createBackup';
import { LAST_BACKUP_TIME } from '@/lib/backup/workspaceContents';
import { createDocumentRecord } from '@/lib/document/document';
import { DOCX_MIME_TYPE } from '@/lib/docx/mimeType';
import { encodeBitmap } from '@/lib/picture/encodeBitmap';
import { DEFAULT_DATABASE_NAME } from '@/lib/services/databaseFiles';
import type { Transaction } from '@/lib/storage/database';
import { writeDocument } from '@/lib/storage/documentRepository';
import { MIGRATIONS } from '@/lib/storage/migrations';
import { writePaper } from '@/lib/storage/paperRepository';
import { writeResource } from '@/lib/storage/resourceRepository';
import { writeSetting } from '@/lib/storage/settingRepository';
import { openWorkspace } from '@/lib/storage/workspace';

const FIXTURE_TIME = Date.UTC(2027, 0, 13, 10);
const OUTPUT_DIRECTORY = path.join(
  __dirname,
  '../../test/durability/fixtures',
  `database-${MIGRATIONS.length}-backup-${BACKUP_FORMAT_VERSION}`,
);

async function writePapersAndDocument(
  transaction: Transaction,
  { fileStore, generateId }: SeedServices,
): Promise<void> {
  const graphics = await loadNodeGraphics();
  const logoBase64 = await encodeBitmap(
    graphics,
    { width: 16, height: 16 },
    'png',
    () => undefined,
  );
  const logo = { filePath: 'pictures/logo.png', aspectRatio: 1 };
  await fileStore.writeBytes(logo.filePath, Buffer.from(logoBase64, 'base64'));
  for (const paper of [{ ...createClassTest(), logo }, createBoardExam(), createHindiPaper()]) {
    await writePaper(transaction, paper);
  }
  await writeDocument(
    transaction,
    createDocumentRecord(generateId, FIXTURE_TIME, {
      title: 'Every node',
      body: createSchemaTour().body,
    }),
  );
}

async function writeDocxResource(
  transaction: Transaction,
  { fileStore }: SeedServices,
): Promise<void> {
  const sections = [{ children: [new Paragraph('Worked examples')] }];
  const bytes = await Packer.toBuffer(new Document({ sections }));
  const filePath = 'resources/examples.docx';
  await fileStore.writeBytes(filePath, bytes);
  await writeResource(transaction, {
    id: 'examples',
    name: 'Worked examples.docx',
    filePath,
    mimeType: DOCX_MIME_TYPE,
    sizeBytes: bytes.length,
    addedAt: FIXTURE_TIME,
  });
}

const RECORD_WRITERS = [
  syllabusSeeds.sample,
  plannerSeeds.sample,
  figureSeeds.geometry,
  bankSeeds.sample,
  toolSeeds.sample,
  backupSeeds['recently-deleted'],
  writePapersAndDocument,
  writeDocxResource,
];

async function writeFormatFixtures(): Promise<void> {
  const rootDirectory = mkdtempSync(path.join(tmpdir(), 'chalkleaf-fixtures-'));
  const storage = { ...createNodeStorage(rootDirectory), getCurrentTime: () => FIXTURE_TIME };
  const workspace = await openWorkspace(storage, console.error);
  let idCount = 0;
  const seedServices = { ...storage, generateId: () => `fixture-${++idCount}` };
  await workspace.database.runTransaction(async (transaction) => {
    for (const writeRecords of RECORD_WRITERS) await writeRecords?.(transaction, seedServices);
    await writeSetting(transaction, LAST_BACKUP_TIME, FIXTURE_TIME);
  });
  const backupFile = await createBackup(storage, workspace);
  const summary = summarizeDump(await dumpWorkspace(workspace));
  await workspace.database.close();

  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  copyFileSync(fileURLToPath(backupFile.uri), path.join(OUTPUT_DIRECTORY, 'backup.tar'));
  copyFileSync(
    storage.databaseFiles.getSqlitePath(DEFAULT_DATABASE_NAME),
    path.join(OUTPUT_DIRECTORY, DEFAULT_DATABASE_NAME),
  );
  writeFileSync(
    path.join(OUTPUT_DIRECTORY, 'summary.json'),
    `${JSON.stringify(summary, null, 2)}\n`,
  );
  rmSync(rootDirectory, { recursive: true });
  console.log(OUTPUT_DIRECTORY);
}

void writeFormatFixtures();
