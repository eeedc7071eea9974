import { Text as NativeText } from 'react-native';

import { colors, fontScaleLimits, typography } from '../../styles/theme';

const TONE_COLORS = {
  default: colors.text,
  body: colors.textBody,
  secondary: colors.textSecondary,
  placeholder: colors.placeholder,
  accent: colors.accentText,
  success: colors.success,
  warning: colors.warning,
  danger: colors.danger,
  onHeader: colors.onHeader,
  onHeaderSecondary: colors.onHeaderSecondary,
};
// Like the system's own titles, large type grows less than body text does.
const MAX_SCALED_FONT_SIZE = 40;

const DEFAULT_TONES = {
  body: 'body',
  label: 'secondary',
  secondary: 'secondary',
  caption: 'secondary',
};

/**
 * Text in the theme's type scale. Other props go to React Native's Text.
 * @param {object} props
 * @param {string} [props.variant] A key of `typography`; 'body' by default.
 * @param {string} [props.tone] A key of TONE_COLORS; each variant has a default.
 * @param {'left'|'center'|'right'} [props.align]
 */
export default function Text({ variant = 'body', tone, align, style, ...textProps }) {
  const color = TONE_COLORS[tone ?? DEFAULT_TONES[variant] ?? 'default'];
  return (
    <NativeText
      // React Native translates `aria-live` only on a View.
      accessibilityLiveRegion={textProps['aria-live']}
      maxFontSizeMultiplier={Math.min(
        fontScaleLimits.default,
        MAX_SCALED_FONT_SIZE / typography[variant].fontSize,
      )}
      style={[typography[variant], { color, textAlign: align }, style]}
      {...textProps}
    />
  );
}
