import { screen } from '@testing-library/react-native';

import { NODE_CHAIN } from '@/test/support/planning';
import { addExternalFile } from '@/test/support/reader';
import { enterText, pressControl } from '@/test/support/renderApp';
import { pressLabel, renderPlanning } from '@/test/support/renderPlanning';
import { failInserts } from '@/test/support/storageFaults';

const TEXT = 'Mensuration';

async function pasteText(services, text: string) {
  services.readClipboardText.mockResolvedValueOnce(text);
  await pressLabel('Paste');
}

/** The writes that a button starts. editors.test.ts covers those that are autosaved. */
const FORMS = [
  {
    name: 'an import into the bank',
    path: '/bank',
    async fillForm(services) {
      await pressControl('Add many questions');
      await pasteText(services, `1. Define ${TEXT}.`);
    },
    submitLabel: 'Add 1 question',
    tableName: 'bank_questions',
  },
  {
    name: 'an import as a new paper',
    path: '/',
    async fillForm(services) {
      await pressControl('Create');
      await pressControl(/^From text or a file/);
      await pasteText(services, `1. Define ${TEXT}.`);
    },
    submitLabel: 'Add 1 question',
    tableName: 'papers',
  },
  {
    name: 'an imported outline',
    path: '/syllabus',
    async fillForm(services) {
      await pressControl('Paste an outline');
      await pasteText(services, TEXT);
    },
    submitLabel: 'Add 1 item',
    tableName: 'syllabus_nodes',
  },
  {
    name: 'an attachment',
    path: '/syllabus/Algebra',
    records: { nodes: NODE_CHAIN },
    async fillForm(services) {
      services.pickFile.mockResolvedValue(addExternalFile(services, `${TEXT}.txt`, 'Notes'));
    },
    submitLabel: 'Attach file',
    tableName: 'resources',
  },
  {
    name: 'a syllabus node',
    path: '/syllabus',
    async fillForm() {
      await pressLabel('Add class');
      await enterText('Name', TEXT);
    },
    submitLabel: 'Save',
    tableName: 'syllabus_nodes',
  },
  {
    name: 'a planner entry',
    path: '/planner',
    async fillForm() {
      await pressLabel('Thu 14 Jan, period 3, Free');
      await enterText('Title', TEXT);
    },
    submitLabel: 'Add entry',
    tableName: 'scheduled_lessons',
  },
  {
    name: 'a teaching group',
    path: '/planner/settings',
    async fillForm() {
      await pressLabel('Add group');
      await enterText('Group name', TEXT);
    },
    submitLabel: 'Save',
    tableName: 'teaching_groups',
  },
  {
    name: 'a holiday',
    path: '/planner/settings',
    fillForm: () => pressLabel('Add holiday'),
    submitLabel: 'Save',
    tableName: 'holidays',
    expectedText: '2027-01-13',
  },
  {
    name: 'a period',
    path: '/planner/settings',
    async fillForm() {
      await pressLabel('Edit periods');
      await pressLabel('Add period');
    },
    submitLabel: 'Save',
    tableName: 'periods',
    expectedText: '14:15',
  },
];

test.each(FORMS)(
  '$name that full storage refused is saved by a second tap',
  async ({ path, records, fillForm, submitLabel, tableName, expectedText = TEXT }) => {
    const { services, database } = await renderPlanning(path, records);
    await fillForm(services);
    const allowInserts = await failInserts(database, tableName);
    await pressLabel(submitLabel);
    await screen.findByText(/storage is full/);

    await allowInserts();
    await pressLabel(submitLabel);

    const rows = await database.getAllAsync(`SELECT * FROM ${tableName}`, []);
    expect(JSON.stringify(rows)).toContain(expectedText);
  },
);
