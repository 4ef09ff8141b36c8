import { renderHook, waitFor } from '@testing-library/react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { AppProviders } from '@/components/panels/app/AppProviders';
import { WorkspaceProvider } from '@/components/panels/app/WorkspaceProvider';
import { ServicesContext } from '@/hooks/app/useServices';
import { useWorkspace } from '@/hooks/storage/useWorkspace';
import { PAPER_RECORD } from '@/lib/storage/paperRepository';
import { createFakeServices } from '@/test/fakes/services';
import { createPaper } from '@/test/support/factories';
import { fillStorage } from '@/test/support/storageFaults';

jest.useFakeTimers();

async function mountWorkspace(services) {
  const { result, unmount } = renderHook(useWorkspace, {
    wrapper: ({ children }) => (
      <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
        <ServicesContext value={services}>
          <AppProviders>
            <WorkspaceProvider>{children}</WorkspaceProvider>
          </AppProviders>
        </ServicesContext>
      </SafeAreaInsetsContext>
    ),
  });
  await waitFor(() => expect(result.current).not.toBeNull());
  return { ...result.current, unmount };
}

test('keeps an unsaved edit when Android recreates the activity', async () => {
  const services = createFakeServices();
  const paper = createPaper({ schoolName: 'x'.repeat(50_000) });
  const firstMount = await mountWorkspace(services);
  await fillStorage(firstMount.database);
  firstMount.recordStore.putRecord(PAPER_RECORD, paper);

  firstMount.unmount();
  const { recordStore } = await mountWorkspace(services);

  expect(await recordStore.loadRecord(PAPER_RECORD, paper.id)).toEqual(paper);
});
