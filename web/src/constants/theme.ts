import { PALETTE } from '@levelmark/core';
import {
  Badge,
  Button,
  Card,
  colorsTuple,
  createTheme,
  type CSSVariablesResolver,
  InputWrapper,
  Menu,
  Modal,
  Notification,
  SegmentedControl,
  Table,
  Tooltip,
} from '@mantine/core';
import { kebabCase, mapKeys, mapValues } from 'es-toolkit';

/** Each named colour with the fill on which it is readable as text. */
const TONES = {
  brand: { color: PALETTE.brand, fill: PALETTE.brandTint },
  neutral: { color: PALETTE.secondaryText, fill: PALETTE.background },
  success: { color: PALETTE.success, fill: PALETTE.successFill },
  warning: { color: PALETTE.warning, fill: PALETTE.warningFill },
  danger: { color: PALETTE.danger, fill: PALETTE.dangerFill },
};
export type Tone = keyof typeof TONES;

export const THEME = createTheme({
  fontFamily: 'Roboto, Helvetica, Arial, sans-serif',
  black: PALETTE.text,
  colors: mapValues(TONES, ({ color }) => colorsTuple(color)),
  primaryColor: 'brand',
  cursorType: 'pointer',
  respectReducedMotion: true,
  radius: { sm: '6px', md: '8px', lg: '12px', xl: '24px' },
  spacing: { xs: '8px', sm: '12px', md: '16px', lg: '20px', xl: '32px' },
  defaultRadius: 'md',
  headings: {
    fontWeight: '500',
    sizes: {
      h1: { fontSize: '1.5rem', lineHeight: '1.3' },
      h2: { fontSize: '1.0625rem', lineHeight: '1.4' },
      h3: { fontSize: '1rem', lineHeight: '1.4' },
    },
  },
  components: {
    Badge: Badge.extend({
      defaultProps: { variant: 'light', radius: 'sm', tt: 'none', fw: 500, fz: 'xs', h: 24 },
    }),
    Button: Button.extend({ defaultProps: { size: 'md', radius: 'lg', fw: 500, fz: 'sm' } }),
    Card: Card.extend({ defaultProps: { radius: 'lg', padding: 'lg' } }),
    InputWrapper: InputWrapper.extend({
      defaultProps: { inputWrapperOrder: ['label', 'input', 'error', 'description'] },
    }),
    Menu: Menu.extend({ defaultProps: { position: 'bottom-end', shadow: 'md', radius: 'lg' } }),
    Modal: Modal.extend({
      defaultProps: {
        centered: true,
        radius: 'xl',
        padding: 24,
        closeButtonProps: { 'aria-label': 'Close', size: 'lg' },
        overlayProps: { color: PALETTE.text, backgroundOpacity: 0.5 },
      },
    }),
    Notification: Notification.extend({ defaultProps: { withBorder: true } }),
    SegmentedControl: SegmentedControl.extend({ defaultProps: { withItemsBorders: false } }),
    Table: Table.extend({ defaultProps: { verticalSpacing: 'sm', horizontalSpacing: 'md' } }),
    Tooltip: Tooltip.extend({ defaultProps: { openDelay: 400, color: PALETTE.text } }),
  },
});

const TONE_VARIABLES = Object.entries(TONES).flatMap(([name, { color, fill }]) => [
  [`--mantine-color-${name}-light`, fill] as const,
  [`--mantine-color-${name}-light-hover`, `color-mix(in srgb, ${color} 6%, ${fill})`] as const,
  [`--mantine-color-${name}-light-color`, color] as const,
]);

/** Exposes the palette to style sheets, as in `--color-secondary-text`. */
export const resolveCssVariables: CSSVariablesResolver = () => ({
  variables: mapKeys(PALETTE, (_, name) => `--color-${kebabCase(name)}`),
  light: {
    ...Object.fromEntries(TONE_VARIABLES),
    '--mantine-color-brand-filled-hover': PALETTE.brandPressed,
    '--mantine-color-anchor': PALETTE.selection,
    '--mantine-color-dimmed': PALETTE.secondaryText,
    '--mantine-color-placeholder': PALETTE.secondaryText,
    '--mantine-color-error': PALETTE.danger,
    '--mantine-color-default-color': PALETTE.brand,
    '--mantine-color-default-border': PALETTE.outline,
    '--mantine-color-default-hover': PALETTE.brandTint,
  },
  dark: {},
});
