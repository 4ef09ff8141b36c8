import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useState } from 'react';

import { ExportPreview, type ExportPreviewProps } from '@/components/domain/preview/ExportPreview';
import { ActionButton } from '@/components/ui/ActionButton';
import { BASE_WEBVIEW_PROPS } from '@/lib/common/webViewProps';
import { DEFAULT_PAGE_SETUP } from '@/lib/page/pageSetup';
import type { BuildDocument } from '@/lib/pagination/previewLayout';
import {
  createEquation,
  createParagraph,
  createText,
  type InlineInput,
} from '@/lib/richText/builders';
import { PdfSizeLimitError } from '@/lib/services/exportServices';
import { createPrintable } from '@/test/support/pagination';
import { advanceTime, pressControl, renderInApp } from '@/test/support/renderApp';

const MISSING_PICTURE = {
  type: 'picture',
  attrs: { filePath: 'pictures/missing.png', widthPt: 90, heightPt: 60, wrap: 'inline' },
} as const;

const createBuilder = (input: InlineInput) => async () => createPrintable([createParagraph(input)]);
const resolveLater = <Value,>(value: Value) =>
  new Promise<Value>((resolve) => setTimeout(resolve, 1000, value));
const buildPaper = createBuilder('The paper');
const buildKey = createBuilder('The key');

async function renderPreview(props: Partial<ExportPreviewProps> = {}) {
  const { services } = await renderInApp(
    <ExportPreview tone="papers" buildDocument={buildPaper} {...props} />,
  );
  await advanceTime(200);
  return services;
}

function SwitchingPreview({ builders }: { builders: [BuildDocument, BuildDocument] }) {
  const [index, setIndex] = useState<0 | 1>(0);
  const controls = <ActionButton label="Switch" onPress={() => setIndex(1)} />;
  return <ExportPreview tone="papers" buildDocument={builders[index]} controls={controls} />;
}

async function renderSwitchingPreview(...builders: [BuildDocument, BuildDocument]) {
  const { services } = await renderInApp(<SwitchingPreview builders={builders} />);
  await advanceTime(200);
  return services;
}

async function killWebView() {
  fireEvent(screen.getByTestId('preview-pages'), 'renderProcessGone');
  await advanceTime(0);
}

test('gives the WebView the props without which Android shows no page', async () => {
  await renderPreview();

  expect(screen.getByTestId('preview-pages').props).toMatchObject(BASE_WEBVIEW_PROPS);
});

describe('exporting', () => {
  test('says what to do about a document that is too large for one PDF', async () => {
    const { createPdf } = await renderPreview();
    jest.mocked(createPdf).mockRejectedValueOnce(new PdfSizeLimitError());
    await pressControl('Share');

    expect(screen.getByText(/too large for one PDF/)).toBeOnTheScreen();
  });

  test('shares a PDF named after the title', async () => {
    const { shareFile } = await renderPreview();
    await pressControl('Share');

    expect(shareFile).toHaveBeenCalledWith(expect.objectContaining({ name: 'Unit test.pdf' }));
  });

  test('shares a Word file', async () => {
    const { shareFile } = await renderPreview();
    await pressControl('Word (DOCX)', 'radio');
    await pressControl('Share');
    await waitFor(() => expect(shareFile).toHaveBeenCalled(), { timeout: 60_000 });

    expect(shareFile).toHaveBeenCalledWith(expect.objectContaining({ name: 'Unit test.docx' }));
  });

  test('prints the PDF', async () => {
    const { printPdf } = await renderPreview();
    await pressControl('Print');

    expect(printPdf).toHaveBeenCalledTimes(1);
  });

  test('confirms a saved file', async () => {
    await renderPreview();
    await pressControl('Save to files');

    expect(screen.getByText('Saved to your files')).toBeOnTheScreen();
  });

  test('says nothing when saving is cancelled', async () => {
    const { saveFile } = await renderPreview();
    saveFile.mockResolvedValue('cancelled');
    await pressControl('Save to files');

    expect(screen.queryByText(/Saved|Couldn't/)).toBeNull();
  });

  test('exports once for a double tap', async () => {
    const { shareFile } = await renderPreview();
    fireEvent.press(screen.getByRole('button', { name: 'Share' }));
    fireEvent.press(screen.getByRole('button', { name: 'Share' }));
    await advanceTime(0);

    expect(shareFile).toHaveBeenCalledTimes(1);
  });

  test.each([
    ['ENOSPC', /storage is full/],
    ['The renderer crashed', /Couldn't export/],
  ])('reports the failure %j', async (message, expectedText) => {
    const { createPdf } = await renderPreview();
    createPdf.mockRejectedValue(new Error(message));
    await pressControl('Share');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe('warnings', () => {
  test('holds the export until the warnings are confirmed', async () => {
    const { shareFile } = await renderPreview({ exportWarnings: ['Question 2 is incomplete.'] });
    await pressControl('Share');
    expect(screen.getByText('Question 2 is incomplete.')).toBeOnTheScreen();
    expect(shareFile).not.toHaveBeenCalled();

    await pressControl('Export anyway');

    expect(shareFile).toHaveBeenCalledTimes(1);
  });

  test('names an unsupported equation', async () => {
    await renderPreview({ buildDocument: createBuilder([createEquation('\\unknown{x}')]) });
    await pressControl('Share');

    expect(screen.getByText(/print as typed: \\unknown\{x\}/)).toBeOnTheScreen();
  });

  test('names a missing picture by the text near it', async () => {
    await renderPreview({ buildDocument: createBuilder(['Label the cell.', MISSING_PICTURE]) });
    await pressControl('Share');

    expect(screen.getByText(/Picture 1, near “Label the cell.”, is missing/)).toBeOnTheScreen();
  });

  test('shows what Word approximates', async () => {
    await renderPreview({ buildDocument: createBuilder([createEquation('\\unknown{x}')]) });
    await pressControl('Word (DOCX)', 'radio');

    expect(await screen.findByText(/1 equation appears as/)).toBeOnTheScreen();
  });
});

describe('switching from the key to the paper', () => {
  test('exports nothing while the paper is being laid out', async () => {
    const { createPdf } = await renderSwitchingPreview(buildKey, async () =>
      resolveLater(await buildPaper()),
    );
    await pressControl('Switch');
    await pressControl('Share');

    expect(createPdf).not.toHaveBeenCalled();
  });

  test('abandons an unfinished export of the key', async () => {
    const { createPdf, shareFile } = await renderSwitchingPreview(buildKey, buildPaper);
    createPdf.mockImplementation(() => resolveLater({ uri: '', name: 'key.pdf', mimeType: '' }));
    await pressControl('Share');
    await pressControl('Switch');
    await advanceTime(2000);

    expect(createPdf).toHaveBeenCalledTimes(1);
    expect(shareFile).not.toHaveBeenCalled();
  });

  test('ignores a key that is ready after the paper', async () => {
    const { createPdf } = await renderSwitchingPreview(
      async () => resolveLater(await buildKey()),
      buildPaper,
    );
    await pressControl('Switch');
    await advanceTime(2000);
    await pressControl('Share');

    expect(createPdf).toHaveBeenCalledWith(expect.objectContaining({ html: 'The paper' }));
  });
});

describe('laying out', () => {
  test('gives the builder the widths that the page measured', async () => {
    await renderPreview({
      async buildDocument(measureWidths) {
        const widths = await measureWidths(
          [[createText('ab')], [createText('c')]],
          DEFAULT_PAGE_SETUP,
        );
        return createPrintable([createParagraph(widths.join(' and '))]);
      },
    });

    expect(screen.getByText('12 and 6')).toBeOnTheScreen();
  });

  test('shows progress while the pages take long', async () => {
    await renderPreview({ buildDocument: async () => resolveLater(await buildPaper()) });

    expect(screen.getByText('Preparing pages')).toBeOnTheScreen();
  });

  test('recovers from a failure on Try again', async () => {
    await renderPreview({ buildDocument: jest.fn(buildPaper).mockRejectedValueOnce(new Error()) });
    await pressControl('Try again');

    expect(await screen.findByText('A4 · Page 1 of 1')).toBeOnTheScreen();
  });

  test('exports again after the WebView is killed', async () => {
    const { createPdf } = await renderPreview();
    await killWebView();
    await pressControl('Share');

    expect(createPdf).toHaveBeenCalledWith(expect.objectContaining({ html: 'The paper' }));
  });

  test('stops restarting a WebView that is killed before every layout', async () => {
    await renderPreview({ buildDocument: () => new Promise(() => undefined) });
    for (let count = 0; count < 3; count++) await killWebView();

    expect(screen.getByText("Couldn't show the pages")).toBeOnTheScreen();
  });
});
