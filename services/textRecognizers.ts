import MlKit, { TextRecognitionScript } from '@react-native-ml-kit/text-recognition';

import { TEXT_SCRIPTS, type TextRecognizer } from '@/lib/services/toolServices';

const ML_KIT_SCRIPTS = {
  latin: TextRecognitionScript.LATIN,
  devanagari: TextRecognitionScript.DEVANAGARI,
};

/** Linked on Android only: ML Kit reports usage, and only Android can deny it the network. */
export const mlKitRecognizer: TextRecognizer = {
  scripts: TEXT_SCRIPTS,
  async recognize(uri, script = 'latin') {
    const { text } = await MlKit.recognize(uri, ML_KIT_SCRIPTS[script]);
    return text;
  },
};

/** Apple's Vision framework, linked on iOS only. */
export const visionRecognizer: TextRecognizer = {
  scripts: ['latin'],
  async recognize(uri) {
    // The package throws on import where its native module is not linked.
    const { extractTextFromImage } = await import('expo-text-extractor');
    const lines = await extractTextFromImage(uri);
    return lines.join('\n');
  },
};
