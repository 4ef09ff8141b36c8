import { screen } from '@testing-library/react-native';

import { ImageNodeView } from '@/components/domain/picture/ImageNodeView';
import { SAMPLE_FIGURES, writeSampleFigures } from '@/dev/seeds/sampleFigures';
import type { ImageNode } from '@/lib/richText/types';
import { renderInApp } from '@/test/support/renderApp';

function renderNode(node: ImageNode) {
  return renderInApp(<ImageNodeView node={node} maxWidth={130} maxHeight={100} />, {
    seed: writeSampleFigures,
  });
}

test('fits a figure within the given size', async () => {
  await renderNode(SAMPLE_FIGURES.numberLine);

  expect(screen.getByLabelText('Diagram')).toHaveStyle({ width: 130, height: 19 });
});

test('shows a placeholder for a picture whose file is missing', async () => {
  const attrs = {
    filePath: 'pictures/deleted.jpeg',
    widthPt: 200,
    heightPt: 100,
    wrap: 'inline',
  } as const;

  await renderNode({ type: 'picture', attrs });

  expect(await screen.findByText('Picture missing')).toBeOnTheScreen();
});
