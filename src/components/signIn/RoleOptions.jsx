import Backpack from 'lucide-react-native/icons/backpack';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Compass from 'lucide-react-native/icons/compass';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { styles } from '../../styles/components/signIn/RoleOptions.styles';
import { colors, sizes } from '../../styles/theme';
import Card from '../ui/Card';
import FieldFrame from '../forms/FieldFrame';
import IconTile from '../ui/IconTile';
import Text from '../ui/Text';

const ROLES = [
  { role: 'client', icon: Compass, tone: 'success' },
  { role: 'guide', icon: Backpack, tone: 'warning' },
];

/** A radio group of the two roles, for FormField. */
export default function RoleOptions({ label, hint, error, value, onChange }) {
  const { t } = useTranslation('auth');

  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <View role="radiogroup" aria-label={label} style={styles.options}>
        {ROLES.map(({ role, icon, tone }) => {
          const isSelected = role === value;
          const Indicator = isSelected ? CircleCheck : Circle;
          return (
            <Card
              key={role}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onChange(role)}
              style={[styles.option, isSelected && styles.selected]}
            >
              <IconTile icon={icon} tone={tone} />
              <View style={styles.text}>
                <Text variant="subheading">{t(`role.${role}`)}</Text>
                <Text variant="secondary">{t(`role.${role}Hint`)}</Text>
              </View>
              <Indicator
                size={sizes.iconLarge}
                color={isSelected ? colors.primary : colors.placeholder}
              />
            </Card>
          );
        })}
      </View>
    </FieldFrame>
  );
}
