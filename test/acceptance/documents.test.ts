import { act, screen, waitFor } from '@testing-library/react-native';
import JSZip from 'jszip';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { getObjects } from '@/lib/figure/figure';
import { findNodes } from '@/lib/richText/traversal';
import { readFigure } from '@/lib/storage/figureRepository';
import { openDocumentEditor, typeInDocument } from '@/test/support/documentEditor';
import { pressControl, renderApp } from '@/test/support/renderApp';

/** JSZip schedules its work on timers, which `waitFor` advances. */
async function readDocumentXml(bytes: Uint8Array) {
  const onRead = jest.fn();
  void JSZip.loadAsync(bytes)
    .then((archive) => archive.file('word/document.xml')?.async('string'))
    .then(onRead);
  await waitFor(() => expect(onRead).toHaveBeenCalled());
  return onRead.mock.calls[0][0];
}

// test/browser/documentEditor.spec.ts drags the vertex with a finger.
test('acceptance 5: a vertex of a triangle in a document moves alone after reopening', async () => {
  const { database, readSavedRecord } = await openDocumentEditor();
  async function readVertices() {
    const [node] = findNodes((await readSavedRecord()).body, 'figure');
    const points = getObjects((await readFigure(database, node!.attrs.figureId))!, 'point');
    return Object.fromEntries(points.map(({ label, coords }) => [label, coords]));
  }
  await pressControl('Insert');
  await pressControl('Diagram');
  await pressControl('Triangle', 'radio');
  for (const [x, y] of [
    [80, 40],
    [40, 200],
    [240, 200],
  ])
    act(() => fireGestureHandler(getByGestureTestId('studio-tap'), [{ x, y }]));
  await pressControl('Save');
  await pressControl('Insert');
  const { A, B, C } = await readVertices();

  await pressControl('Edit diagram');
  await pressControl('Parts of the diagram');
  await pressControl('Point A');
  await pressControl('Move');
  await pressControl('Move right');
  await pressControl('Save');
  await pressControl('Update');

  const vertices = await readVertices();
  expect(vertices).toMatchObject({ B, C });
  expect(vertices.A!.x).toBeGreaterThan(A!.x);
});

// test/interop/docx.test.ts opens such a file in LibreOffice and finds "Bravo" in column 2.
test('acceptance 9: the DOCX has two columns, with the column break between the texts', async () => {
  const { services } = await renderApp({ path: '/documents' });
  await pressControl('New document');
  await typeInDocument('Alpha');
  await pressControl('Layout');
  await pressControl('Two', 'radio');
  await pressControl(/^Column break/);
  await typeInDocument('Bravo');

  await pressControl('Export');
  await screen.findByText('A4 · Page 1 of 1');
  await pressControl('Word (DOCX)', 'radio');
  await pressControl('Share');

  await waitFor(() => expect(services.shareFile).toHaveBeenCalled(), { timeout: 60_000 });
  const xml = await readDocumentXml(
    await services.fileStore.readBytes(services.shareFile.mock.calls[0][0].uri),
  );
  expect(xml).toMatch(/Alpha.*<w:br w:type="column"\/>.*Bravo.*<w:cols [^>]*w:num="2"/);
});
