import {
  createBlank,
  createBulletList,
  createEquation,
  createHeading,
  createOrderedList,
  createParagraph,
  createRichText,
  createTable,
  createTableCell,
  createText,
} from '@/lib/richText/builders';
import { proseMirrorSchema } from '@/lib/richText/schema';
import { visitNodes } from '@/lib/richText/traversal';
import { richTextSchema } from '@/lib/richText/validation';

const imageAttrs = { widthPt: 100, heightPt: 50, wrap: 'left' };
const everyNode = createRichText([
  createHeading(2, [createText('Title', 'italic', 'bold')]),
  createParagraph([
    createEquation('x^2'),
    createBlank(),
    { type: 'tab' },
    { type: 'hardBreak' },
    { type: 'figure', attrs: { ...imageAttrs, figureId: 'figure-1' } },
    { type: 'picture', attrs: { ...imageAttrs, filePath: 'pictures/1.jpg' } },
  ]),
  createOrderedList([[createParagraph('Item'), createBulletList([[createParagraph()]])]]),
  createTable([[createTableCell([], 1, 2)], []]),
  createTable([[createTableCell([createParagraph('Set A', { isBoxed: true })])]], {
    centersCells: true,
  }),
  { type: 'answerSpace', attrs: { style: 'grid', heightPt: 48, keepWithNext: false } },
  { type: 'pageBreak' },
  { type: 'columnBreak' },
  { type: 'sectionBreak', attrs: { columns: 2 } },
]);

test('the fixture holds every node type of the editor schema', () => {
  const nodeTypes = new Set();
  visitNodes(everyNode, (node) => nodeTypes.add(node.type));

  expect(nodeTypes).toEqual(new Set(Object.keys(proseMirrorSchema.nodes)));
});

test('the editor schema returns stored rich text unchanged', () => {
  const editorDocument = proseMirrorSchema.nodeFromJSON(everyNode);
  editorDocument.check();

  expect(editorDocument.toJSON()).toEqual(everyNode);
});

test('the editor stores no optional attribute that is not set', () => {
  const richText = createRichText([createTable([[createTableCell([])]])]);

  const storedJson = JSON.stringify(proseMirrorSchema.nodeFromJSON(richText));

  expect(JSON.parse(storedJson)).toStrictEqual(richText);
});

test('validation returns stored rich text unchanged', () => {
  expect(richTextSchema.parse(everyNode)).toStrictEqual(everyNode);
});

test('validation reads a null optional attribute as absent', () => {
  const richText = createRichText([createParagraph('Text', { isBoxed: null })]);

  expect(richTextSchema.parse(richText).content).toEqual([createParagraph('Text')]);
});

test('validation rejects an unknown node type', () => {
  expect(richTextSchema.safeParse({ type: 'doc', content: [{ type: 'video' }] }).success).toBe(
    false,
  );
});
