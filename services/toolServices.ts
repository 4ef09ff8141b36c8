import { addEventListener, configure } from '@react-native-community/netinfo';
import { Camera } from 'expo-camera';
import { File, FileMode } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { Linking, Platform } from 'react-native';

import type { LocalFile, PickedFile } from '@/lib/services/coreServices';
import type { ToolServices } from '@/lib/services/toolServices';

import { DevicePdfView } from './DevicePdfView';
import { DeviceViewfinder } from './DeviceViewfinder';
import { mlKitRecognizer, visionRecognizer } from './textRecognizers';

const FLAG_GRANT_READ_URI_PERMISSION = 1;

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

async function describeIncomingFile(uri: string): Promise<PickedFile> {
  const file = new File(uri);
  if (!file.exists) throw new Error(`No readable file at ${uri}`);
  // A document provider encodes a whole path, such as primary:Download/a.pdf, as one segment.
  const name = decodeURIComponent(uri.replace(/\?.*/, '')).replace(/.*[/:]/, '');
  return { uri, name, mimeType: file.type || 'application/octet-stream', sizeBytes: file.size };
}

async function openInExternalApp({ uri, name, mimeType }: LocalFile): Promise<void> {
  if (Platform.OS !== 'android') return shareAsync(uri, { mimeType, dialogTitle: name });
  await startActivityAsync('android.intent.action.VIEW', {
    data: new File(uri).contentUri,
    type: mimeType,
    flags: FLAG_GRANT_READ_URI_PERMISSION,
  });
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
