import { openApp, tapButton } from '@/dev/browser/appPage';
import {
  chooseTemplate,
  dragOnCanvas,
  drawWithTool,
  openStudio,
  tapCanvas,
} from '@/dev/browser/figureStudio';
import { chooseGalleryFile, createJpegPhoto } from '@/dev/browser/picturePicker';
import {
  getField,
  openQuestionForm,
  tapRadio,
  waitForEmbeddedNodes,
} from '@/dev/browser/questionForm';

import type { ScreenshotScenarios } from './scenario';

export const scenarios: ScreenshotScenarios = {
  drawing: async (page, captureScreenshot) => {
    await openStudio(page);
    await captureScreenshot('studio-empty');
    await tapRadio(page, 'Circle');
    await dragOnCanvas(page, [
      [2, -3],
      [-118, 2],
    ]);
    await drawWithTool(page, 'Triangle', [-120, 0], [122, 3]);
    await captureScreenshot('studio-unfinished-shape');
    await tapCanvas(page, [60, 0]);
    await captureScreenshot('studio-zero-size');
    await tapCanvas(page, [-58, -102]);
    await drawWithTool(page, 'Angle', [-55, -80], [-95, -12]);
    await tapButton(page, 'Add label');
    await captureScreenshot('studio-label');
    await tapButton(page, 'Use measured 60°');
    await drawWithTool(page, 'Select', [-60, -104]);
    await captureScreenshot('studio-point-selected');
    await tapCanvas(page, [30, -52]);
    await page.getByRole('checkbox', { name: 'Equal ticks' }).tap();
    await captureScreenshot('studio-side-selected');
    await tapButton(page, 'Move');
    await captureScreenshot('studio-nudge');
    await tapButton(page, 'Parts of the diagram');
    await captureScreenshot('studio-parts');
    await tapButton(page, 'Triangle ABC');
    await page.getByRole('checkbox', { name: 'Shade' }).tap();
    await captureScreenshot('studio-shaded');
    await tapButton(page, 'Close');
    await captureScreenshot('studio-discard');
    await tapButton(page, 'Keep editing');
    await tapButton(page, 'Save');
    await captureScreenshot('studio-size');
    await tapButton(page, 'Insert');
    await page.getByRole('button', { name: 'Edit diagram' }).waitFor();
    await waitForEmbeddedNodes(page);
    await captureScreenshot('studio-inserted');
  },
  templates: async (page, captureScreenshot) => {
    await openStudio(page);
    await chooseTemplate(page, 'Circle with tangents');
    await captureScreenshot('studio-tangents');
    await tapButton(page, 'Templates');
    await captureScreenshot('studio-templates');
  },
  axes: async (page, captureScreenshot) => {
    await openStudio(page);
    await tapRadio(page, 'Axes');
    await getField(page, 'x step').fill('0.1');
    await captureScreenshot('studio-axes-error');
    await getField(page, 'x step').fill('1');
    await tapButton(page, 'Add axes');
    await tapButton(page, 'Plot point');
    await getField(page, 'x').fill('2');
    await getField(page, 'y').fill('3');
    await captureScreenshot('studio-plot-point');
    await tapButton(page, 'Plot');
    await captureScreenshot('studio-axes');
    await tapButton(page, 'Graph');
    await getField(page, 'Equation').fill('tan x +');
    await tapButton(page, 'Draw graph');
    await captureScreenshot('studio-graph-error');
    await getField(page, 'Equation').fill('tan x');
    await tapButton(page, 'Draw graph');
    await captureScreenshot('studio-graph');
  },
  draft: async (page, captureScreenshot) => {
    await openApp(page, { path: '/papers/geometry/questions/geometry-1', seed: 'figure-draft' });
    await tapButton(page, 'Diagram');
    await page.getByRole('button', { name: 'Restore' }).waitFor();
    await captureScreenshot('studio-draft');
    await tapButton(page, 'Restore');
    await captureScreenshot('studio-draft-restored');
    await tapButton(page, 'Parts of the diagram');
    await tapButton(page, 'Segment l');
    await tapButton(page, 'Edit label');
    await getField(page, 'Label text').fill('तिर्यक ऊँचाई = 5√5 cm');
    await tapButton(page, 'Done');
    await captureScreenshot('studio-long-label');
  },
  loading: async (page, captureScreenshot) => {
    await openQuestionForm(page);
    // The studio waits for its label fonts, and the crop panel for an encoded preview.
    await page.route(/\.ttf/, () => undefined);
    await page.evaluate('HTMLCanvasElement.prototype.toBlob = () => undefined');
    await tapButton(page, 'Diagram');
    await page.getByRole('dialog').getByRole('progressbar').waitFor();
    await captureScreenshot('studio-loading');
    await tapButton(page, 'Close');
    await tapButton(page, 'Picture');
    await chooseGalleryFile(page, await createJpegPhoto(page, 400, 300));
    await page.getByRole('dialog').getByRole('progressbar').waitFor();
    await captureScreenshot('picture-loading');
  },
  'missing figure': async (page, captureScreenshot) => {
    await openApp(page, { path: '/papers/geometry/questions/geometry-1', seed: 'missing-figures' });
    await tapButton(page, 'Edit diagram');
    await page.getByRole('button', { name: 'Draw a new diagram' }).waitFor();
    await captureScreenshot('studio-missing');
  },
  picture: async (page, captureScreenshot) => {
    await openQuestionForm(page);
    await tapButton(page, 'Picture');
    await captureScreenshot('picture-source');
    // Granting an empty list denies every permission.
    await page.context().grantPermissions([]);
    await tapButton(page, 'Take a photo');
    await page.getByRole('button', { name: 'Open settings' }).waitFor();
    await captureScreenshot('picture-camera-denied');
    await chooseGalleryFile(page, Buffer.from('Not a picture'));
    await page.getByText("Can't open this picture").waitFor();
    await captureScreenshot('picture-unreadable');
    await tapButton(page, 'Choose another');
    await chooseGalleryFile(page, await createJpegPhoto(page, 1200, 900));
    await page.getByRole('checkbox', { name: 'Trim' }).tap();
    for (const [edge, percent] of Object.entries({ Top: 28, Bottom: 20, Left: 10, Right: 10 })) {
      await tapRadio(page, edge);
      await getField(page, 'Cut off (%)').fill(String(percent));
    }
    await captureScreenshot('picture-trim');
    await page.getByRole('checkbox', { name: 'Trim' }).tap();
    await captureScreenshot('picture-crop');
    await tapButton(page, 'Rotate');
    await captureScreenshot('picture-rotated');
  },
};
