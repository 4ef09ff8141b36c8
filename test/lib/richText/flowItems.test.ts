import { createEquation, createInlineRichText, createText } from '@/lib/richText/builders';
import { collectFlowItems, splitIntoWords } from '@/lib/richText/flowItems';

test('the space after an equation stays with it, so that no line starts with a space', () => {
  const richText = createInlineRichText(['tower ', createEquation('AB'), ' in']);

  expect(splitIntoWords(collectFlowItems(richText))).toMatchObject([
    { item: { text: 'tower ' }, hasTrailingSpace: false },
    { item: { type: 'equation' }, hasTrailingSpace: true },
    { item: { text: 'in' }, hasTrailingSpace: false },
  ]);
});

test('a subscript stays in the word that it follows', () => {
  const richText = createInlineRichText(['H', createText('2', 'subscript'), 'O boils']);

  expect(splitIntoWords(collectFlowItems(richText))).toMatchObject([
    { item: { text: 'H' }, joinedTexts: [{ text: '2' }, { text: 'O ' }] },
    { item: { text: 'boils' }, joinedTexts: [] },
  ]);
});
