import { screen, waitFor } from '@testing-library/react-native';

import { SAMPLE_FIGURES, writeSampleFigures } from '@/dev/seeds/sampleFigures';
import { renderEquation } from '@/lib/math/renderEquation';
import { createEquation, createInlineRichText } from '@/lib/richText/builders';
import { writePaper } from '@/lib/storage/paperRepository';
import { decodeBitmap, findInkBounds } from '@/test/support/bitmaps';
import { createPaper, createQuestion, createSection } from '@/test/support/factories';
import { pressControl, renderApp } from '@/test/support/renderApp';

// test/browser/figureExport.spec.ts compares the page count of a real PDF with the preview's.
test('acceptance 6: the shared PDF holds the equation and the figure of a paper', async () => {
  const latex = '\\tan 30^\\circ';
  const stem = createInlineRichText(['Use ', createEquation(latex), SAMPLE_FIGURES.rightTriangle]);
  const paper = createPaper({ sections: [createSection({ items: [createQuestion({ stem })] })] });
  const { services } = await renderApp({
    path: `/papers/${paper.id}/preview`,
    async seed(transaction) {
      await writeSampleFigures(transaction);
      await writePaper(transaction, paper);
    },
  });
  await screen.findByText('A4 · Page 1 of 1');

  await pressControl('Share');

  await waitFor(() => expect(services.shareFile).toHaveBeenCalled());
  expect(services.shareFile).toHaveBeenCalledWith(await services.createPdf.mock.results[0].value);
  const { html } = services.createPdf.mock.calls[0][0];
  expect(html).toContain(renderEquation(latex, false).svg);
  const figureBitmap = await decodeBitmap(/data:image\/png;base64,([^"]+)/.exec(html)![1]);
  expect(findInkBounds(figureBitmap).width).toBeGreaterThan(0.9 * figureBitmap.width);
});
