import { screen } from '@testing-library/react-native';

import { enterText, pressControl } from '@/test/support/renderApp';
import { pressLabel, renderPlanning } from '@/test/support/renderPlanning';
import { failInserts } from '@/test/support/storageFaults';

const TEXT = 'Mensuration';

const NODE_FORM = {
  name: 'a syllabus node',
  path: '/syllabus',
  openLabel: 'Add class',
  fillForm: () => enterText('Name', TEXT),
  submitLabel: 'Save',
  closeLabel: 'Close',
  tableName: 'syllabus_nodes',
  expectedText: TEXT,
};
const SETTINGS_FORM = { ...NODE_FORM, path: '/planner/settings' };
const OUTLINE_FORM = {
  ...NODE_FORM,
  name: 'an outline',
  openLabel: 'Paste an outline',
  async fillForm() {
    await enterText('Outline', `${TEXT}\nRevision`);
    await pressLabel('Show as a tree');
    await pressLabel('More actions for Revision');
    await pressControl('Leave out this line');
    await pressControl('Unit', 'radio');
  },
  submitLabel: 'Add 1 item',
  closeLabel: 'Back',
};

const FORMS = [
  NODE_FORM,
  OUTLINE_FORM,
  {
    ...NODE_FORM,
    name: 'a quick entry',
    path: '/planner',
    openLabel: 'Thu 14 Jan, period 3, Free',
    fillForm: () => enterText('Title', TEXT),
    submitLabel: 'Add entry',
    tableName: 'scheduled_lessons',
  },
  {
    ...SETTINGS_FORM,
    name: 'a teaching group',
    openLabel: 'Add group',
    fillForm: () => enterText('Group name', TEXT),
    tableName: 'teaching_groups',
  },
  {
    ...SETTINGS_FORM,
    name: 'a holiday',
    openLabel: 'Add holiday',
    fillForm: () => enterText('Holiday name', TEXT),
    tableName: 'holidays',
  },
  {
    ...SETTINGS_FORM,
    name: 'a period',
    openLabel: 'Edit periods',
    fillForm: () => pressLabel('Add period'),
    tableName: 'periods',
    expectedText: '14:15',
  },
];

async function closeAfterFailedSave(form: typeof NODE_FORM) {
  const { database } = await renderPlanning(form.path);
  await pressLabel(form.openLabel);
  await form.fillForm();
  const allowInserts = await failInserts(database, form.tableName);
  await pressLabel(form.submitLabel);
  await screen.findByText(/storage is full/);
  await allowInserts();
  await pressLabel(form.closeLabel);
  return database;
}

test.each(FORMS)(
  '$name that full storage refused is saved from the reopened form',
  async (form) => {
    const database = await closeAfterFailedSave(form);
    await pressLabel('Keep for later');

    await pressLabel(form.openLabel);
    await pressLabel(form.submitLabel);

    const rows = await database.getAllAsync(`SELECT * FROM ${form.tableName}`, []);
    expect(JSON.stringify(rows)).toContain(form.expectedText);
  },
);

test('keeps the review edits of an outline', async () => {
  await closeAfterFailedSave(OUTLINE_FORM);
  await pressLabel('Keep for later');

  await pressLabel('Paste an outline');

  expect(screen.getByRole('radio', { name: 'Unit' })).toBeChecked();
  expect(screen.queryByText('Revision')).toBeNull();
});

test('opens an empty form after the refused text is discarded', async () => {
  await closeAfterFailedSave(NODE_FORM);
  await pressLabel('Discard');

  await pressLabel('Add class');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('');
});

test('opens an empty form after the kept text is saved', async () => {
  await closeAfterFailedSave(NODE_FORM);
  await pressLabel('Keep for later');
  await pressLabel('Add class');
  await pressLabel('Save');

  await pressLabel('Add class');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('');
});
