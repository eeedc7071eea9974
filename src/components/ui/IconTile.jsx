import { View } from 'react-native';

import { styles } from '../../styles/components/ui/IconTile.styles';
import { colors } from '../../styles/theme';

const TONES = {
  success: { color: colors.success, backgroundColor: colors.successSurface },
  danger: { color: colors.danger, backgroundColor: colors.dangerSurface },
  warning: { color: colors.warning, backgroundColor: colors.warningSurface },
  neutral: { color: colors.textSecondary, backgroundColor: colors.subtle },
};

/** An icon on a tinted square. Props: `icon`, `tone` (a key of TONES). */
export default function IconTile({ icon: Icon, tone = 'success' }) {
  const { color, backgroundColor } = TONES[tone];
  return (
    <View style={[styles.tile, { backgroundColor }]}>
      <Icon size={19} color={color} />
    </View>
  );
}
