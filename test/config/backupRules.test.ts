import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createSlotFileStore, SLOT_INDEXES } from '@/lib/storage/workspaceSlot';
import withBackupRules from '@/plugins/withBackupRules';
import { createFakeFileStore } from '@/test/fakes/fileStore';

const platformProjectRoot = mkdtempSync(path.join(tmpdir(), 'chalkleaf-android-'));

beforeAll(() =>
  withBackupRules({}).mods.android.dangerous({ mods: {}, modRequest: { platformProjectRoot } }),
);
afterAll(() => rmSync(platformProjectRoot, { recursive: true }));

async function listRecentDirectories() {
  const fileStore = createFakeFileStore('');
  for (const slotIndex of SLOT_INDEXES) {
    await createSlotFileStore(fileStore, slotIndex).writeBytes('recent/a.pdf', new Uint8Array());
  }
  return [...fileStore.filesByUri.keys()].map((filePath) => path.posix.dirname(filePath));
}

describe.each(['backup_rules', 'data_extraction_rules'])('%s', (name) => {
  const readXml = () =>
    readFileSync(`${platformProjectRoot}/app/src/main/res/xml/${name}.xml`, 'utf8');

  test('excludes only the recent files of each slot', async () => {
    const directories = await listRecentDirectories();

    expect(readXml().match(/<exclude.*?>/g)).toEqual(
      directories.map((directory) => `<exclude domain="file" path="${directory}" />`),
    );
  });

  test('has no include rule, which would leave out the database and pictures', () => {
    expect(readXml()).not.toContain('<include');
  });
});
