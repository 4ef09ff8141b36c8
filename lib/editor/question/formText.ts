import { i18n } from '@/lib/i18n';

const translate = i18n.getFixedT(null, ['editor', 'common', 'bank']);
const textsByArguments = new Map<string, unknown>();

/** Translates with a cache: every keystroke lays the form out again, and lookups dominate that. */
export const t = ((...parameters: Parameters<typeof translate>) => {
  const cacheKey = i18n.language + JSON.stringify(parameters);
  if (!textsByArguments.has(cacheKey)) textsByArguments.set(cacheKey, translate(...parameters));
  return textsByArguments.get(cacheKey);
}) as typeof translate;
