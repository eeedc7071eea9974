import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';

import { colors } from '../../styles/theme';
import Divider from '../ui/Divider';
import ListRow from '../ui/lists/ListRow';
import Sheet from './Sheet';

/**
 * A list of choices (radio rows) when `value` is given, and a menu of actions (buttons) otherwise.
 * A press closes the sheet and calls `onSelect`. Other props go to Sheet.
 * @param {object} props
 * @param {{ value: any, label: string, description?: string, icon?: any, isDestructive?: boolean, disabled?: boolean }[]} props.options
 * @param {any} [props.value] The selected option's value, or null for no selection.
 * @param {(value: any) => void} props.onSelect
 */
export default function OptionSheet({ options, value, onSelect, onClose, ...sheetProps }) {
  const isChoice = value !== undefined;

  function selectOption(option) {
    onClose();
    onSelect(option.value);
  }

  return (
    <Sheet onClose={onClose} {...sheetProps}>
      <View role={isChoice ? 'radiogroup' : undefined}>
        {options.map((option, index) => {
          const isSelected = isChoice && option.value === value;
          return (
            <View key={String(option.value)}>
              {index > 0 ? <Divider /> : null}
              <ListRow
                role={isChoice ? 'radio' : 'button'}
                aria-checked={isChoice ? isSelected : undefined}
                title={option.label}
                subtitle={option.description}
                icon={option.icon}
                tone={option.isDestructive ? 'danger' : 'success'}
                disabled={option.disabled}
                hasChevron={false}
                trailing={isSelected ? <Check size={20} color={colors.success} /> : null}
                onPress={() => selectOption(option)}
              />
            </View>
          );
        })}
      </View>
    </Sheet>
  );
}
