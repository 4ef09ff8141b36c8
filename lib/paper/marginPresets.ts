import { createUniformMargins, DEFAULT_PAGE_SETUP } from '@/lib/page/pageSetup';

export const MARGIN_PRESET_NAMES = ['narrow', 'normal', 'wide'] as const;

export const MARGIN_PRESETS = {
  // The bottom margin holds the footer, which must stay inside a printer's printable area.
  narrow: { ...createUniformMargins(36), bottom: DEFAULT_PAGE_SETUP.marginsPt.bottom },
  normal: DEFAULT_PAGE_SETUP.marginsPt,
  wide: createUniformMargins(72),
};
