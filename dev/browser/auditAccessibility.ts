import type { Page } from '@playwright/test';
import axe from 'axe-core';

import { sizes } from '@/constants/tokens';

const REPORTED_IMPACTS = ['serious', 'critical'];
const CONTROL_SELECTOR =
  'button, input, [role=button], [role=radio], [role=checkbox], [role=switch], [role=tab]';

async function findAxeViolations(page: Page): Promise<string[]> {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate<axe.AxeResults>(
    `axe.run({ exclude: ['.print-page'] }, { resultTypes: ['violations'] })`,
  );
  return violations
    .filter(({ impact }) => impact && REPORTED_IMPACTS.includes(impact))
    .map(
      ({ id, nodes }) =>
        `${id} (${nodes.length}): ${nodes[0]?.html.replace(/ (class|style)="[^"]*"/g, '')}`,
    );
}

function findSmallTargets(page: Page): Promise<string[]> {
  return page.locator(CONTROL_SELECTOR).evaluateAll(
    (controls: HTMLElement[], minimumSize) =>
      controls
        .filter((control) => control.checkVisibility() && !control.closest('[aria-hidden=true]'))
        // WCAG exempts targets that sit in a line of text, such as equations.
        .filter((control) => !control.closest('[contenteditable=true]'))
        .filter((control) => Math.min(control.offsetWidth, control.offsetHeight) < minimumSize)
        .map(
          (control) =>
            `target-size: "${control.ariaLabel ?? control.innerText}" is ${control.offsetWidth}×${control.offsetHeight}`,
        ),
    sizes.touchTarget,
  );
}

/** Lists the serious and critical axe-core violations and the controls under 44 pt on screen. */
export async function auditAccessibility(page: Page): Promise<string[]> {
  return [...(await findAxeViolations(page)), ...(await findSmallTargets(page))];
}
