import { createEquation, createInlineRichText } from '@/lib/richText/builders';
import { collectFlowItems, splitIntoWords } from '@/lib/richText/flowItems';

test('the space after an equation stays with it, so that no line starts with a space', () => {
  const richText = createInlineRichText(['tower ', createEquation('AB'), ' in']);

  expect(splitIntoWords(collectFlowItems(richText))).toMatchObject([
    { item: { text: 'tower ' }, hasTrailingSpace: false },
    { item: { type: 'equation' }, hasTrailingSpace: true },
    { item: { text: 'in' }, hasTrailingSpace: false },
  ]);
});
