import { useEffect } from 'react';

import { useDraft } from '@/hooks/storage/useDraft';
import { EQUATION_DRAFT } from '@/lib/math/keyboard/recentEquations';
import { advanceTime, renderInApp } from '@/test/support/renderApp';

function DraftProbe({ onMount }) {
  const draftAccess = useDraft(EQUATION_DRAFT);
  useEffect(() => onMount(draftAccess), [draftAccess, onMount]);
  return null;
}

test('a read during a deletion does not return a draft that is written after it', async () => {
  const onMount = jest.fn();
  await renderInApp(<DraftProbe onMount={onMount} />);
  const [{ readDraft, writeDraft }] = onMount.mock.lastCall;

  writeDraft(null);
  const draftPromise = readDraft();
  writeDraft('x');
  await advanceTime(0);

  expect(await draftPromise).toBeNull();
});
