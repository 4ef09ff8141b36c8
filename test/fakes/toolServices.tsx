import { useEffect, useEffectEvent, useImperativeHandle, useState } from 'react';
import { Text } from 'react-native';

import { TEXT_SCRIPTS, type PdfViewProps, type ViewfinderProps } from '@/lib/services/toolServices';

import type { FakeFileStore } from './fileStore';
import { decodeFakePdf } from './pdf';
import { addSourceImage } from './pictureServices';

export const RECOGNIZED_TEXT = 'State Ohm’s law.';

/** What `loadBannerAd` resolves to in a test of a loaded ad. */
function FakeBannerAd() {
  return <Text>Test advertisement</Text>;
}

function createFakeViewfinder(fileStore: FakeFileStore) {
  return function FakeViewfinder({ ref, onReady }: ViewfinderProps) {
    useImperativeHandle(ref, () => ({ captureImage: () => addSourceImage(fileStore) }));
    useEffect(onReady, [onReady]);
    return null;
  };
}

/** Opens a file from `encodeFakePdf`. */
function createFakePdfView(fileStore: FakeFileStore, multiplyScale: (factor: number) => void) {
  return function FakePdfView({ ref, uri, password, onLoad, onPageChange, onError }: PdfViewProps) {
    useImperativeHandle(ref, () => ({ showPage: onPageChange, multiplyScale }));
    const [highlightedQuery, setHighlightedQuery] = useState<string>();
    const reportResult = useEffectEvent((bytes: Uint8Array) => {
      const pdf = decodeFakePdf(bytes);
      setHighlightedQuery(pdf?.highlightedQuery);
      if (!pdf) onError('corrupt');
      else if (pdf.password !== password) onError('password');
      else onLoad(pdf.pageTexts.length);
    });
    useEffect(() => void fileStore.readBytes(uri).then((bytes) => reportResult(bytes)), [uri]);
    return highlightedQuery && <Text>Highlights: {highlightedQuery}</Text>;
  };
}

/** Starts offline, with the camera allowed. `setOnline` changes the network status. */
export function createFakeToolServices(fileStore: FakeFileStore) {
  const networkListeners = new Set<(isOnline: boolean) => void>();
  const multiplyPdfScale = jest.fn();
  let isOnline = false;

  return {
    setOnline(nextIsOnline: boolean) {
      isOnline = nextIsOnline;
      networkListeners.forEach((listener) => listener(isOnline));
    },
    addNetworkListener(listener: (isOnline: boolean) => void) {
      networkListeners.add(listener);
      listener(isOnline);
      return () => void networkListeners.delete(listener);
    },
    loadBannerAd: jest.fn().mockResolvedValue(FakeBannerAd),
    camera: {
      hasPermission: jest.fn().mockResolvedValue(true),
      requestPermission: jest.fn().mockResolvedValue(true),
      Viewfinder: createFakeViewfinder(fileStore),
    },
    textRecognizer: {
      scripts: TEXT_SCRIPTS,
      recognize: jest.fn().mockResolvedValue(RECOGNIZED_TEXT),
    },
    openAppSettings: jest.fn().mockResolvedValue(undefined),
    PdfView: createFakePdfView(fileStore, multiplyPdfScale),
    multiplyPdfScale,
    readFileRange: async (uri: string, startOffset: number, endOffset: number) =>
      (await fileStore.readBytes(uri)).subarray(startOffset, endOffset),
    describeIncomingFile: jest.fn().mockRejectedValue(new Error('No readable file')),
    openInExternalApp: jest.fn().mockResolvedValue(undefined),
  };
}
