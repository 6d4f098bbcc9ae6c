import type { Theme } from '@react-navigation/native';

import { COLORS, FONTS } from '../constants/theme';

export const NAVIGATION_THEME: Theme = {
  dark: false,
  colors: {
    primary: COLORS.brand,
    background: COLORS.background,
    card: COLORS.surface,
    text: COLORS.text,
    border: COLORS.divider,
    notification: COLORS.danger,
  },
  fonts: {
    regular: { fontFamily: FONTS.regular, fontWeight: 'normal' },
    medium: { fontFamily: FONTS.medium, fontWeight: 'normal' },
    bold: { fontFamily: FONTS.bold, fontWeight: 'normal' },
    heavy: { fontFamily: FONTS.bold, fontWeight: 'normal' },
  },
};
