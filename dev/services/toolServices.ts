import { useEffect } from 'react';

import { TEXT_SCRIPTS, type ToolServices, type ViewfinderProps } from '@/lib/services/toolServices';

import { BrowserBannerAd } from './BrowserBannerAd';
import { BrowserPdfView } from './BrowserPdfView';
import { BrowserViewfinder, SAMPLE_PAGE_LINES } from './BrowserViewfinder';
import { downloadFile } from './exportServices';

function addNetworkListener(listener: (isOnline: boolean) => void): () => void {
  const controller = new AbortController();
  for (const eventName of ['online', 'offline']) {
    addEventListener(eventName, () => listener(navigator.onLine), { signal: controller.signal });
  }
  listener(navigator.onLine);
  return () => controller.abort();
}

function FailingViewfinder({ onError }: ViewfinderProps): null {
  useEffect(onError, [onError]);
  return null;
}

/** `?ads=loaded|failed`, `?camera=denied|failed` and `?ocr=empty|failed` select the other outcomes. */
export function createBrowserToolServices(): ToolServices {
  const parameters = new URLSearchParams(location.search);
  const hasPermission = async (): Promise<boolean> => parameters.get('camera') !== 'denied';

  return {
    addNetworkListener,
    async loadBannerAd() {
      if (parameters.get('ads') === 'failed') throw new Error('The ad request failed');
      return parameters.get('ads') === 'loaded' ? BrowserBannerAd : null;
    },
    camera: {
      hasPermission,
      requestPermission: hasPermission,
      Viewfinder: parameters.get('camera') === 'failed' ? FailingViewfinder : BrowserViewfinder,
    },
    textRecognizer: {
      scripts: TEXT_SCRIPTS,
      async recognize() {
        if (parameters.get('ocr') === 'failed') throw new Error('Text recognition failed');
        return parameters.get('ocr') === 'empty' ? '' : SAMPLE_PAGE_LINES.join('\n');
      },
    },
    openAppSettings: async () => alert('A phone opens the app’s settings here.'),
    PdfView: BrowserPdfView,
    async readFileRange(uri, startOffset, endOffset) {
      const blob = await (await fetch(uri)).blob();
      return new Uint8Array(await blob.slice(startOffset, endOffset).arrayBuffer());
    },
    describeIncomingFile: (uri) => Promise.reject(new Error(`A browser cannot read ${uri}`)),
    openInExternalApp: async (file) => downloadFile(file),
  };
}
