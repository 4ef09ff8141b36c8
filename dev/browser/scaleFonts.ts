import type { Page } from '@playwright/test';
import type { TextProps } from 'react-native';

import { FONT_SCALE_STORAGE_KEY } from '@/dev/phoneBehavior/fontScaleKey';

/** react-native-web gives each element a `css-` class, and each outermost text a `dir`. */
const UNSCALED_TEXT_SELECTOR = '[class^=css-][dir]:not([data-is-scaled])';

interface Fiber {
  memoizedProps: TextProps | null;
  return: Fiber | null;
}

/** Sets the `fontScale` that components read. Call it before opening the app. */
export async function setFontScale(page: Page, fontScale: number): Promise<void> {
  await page.addInitScript(`sessionStorage.setItem('${FONT_SCALE_STORAGE_KEY}', '${fontScale}')`);
}

/** Resizes the text on screen as a phone would. react-native-web ignores the font size setting. */
export async function scaleFonts(page: Page, fontScale: number): Promise<void> {
  await page.locator(UNSCALED_TEXT_SELECTOR).evaluateAll((elements: HTMLElement[], systemScale) => {
    // react-native-web drops the props that limit scaling, so only React's tree has them.
    function findMaxScale(fiber: Fiber | null | undefined): number {
      if (!fiber) return Infinity;
      if (fiber.memoizedProps?.allowFontScaling === false) return 1;
      return fiber.memoizedProps?.maxFontSizeMultiplier ?? findMaxScale(fiber.return);
    }

    const measuredTexts = elements.map((element) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      const fiber = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'))?.[1];
      return { element, fontSize, lineHeight, scale: Math.min(systemScale, findMaxScale(fiber)) };
    });
    for (const { element, fontSize, lineHeight, scale } of measuredTexts) {
      element.dataset.isScaled = 'true';
      element.style.fontSize = `calc(${fontSize} * ${scale})`;
      element.style.lineHeight = `calc(${lineHeight} * ${scale})`;
    }
  }, fontScale);
}
