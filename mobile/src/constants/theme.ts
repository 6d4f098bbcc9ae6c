import { PALETTE } from '@levelmark/core';
import type { TextStyle } from 'react-native';

export const COLORS = {
  ...PALETTE,
  segmentTrack: '#E3E8EF',
  backdrop: 'rgba(20, 32, 46, 0.45)',
  lightBackdrop: 'rgba(20, 32, 46, 0.1)',
  photoOverlay: 'rgba(20, 32, 46, 0.8)',
} as const;

export const TONE_COLORS = {
  brand: { text: COLORS.brand, fill: COLORS.brandTint },
  neutral: { text: COLORS.secondaryText, fill: COLORS.background },
  success: { text: COLORS.success, fill: COLORS.successFill },
  warning: { text: COLORS.warning, fill: COLORS.warningFill },
  danger: { text: COLORS.danger, fill: COLORS.dangerFill },
} as const;
export type Tone = keyof typeof TONE_COLORS;

/** The drought colours are those of the U.S. Drought Monitor's maps. */
export const SITE_COLORS = {
  rain: '#4393C3',
  evaporation: '#E08A3C',
  shrinkSwell: { low: '#EBDDC3', moderate: '#CFA66B', high: '#9A6330' },
  drought: {
    none: PALETTE.divider,
    D0: '#FFFF00',
    D1: '#FCD37F',
    D2: '#FFAA00',
    D3: '#E60000',
    D4: '#730000',
  },
} as const;

// Android does not select a weight within a loaded family, so each weight is a family of its own.
export const FONTS = {
  regular: 'Roboto_400Regular',
  medium: 'Roboto_500Medium',
  bold: 'Roboto_700Bold',
} as const;

export const TEXT_STYLES = {
  heading: { fontFamily: FONTS.bold, fontSize: 28, color: COLORS.text },
  title: { fontFamily: FONTS.medium, fontSize: 17, color: COLORS.text },
  body: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 22, color: COLORS.text },
  bodyStrong: { fontFamily: FONTS.medium, fontSize: 16, lineHeight: 22, color: COLORS.text },
  label: { fontFamily: FONTS.medium, fontSize: 14, lineHeight: 20, color: COLORS.text },
  secondary: {
    fontFamily: FONTS.regular,
    fontSize: 14,
    lineHeight: 20,
    color: COLORS.secondaryText,
  },
  caption: { fontFamily: FONTS.regular, fontSize: 12, lineHeight: 16, color: COLORS.secondaryText },
  figure: { fontFamily: FONTS.medium, fontSize: 20, lineHeight: 26, color: COLORS.text },
  keypadValue: { fontFamily: FONTS.medium, fontSize: 34, lineHeight: 40, color: COLORS.text },
} as const satisfies Record<string, TextStyle>;

export const RADII = { chip: 6, tile: 8, card: 12, sheet: 24, pill: 999 } as const;

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const SIZES = {
  touchTarget: 44,
  button: 52,
  keypadKey: 56,
  wideLayoutMinWidth: 768,
  threeColumnMinWidth: 1080,
  tallWindowMinHeight: 700,
  sidePanelWidth: 360,
  contentMaxWidth: 640,
} as const;

export const SHADOWS = {
  floating: '0 2px 10px rgba(20, 32, 46, 0.16)',
  segment: '0 1px 3px rgba(20, 32, 46, 0.12)',
  panel: '0 -2px 12px rgba(20, 32, 46, 0.08)',
} as const;

export const OPACITIES = { pressed: 0.6, disabled: 0.4 } as const;

/** Caps the system's text size in controls whose size is fixed, such as keys and tabs. */
export const MAX_CONTROL_FONT_SCALE = 1.3;
/** Caps it in buttons and figures, which grow with their text but share a row. */
export const MAX_INLINE_FONT_SCALE = 1.5;
