import { TextSelection } from 'prosemirror-state';
import type { EditorView } from 'prosemirror-view';

import type { PageView } from '@/components/dom/document/pageView';
import { RandomSource } from '@/dev/seeds/pagination/randomSource';
import { yieldToEventLoop } from '@/lib/common/scheduling';
import type {
  BreakNode,
  DocumentCommand,
  DocumentEdit,
} from '@/lib/document/editing/documentBridge';
import type { DocumentHost } from '@/lib/document/editing/documentHost';
import type { EditorAction } from '@/lib/editor/editorActions';

const ACTIONS: EditorAction[] = [
  'bold',
  'italic',
  'orderedList',
  'bulletList',
  'indent',
  'justify',
  'insertTable',
  'insertBlank',
  'deleteSelection',
  'undo',
  'redo',
];

function createRandomCommand(random: RandomSource): DocumentCommand {
  const edit = random.pickItem<DocumentEdit>([
    { name: 'toggleHeading', level: 2 },
    {
      name: 'insertBreak',
      node: random.pickItem<BreakNode>([
        { type: 'sectionBreak', attrs: { columns: 2 } },
        { type: 'columnBreak' },
        { type: 'pageBreak' },
      ]),
    },
    { name: 'setColumnCount', columnCount: random.pickItem([1, 2, 3] as const) },
  ]);
  return random.pickItem<DocumentCommand>([
    {
      type: 'insertText',
      text: random.createList(1, 3, () => ` ${random.createWords(1, 40)} `).join('\n'),
    },
    { type: 'runAction', action: random.pickItem(ACTIONS) },
    { type: 'runAction', action: random.pickItem(['deleteSelection', 'undo'] as const) },
    { type: 'editDocument', edit },
  ]);
}

/** Makes `editCount` seeded edits of every kind, each at a random selection. */
export async function applyRandomEdits(
  host: DocumentHost<PageView>,
  editorView: EditorView,
  seed: number,
  editCount: number,
): Promise<void> {
  const random = new RandomSource(seed);
  for (let editIndex = 0; editIndex < editCount; editIndex++) {
    const { doc, tr: transaction } = editorView.state;
    const from = random.pickInteger(0, doc.content.size);
    const to = Math.min(doc.content.size, from + random.pickItem([0, 0, 10, 200]));
    editorView.dispatch(
      transaction.setSelection(TextSelection.between(doc.resolve(from), doc.resolve(to))),
    );
    host.runCommand(createRandomCommand(random));
    await yieldToEventLoop();
  }
}
