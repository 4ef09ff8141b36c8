import type { Page } from '@playwright/test';

/** react-native-web gives each element a `css-` class, and each outermost text a `dir`. */
const UNSCALED_TEXT_SELECTOR = '[class^=css-][dir]:not([data-is-scaled])';

/**
 * Approximates the system's font size setting, which react-native-web ignores. It also scales text
 * that a phone would cap with `maxFontSizeMultiplier`, so it shows the worst case.
 */
export async function scaleFonts(page: Page, fontScale: number): Promise<void> {
  await page.locator(UNSCALED_TEXT_SELECTOR).evaluateAll((elements: HTMLElement[], scale) => {
    const measuredTexts = elements.map((element) => {
      const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
      return { element, fontFamily, fontSize, lineHeight };
    });
    for (const { element, fontFamily, fontSize, lineHeight } of measuredTexts) {
      if (/ionicons|material/i.test(fontFamily)) continue;
      element.dataset.isScaled = 'true';
      element.style.fontSize = `calc(${fontSize} * ${scale})`;
      element.style.lineHeight = `calc(${lineHeight} * ${scale})`;
    }
  }, fontScale);
}
