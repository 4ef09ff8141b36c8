import { createOmrTemplate, type OmrTemplate } from '@/lib/omr/omrTemplate';

import { generateTestId, TEST_TIME } from './factories';

export function createTemplate(fields: Partial<OmrTemplate> = {}) {
  return createOmrTemplate(generateTestId, TEST_TIME, fields);
}

/** Counts the uses of the bubble group `groupId` in a sheet's markup, and the bubbles in it. */
export function countBubbleGroups(markup: string, groupId: string) {
  const definition = new RegExp(`<g id="${groupId}">(.*?)</g>`).exec(markup)?.[1] ?? '';
  return {
    groupCount: markup.split(`href="#${groupId}"`).length - 1,
    bubblesPerGroup: definition.split('<circle').length - 1,
  };
}
