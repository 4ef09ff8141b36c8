import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { createInlineRichText, createParagraph } from '@/lib/richText/builders';
import { findNodes } from '@/lib/richText/traversal';
import { openDocumentEditor } from '@/test/support/documentEditor';
import { advanceTime, pressControl } from '@/test/support/renderApp';

function createPicture(widthPt = 200) {
  const attrs = {
    filePath: 'pictures/a.png',
    widthPt,
    heightPt: widthPt / 2,
    wrap: 'inline',
  } as const;
  return { type: 'picture', attrs } as const;
}

async function selectPicture(widthPt?: number) {
  const { readSavedRecord } = await openDocumentEditor({
    body: createInlineRichText([createPicture(widthPt)]),
  });
  await pressControl('Edit picture');
  return async () => findNodes((await readSavedRecord()).body, 'picture')[0]?.attrs;
}

async function dragHandle(name: string, translationX: number, translationY: number) {
  fireGestureHandler(getByGestureTestId(name), [{ state: State.END, translationX, translationY }]);
  await advanceTime(0);
}

test('keeps the proportions of a picture that is resized by a handle', async () => {
  const readPicture = await selectPicture();

  await dragHandle('resize-topLeft', 100, 50);

  expect(await readPicture()).toMatchObject({ widthPt: 100, heightPt: 50 });
});

test('stops a handle at the width of the column', async () => {
  const readPicture = await selectPicture();

  await dragHandle('resize-bottomRight', 900, 0);

  expect((await readPicture())?.widthPt).toBe(495);
});

test('leaves room for text beside a full-width picture that is wrapped', async () => {
  const readPicture = await selectPicture(495);

  await pressControl('Wrap right', 'switch');

  expect(await readPicture()).toMatchObject({ wrap: 'right', widthPt: 247.5 });
});

test('centres a picture on a line of its own', async () => {
  const { readSavedRecord } = await openDocumentEditor({
    body: createInlineRichText(['Before', createPicture(), 'After']),
  });
  await pressControl('Edit picture');

  await pressControl('Centre', 'switch');

  expect((await readSavedRecord()).body.content).toEqual([
    createParagraph('Before'),
    createParagraph([createPicture()], { align: 'center' }),
    createParagraph('After'),
  ]);
});

test('returns a centred picture to the start of its line', async () => {
  const body = createInlineRichText([createPicture()]);
  const { readSavedRecord } = await openDocumentEditor({ body });
  await pressControl('Edit picture');
  await pressControl('Centre', 'switch');

  await pressControl('Inline', 'switch');

  expect((await readSavedRecord()).body).toEqual(body);
});
