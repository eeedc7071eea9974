import { styles } from '../../../styles/components/ui/controls/FloatingButton.styles';
import { fontScaleLimits } from '../../../styles/theme';
import Button from './Button';

/**
 * The orange pill at the bottom right of a tab screen. It takes Button's props.
 * The list below it needs `layout.floatingButtonClearance` as bottom padding.
 */
export default function FloatingButton({ style, ...buttonProps }) {
  return (
    <Button
      variant="accent"
      labelProps={{ maxFontSizeMultiplier: fontScaleLimits.compact }}
      style={[styles.button, style]}
      {...buttonProps}
    />
  );
}
