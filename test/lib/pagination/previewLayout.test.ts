import { DEFAULT_PAGE_SETUP } from '@/lib/page/pageSetup';
import { createPreviewConnection } from '@/lib/pagination/previewConnection';
import { createPreviewLayout } from '@/lib/pagination/previewLayout';
import { createEquation } from '@/lib/richText/builders';
import { createPrintable } from '@/test/support/pagination';

const SIZE = { status: 'rendered', widthEm: 2, heightEm: 1, depthEm: 0 } as const;

test('sends the sizes of equations for measuring, without their SVG', async () => {
  const connection = createPreviewConnection();

  void createPreviewLayout(
    async (measureWidths) => {
      await measureWidths([[createEquation('x')]], DEFAULT_PAGE_SETUP);
      return createPrintable([]);
    },
    {
      connection,
      loadAssets: async () => ({ equations: { x: { ...SIZE, svg: '<svg/>' } }, images: {} }),
      onProgress: jest.fn(),
      signal: new AbortController().signal,
    },
  );

  expect(await connection.takeCommand()).toHaveProperty('context.assets.equations.x', {
    ...SIZE,
    svg: '',
  });
});
