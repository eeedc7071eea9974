import Banknote from 'lucide-react-native/icons/banknote';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import Info from 'lucide-react-native/icons/info';
import Landmark from 'lucide-react-native/icons/landmark';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { styles } from '../../styles/components/payouts/PayoutStatus.styles';
import { badgeColors } from '../../styles/theme';
import ListCard from '../ui/lists/ListCard';
import Text from '../ui/Text';

const APPEARANCES = {
  not_started: { Icon: Landmark, tone: 'success' },
  incomplete: { Icon: Clock, tone: 'warning' },
  connected: { Icon: CircleCheck, tone: 'success' },
  unavailable: { Icon: Info, tone: 'neutral' },
};

const FACTS = [
  { name: 'fee', icon: HandCoins },
  { name: 'privacy', icon: Lock },
  { name: 'outside', icon: Banknote },
];

/** Explains the profile's `payout_status`. Props: `status`. */
export default function PayoutStatus({ status }) {
  const { t } = useTranslation('catalog');
  const { Icon, tone } = APPEARANCES[status];
  const { text: color, background: backgroundColor } = badgeColors[tone];
  const factRows = FACTS.map(({ name, icon }) => ({
    icon,
    title: t(`payouts.facts.${name}.title`),
    subtitle: t(`payouts.facts.${name}.hint`),
  }));

  return (
    <>
      <View aria-live="polite" style={styles.summary}>
        <View style={[styles.circle, { backgroundColor }]}>
          <Icon size={40} color={color} />
        </View>
        <Text role="heading" aria-level={2} variant="title" align="center">
          {t(`payouts.${status}.title`)}
        </Text>
        <Text align="center">{t(`payouts.${status}.message`)}</Text>
      </View>
      {status === 'unavailable' ? null : <ListCard rows={factRows} />}
    </>
  );
}
