import { fireEvent, screen } from '@testing-library/react-native';

import type { Transaction } from '@/lib/storage/database';
import { writeSetting } from '@/lib/storage/settingRepository';
import { EXPANDED_NODE_IDS } from '@/lib/storage/syllabusRepository';

import { writePlanningRecords, type PlanningRecords } from './planning';
import { advanceTime, enterText, renderApp } from './renderApp';

/** Starts the app at `path` with `records` stored and every syllabus node expanded. */
export function renderPlanning(
  path: string,
  records: PlanningRecords = {},
  writeOtherRecords?: (transaction: Transaction) => Promise<unknown>,
) {
  return renderApp({
    path,
    async seed(transaction) {
      await writePlanningRecords(transaction, records);
      await writeSetting(transaction, EXPANDED_NODE_IDS, records.nodes?.map(({ id }) => id) ?? []);
      await writeOtherRecords?.(transaction);
    },
  });
}

/** Presses a control by its label, which is much faster than a role query over the week's grid. */
export async function pressLabel(label: string | RegExp) {
  fireEvent.press(await screen.findByLabelText(label));
  await advanceTime(0);
}

/** Opens a date or time field and picks `localDateTime`, such as `2027-01-18T09:00`. */
export async function pickDateTime(fieldLabel: RegExp, localDateTime: string) {
  await pressLabel(fieldLabel);
  await enterText(/^Pick a/, localDateTime);
  await pressLabel('Done');
}
