import { addEventListener, configure } from '@react-native-community/netinfo';
import { Camera } from 'expo-camera';
import { File, FileMode } from 'expo-file-system';
import { Linking, Platform } from 'react-native';

import type { ToolServices } from '@/lib/services/toolServices';

import { describeIncomingFile } from './describeIncomingFile';
import { DevicePdfView } from './DevicePdfView';
import { DeviceViewfinder } from './DeviceViewfinder';
import { openInExternalApp } from './openInExternalApp';
import { mlKitRecognizer, visionRecognizer } from './textRecognizers';

async function readFileRange(
  uri: string,
  startOffset: number,
  endOffset: number,
): Promise<Uint8Array> {
  const handle = new File(uri).open(FileMode.ReadOnly);
  try {
    handle.offset = startOffset;
    return handle.readBytes(endOffset - startOffset);
  } finally {
    handle.close();
  }
}

export function createDeviceToolServices(): ToolServices {
  // The default reachability check would request a Google address.
  configure({ reachabilityShouldRun: () => false });

  return {
    addNetworkListener: (listener) =>
      addEventListener(({ isConnected }) => listener(isConnected === true)),
    // No ad network is linked.
    loadBannerAd: async () => null,
    camera: {
      hasPermission: async () => (await Camera.getCameraPermissionsAsync()).granted,
      requestPermission: async () => (await Camera.requestCameraPermissionsAsync()).granted,
      Viewfinder: DeviceViewfinder,
    },
    textRecognizer: Platform.OS === 'android' ? mlKitRecognizer : visionRecognizer,
    openAppSettings: () => Linking.openSettings(),
    PdfView: DevicePdfView,
    readFileRange,
    describeIncomingFile,
    openInExternalApp,
  };
}
