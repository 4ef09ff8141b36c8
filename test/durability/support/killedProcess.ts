/** Usage: `save ROOT KILL_AT FIRST_REVISION` or `restore ROOT KILL_AT BACKUP_PATH`. */
import fs from 'node:fs';

import { createNodeStorage, describeNodeFile } from '@/dev/node/nodeStorage';
import { stageRestore } from '@/lib/backup/stageRestore';
import { activateSlot } from '@/lib/storage/slotState';
import { flushWorkspace, openWorkspace } from '@/lib/storage/workspace';

import { createRevision } from './revisions';

const SAVES_PER_LAUNCH = 6;
const WRITING_FUNCTION_NAMES = [
  'writeSync',
  'writeFileSync',
  'copyFileSync',
  'fsyncSync',
  'ftruncateSync',
  'unlinkSync',
  'rmSync',
];

const [taskName, rootDirectory, killAtCallCount, taskArgument] = process.argv.slice(2);
const storage = createNodeStorage(rootDirectory);
const { writeSync } = fs;
let callCount = 0;

/** SQLite's file access also goes through these functions, so a kill can fall inside a commit. */
function interceptFileWrites() {
  for (const name of WRITING_FUNCTION_NAMES) {
    const callOriginal = fs[name];
    fs[name] = (...parameters) => {
      if (++callCount === Number(killAtCallCount)) process.kill(process.pid, 'SIGKILL');
      return callOriginal(...parameters);
    };
  }
}

/** Prints the number of each acknowledged revision. Closing the database runs a checkpoint. */
async function saveUntilKilled() {
  let revision = Number(taskArgument);
  for (;;) {
    const workspace = await openWorkspace(storage, console.error);
    for (let saveCount = 0; saveCount < SAVES_PER_LAUNCH; saveCount++, revision++) {
      const { kind, record } = createRevision(revision);
      workspace.recordStore.putRecord(kind, record);
      await flushWorkspace(workspace);
      writeSync(process.stdout.fd, `${revision}\n`);
    }
    await workspace.database.close();
  }
}

/** Prints the number of calls that a whole restore makes. */
async function restoreBackup() {
  const { slotIndex } = await stageRestore(storage, describeNodeFile(taskArgument));
  await activateSlot(storage, slotIndex, 'restore');
  writeSync(process.stdout.fd, `${callCount}\n`);
}

// SIGKILL leaves the page cache intact, so waiting for the disk would only slow the test.
fs.fsyncSync = () => undefined;
interceptFileWrites();
void (taskName === 'save' ? saveUntilKilled() : restoreBackup());
