import { act, fireEvent, screen } from '@testing-library/react-native';

import { RichTextEditor } from '@/components/domain/editor/RichTextEditor';
import { createInlineRichText } from '@/lib/richText/builders';
import { getPlainText } from '@/lib/richText/traversal';
import FakeFormView from '@/test/fakes/FakeFormView';
import { advanceTime, pressControl, renderInApp } from '@/test/support/renderApp';

/** Returns a log of the callbacks: the text of each change, and "closed". */
async function renderEditor(text: string) {
  const callLog: string[] = [];
  await renderInApp(
    <RichTextEditor
      title="Directions"
      initialValue={createInlineRichText(text)}
      maxImageWidthPt={400}
      onChange={(value) => callLog.push(getPlainText(value))}
      onClose={() => callLog.push('closed')}
    />,
  );
  await screen.findByLabelText('Directions');
  return callLog;
}

test('reports the last keystroke before it closes', async () => {
  const callLog = await renderEditor('Read');

  fireEvent.changeText(screen.getByLabelText('Directions'), 'Read this.');
  fireEvent.press(screen.getByRole('button', { name: 'Done' }));
  await advanceTime(0);

  expect(callLog).toEqual(['Read this.', 'closed']);
});

test('reports no change when nothing is edited', async () => {
  const callLog = await renderEditor('Read');

  await pressControl('Done');

  expect(callLog).toEqual(['closed']);
});

test('shows the text in a new WebView after its renderer process ends', async () => {
  await renderEditor('Read');
  const field = screen.getByLabelText('Directions');

  act(() => screen.UNSAFE_getByType(FakeFormView).props.dom.onRenderProcessGone());

  expect(await screen.findByDisplayValue('Read')).toBeOnTheScreen();
  expect(field).not.toBeOnTheScreen();
});

test('passes the WebView no prop that a template literal would alter', async () => {
  await renderEditor('\\frac "a" `${6*7}`');

  const { ref: _ref, dom: _dom, ...props } = screen.UNSAFE_getByType(FakeFormView).props;

  expect(JSON.stringify(props)).not.toMatch(/[\\`$]/);
});
