/** Design tokens. Screens and WebView styles take every colour, size and duration from here. */

export const palette = {
  background: '#F6F7FA',
  surface: '#FFFFFF',
  inset: '#EBEDF3',
  insetStrong: '#DADEE8',
  border: '#E1E4EB',
  control: '#8E92A4',
  text: '#1B1D2A',
  muted: '#63667A',
  onAccent: '#FFFFFF',
  toastAction: '#B5C8FF',
  backdrop: 'rgba(27, 29, 42, 0.45)',
} as const;

/** One accent and tint per tab and per status. Each accent has 4.5:1 contrast on its tint. */
export const tones = {
  papers: { accent: '#2B5BDB', tint: '#E9EFFD' },
  syllabus: { accent: '#0A766C', tint: '#E0F4F1' },
  planner: { accent: '#6F42DB', tint: '#F0EAFD' },
  documents: { accent: '#B8431A', tint: '#FDECE4' },
  tools: { accent: '#37358C', tint: '#EAE9F7' },
  success: { accent: '#17753F', tint: '#E3F5EA' },
  warning: { accent: '#8F5600', tint: '#FFF3D9' },
  danger: { accent: '#C22F2F', tint: '#FDE9E9' },
  neutral: { accent: palette.muted, tint: palette.inset },
} as const;

export type ToneName = keyof typeof tones;

export const textSizes = {
  caption: { fontSize: 13, lineHeight: 18 },
  body: { fontSize: 15, lineHeight: 21 },
  large: { fontSize: 17, lineHeight: 24 },
  title: { fontSize: 20, lineHeight: 26 },
  display: { fontSize: 28, lineHeight: 34 },
} as const;

export const fontWeights = { regular: '400', medium: '500' } as const;

/** The families that native views use for question text. The root layout loads them. */
export const serifFontFamilies = {
  regular: 'Tinos-Regular',
  bold: 'Tinos-Bold',
  italic: 'Tinos-Italic',
  boldItalic: 'Tinos-BoldItalic',
} as const;

export const space = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radii = { sm: 8, md: 12, lg: 16, xl: 24, full: 999 } as const;

export const sizes = {
  touchTarget: 44,
  field: 48,
  primaryButton: 52,
  topBar: 56,
  iconTile: 52,
  /** Tablets centre a screen's content at this width. */
  contentMaxWidth: 720,
  /** Bottom padding that lets a list scroll clear of a floating button. */
  floatingButtonClearance: 88,
} as const;

export const iconSizes = { sm: 16, md: 20, lg: 24, xl: 28 } as const;

export const elevations = {
  card: { boxShadow: '0 1px 2px rgba(27, 29, 42, 0.06)' },
  floating: { boxShadow: '0 6px 16px rgba(27, 29, 42, 0.22)' },
} as const;

export const durationsMs = { transition: 150 } as const;

export const pressedStyle = { opacity: 0.85, transform: [{ scale: 0.98 }] } as const;
