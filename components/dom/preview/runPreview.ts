import { measureLineWidthsPt } from '@/components/dom/pagination/measureLineWidths';
import { renderPages, type RenderedPages } from '@/components/dom/pagination/renderPages';
import type {
  PreviewBridge,
  PreviewCommand,
  PreviewEvent,
  PreviewResult,
} from '@/lib/pagination/previewBridge';

import { createPageViewer } from './pageViewer';

/** Runs the native side's commands one at a time, until `signal` aborts. */
export async function runPreview(
  viewport: HTMLElement,
  { takeCommand, onEvent }: PreviewBridge,
  signal: AbortSignal,
): Promise<void> {
  const viewer = createPageViewer(
    viewport,
    (pageIndex) => void onEvent({ type: 'pageChanged', pageIndex }),
    signal,
  );
  let shownLayout: { layoutId: number; title: string; pages: RenderedPages } | undefined;

  async function runCommand(command: PreviewCommand): Promise<PreviewResult> {
    switch (command.type) {
      case 'measureWidths':
        return measureLineWidthsPt(command.lines, command.context);
      case 'showDocument': {
        const { layoutId, printable, assets } = command;
        const pages = await renderPages(printable, assets);
        if (shownLayout && shownLayout.title !== printable.title) viewer.resetPosition();
        viewer.showPages(pages);
        shownLayout = { layoutId, title: printable.title, pages };
        return { pageCount: pages.pageCount, columnStartIndexes: pages.columnStartIndexes };
      }
      case 'createPrintHtml':
        if (shownLayout?.layoutId !== command.layoutId) {
          throw new Error(`Layout ${command.layoutId} was replaced by ${shownLayout?.layoutId}`);
        }
        return shownLayout.pages.createPrintHtml();
    }
  }

  await onEvent({ type: 'ready' });
  while (!signal.aborted) {
    const event = await runCommand(await takeCommand()).then(
      (result): PreviewEvent => ({ type: 'commandSucceeded', result }),
      (error: unknown): PreviewEvent => ({ type: 'commandFailed', message: String(error) }),
    );
    if (!signal.aborted) await onEvent(event);
  }
}
