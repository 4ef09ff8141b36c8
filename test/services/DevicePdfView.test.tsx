import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';

import type { PdfViewHandle } from '@/lib/services/toolServices';
import { DevicePdfView } from '@/services/DevicePdfView';

jest.mock('react-native-pdf', () => 'Pdf');

function renderPdfView(uri = 'file:///a.pdf') {
  const props = { ref: createRef<PdfViewHandle>(), onPageChange: jest.fn(), onError: jest.fn() };
  render(<DevicePdfView uri={uri} {...props} />);
  return props;
}

test.each([
  ['Password required or incorrect password.', 'password'],
  ['File not in PDF format or corrupted.', 'corrupt'],
])('reports the error "%s" as %s', (message, cause) => {
  const { onError } = renderPdfView();

  fireEvent(screen.root, 'error', new Error(message));

  expect(onError).toHaveBeenCalledWith(cause);
});

test('changes no native prop while the teacher scrolls and pinches', () => {
  renderPdfView();

  fireEvent(screen.root, 'pageChanged', 7);
  fireEvent(screen.root, 'scaleChanged', 2);

  expect(screen.root.props).toMatchObject({ page: 1, scale: 1 });
});

test('stays on its page when a zoom button reloads the file', () => {
  const { ref } = renderPdfView();
  fireEvent(screen.root, 'pageChanged', 7);

  act(() => ref.current.multiplyScale(1.5));

  expect(screen.root.props).toMatchObject({ page: 7, scale: 1.5 });
});

test('keeps its page and scale when the URI changes', () => {
  const props = renderPdfView();
  fireEvent(screen.root, 'pageChanged', 7);
  fireEvent(screen.root, 'scaleChanged', 2);

  screen.rerender(<DevicePdfView uri="file:///b.pdf" {...props} />);

  expect(screen.root.props).toMatchObject({ source: { uri: 'file:///b.pdf' }, page: 7, scale: 2 });
});

test("passes a content URI that survives the library's decoding", () => {
  const uri = 'content://documents.example/document/primary%3ADownload%2Fa.pdf';

  renderPdfView(uri);

  expect(decodeURIComponent(screen.root.props.source.uri)).toBe(uri);
});
