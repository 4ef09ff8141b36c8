import { screen, waitFor } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import type { PreviewResult } from '@/lib/pagination/previewBridge';
import { callNativeAction } from '@/test/fakes/nativeWebView';
import { createFirstPaper } from '@/test/support/paperScreens';
import { renderProductionEntry } from '@/test/support/productionEntry';
import { advanceTime, pressControl } from '@/test/support/renderApp';

async function answerNextCommand(result: PreviewResult) {
  await callNativeAction('takeCommand');
  void callNativeAction('onEvent', { type: 'commandSucceeded', result });
  await advanceTime(0);
}

test('shares the printed pages of a new paper, in a file named after it', async () => {
  jest.mocked(printToFileAsync).mockImplementation(async ({ html = '' } = {}) => {
    const file = new File(Paths.cache, 'printed.pdf');
    file.write(html);
    return { uri: file.uri, numberOfPages: 1 };
  });
  renderProductionEntry();
  await createFirstPaper('गणित 1/2');
  await pressControl('Preview');
  await screen.findByTestId('web-view');
  await callNativeAction('onEvent', { type: 'ready' });
  await answerNextCommand({ pageCount: 1 });

  await pressControl('Share');
  await answerNextCommand('The pages');

  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  const sharedFile = new File(jest.mocked(shareAsync).mock.lastCall![0]);
  expect(sharedFile.name).toBe('गणित 1 2.pdf');
  expect(await sharedFile.text()).toBe('The pages');
});
