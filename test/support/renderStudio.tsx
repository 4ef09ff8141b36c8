import { act } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { FigureStudio } from '@/components/domain/figure/FigureStudio';
import { writeSampleFigures } from '@/dev/seeds/sampleFigures';
import type { FigureNode } from '@/lib/richText/types';
import { readFigure } from '@/lib/storage/figureRepository';

import { advanceTime, pressControl, renderInApp } from './renderApp';

export async function renderStudio(
  initialFigure: FigureNode['attrs'] | null = null,
  { maxWidthPt = 450, seed = writeSampleFigures } = {},
) {
  const callbacks = { onSubmit: jest.fn(), onClose: jest.fn() };
  const { database } = await renderInApp(
    <FigureStudio initialFigure={initialFigure} maxWidthPt={maxWidthPt} {...callbacks} />,
    { seed },
  );

  async function saveFigure() {
    await pressControl('Save');
    await pressControl(/^(Insert|Update)$/);
    const [attrs] = callbacks.onSubmit.mock.lastCall;
    return { attrs, figure: (await readFigure(database, attrs.figureId))! };
  }
  return { ...callbacks, database, saveFigure };
}

export async function tapCanvas(...positions: [x: number, y: number][]) {
  for (const [x, y] of positions) {
    act(() => fireGestureHandler(getByGestureTestId('studio-tap'), [{ x, y }]));
  }
  await advanceTime(0);
}

export async function selectPart(name: string) {
  await pressControl('Parts of the diagram');
  await pressControl(name);
}
