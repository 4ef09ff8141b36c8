import { screen } from '@testing-library/react-native';

import { RichTextView } from '@/components/domain/richText/RichTextView';
import {
  createBlank,
  createEquation,
  createInlineRichText,
  createOrderedList,
  createParagraph,
  createRichText,
  createTable,
  createTableCell,
} from '@/lib/richText/builders';
import { renderInApp } from '@/test/support/renderApp';

const LIST_AND_TABLE = createRichText([
  createOrderedList([[createParagraph(['Fill ', createBlank()])]], { start: 3 }),
  createTable([['Class', 'Pupils'].map((text) => createTableCell([createParagraph(text)]))]),
]);

test('shows list labels, blanks and table cells', async () => {
  await renderInApp(<RichTextView richText={LIST_AND_TABLE} />);

  for (const text of ['3.', 'Fill ________', 'Class', 'Pupils']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test('a summary without equations is one truncated text', async () => {
  await renderInApp(<RichTextView richText={LIST_AND_TABLE} numberOfLines={2} />);

  expect(screen.getByText('3. Fill ________ Class | Pupils')).toHaveProp('numberOfLines', 2);
});

test('shows unsupported LaTeX as raw text with a warning', async () => {
  await renderInApp(
    <RichTextView richText={createInlineRichText([createEquation('\\unknown')])} />,
  );

  expect(await screen.findByLabelText(/^Maths that can't be shown/)).toHaveTextContent(/\\unknown/);
});
