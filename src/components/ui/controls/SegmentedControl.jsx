import { View } from 'react-native';

import { styles } from '../../../styles/components/ui/controls/SegmentedControl.styles';
import { fontScaleLimits } from '../../../styles/theme';
import FieldFrame from '../../forms/FieldFrame';
import CountBadge from '../CountBadge';
import Text from '../Text';
import Touchable from './Touchable';

/**
 * @param {object} props
 * @param {{ value: any, label: string, count?: number, accessibleName?: string }[]} props.options
 *   `count` is drawn on the segment's corner.
 * @param {any} props.value
 * @param {(value: any) => void} props.onChange
 * @param {string} [props.label] Shown above the control.
 * @param {boolean} [props.isLabelHidden] `label` is only the accessible name, as it is on a header.
 * @param {boolean} [props.isOnHeader] The segments have the role 'tab' instead of 'radio'.
 */
export default function SegmentedControl({
  options,
  value,
  onChange,
  label,
  isOnHeader = false,
  isLabelHidden = isOnHeader,
  hint,
  error,
}) {
  const unselectedTone = isOnHeader ? 'onHeader' : 'secondary';

  return (
    <FieldFrame label={isLabelHidden ? undefined : label} hint={hint} error={error}>
      <View
        role={isOnHeader ? 'tablist' : 'radiogroup'}
        aria-label={label}
        style={[styles.track, isOnHeader && styles.headerTrack]}
      >
        {options.map((option) => {
          const isSelected = option.value === value;
          const roleProps = isOnHeader
            ? { role: 'tab', 'aria-selected': isSelected }
            : { role: 'radio', 'aria-checked': isSelected };
          return (
            <Touchable
              key={String(option.value)}
              {...roleProps}
              aria-label={option.accessibleName}
              onPress={() => onChange(option.value)}
              style={styles.target}
            >
              <View style={[styles.segment, isSelected && styles.selected]}>
                <Text
                  variant="control"
                  tone={isSelected ? 'default' : unselectedTone}
                  align="center"
                  maxFontSizeMultiplier={fontScaleLimits.compact}
                >
                  {option.label}
                </Text>
              </View>
              <CountBadge count={option.count} style={styles.count} />
            </Touchable>
          );
        })}
      </View>
    </FieldFrame>
  );
}
