import type { IncomingMessage, ServerResponse } from 'node:http';
import { json } from 'node:stream/consumers';

import { launchChromium } from './chromium';
import { PRINT_ENDPOINT, type PrintJob } from './printEndpoint';

const POINTS_PER_INCH = 72;

/** Prints as expo-print does on Android: no JavaScript, no network and no margins. */
export async function printHtml({ html, widthPt, heightPt }: PrintJob): Promise<Buffer> {
  const browser = await launchChromium();
  try {
    const page = await browser.newPage({ javaScriptEnabled: false, offline: true });
    await page.setContent(html);
    return await page.pdf({
      width: `${widthPt / POINTS_PER_INCH}in`,
      height: `${heightPt / POINTS_PER_INCH}in`,
      printBackground: true,
    });
  } finally {
    await browser.close();
  }
}

async function answerPrintRequest(
  request: IncomingMessage,
  response: ServerResponse,
): Promise<void> {
  try {
    const pdf = await printHtml((await json(request)) as PrintJob);
    response.writeHead(200, { 'Content-Type': 'application/pdf' }).end(pdf);
  } catch (error) {
    console.error(error);
    response.writeHead(500, { 'Content-Type': 'text/plain' }).end(String(error));
  }
}

/** Middleware that serves the dev printer, in Metro and in the static test server. */
export function handleDevRequest(
  request: IncomingMessage,
  response: ServerResponse,
  next: () => void,
): void {
  // Requiring JSON makes browsers preflight the request, which keeps other origins out.
  const isPrintRequest =
    request.url === PRINT_ENDPOINT && request.headers['content-type'] === 'application/json';
  if (isPrintRequest) void answerPrintRequest(request, response);
  else next();
}
