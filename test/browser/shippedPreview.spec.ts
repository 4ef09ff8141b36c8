import { expect } from '@playwright/test';

import type { PreviewEvent } from '@/lib/pagination/previewBridge';
import { createPreviewConnection } from '@/lib/pagination/previewConnection';
import { createParagraph } from '@/lib/richText/builders';
import { createPrintable } from '@/test/support/pagination';

import { installFakeWebView } from './support/fakeWebView';
import { getTestLaunchOptions } from './support/launchOptions';
import { test } from './support/shippedBundle';

const TEXT = '\\frac "half" `x` ${6*7} </script> क्षेत्रफल';
const WOFF2_DATA_URL_START = /base64,d09GMg/g;

// Expo gives its WebView the same access, through `allowFileAccessFromFileURLs`.
test.use({ launchOptions: getTestLaunchOptions(['--allow-file-access-from-files']) });

test('the shipped page shows and prints text unchanged, with its bundled fonts', async ({
  page,
  getShippedPageUrl,
}) => {
  const connection = createPreviewConnection();
  await installFakeWebView(page, {
    takeCommand: connection.takeCommand,
    onEvent(event: PreviewEvent) {
      if (event.type === 'commandSucceeded') connection.resolveCommand(event.result);
      if (event.type === 'commandFailed') connection.rejectCommand(new Error(event.message));
    },
  });
  await page.goto(getShippedPageUrl('components/dom/preview/PreviewDom.tsx'));

  await connection.sendCommand({
    type: 'showDocument',
    layoutId: 1,
    printable: createPrintable([createParagraph(TEXT)]),
    assets: { equations: {}, images: {} },
  });
  const html = await connection.sendCommand({ type: 'createPrintHtml', layoutId: 1 });

  await expect(page.getByText(TEXT)).toBeInViewport();
  expect(html).toContain('`x` ${6*7} &lt;/script&gt;');
  expect(html.match(WOFF2_DATA_URL_START)).toHaveLength(2);
});
