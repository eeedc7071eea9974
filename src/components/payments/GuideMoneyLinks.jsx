import Eraser from 'lucide-react-native/icons/eraser';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';

import { listOfferedActions } from '../../lib/payments/bookingMoney';
import ListCard from '../ui/lists/ListCard';

const ICONS_BY_ACTION = {
  record_tip: HandCoins,
  refund_tip: Undo2,
  write_off: Eraser,
  undo_write_off: RotateCcw,
};

/** The guide's less frequent actions on the money of `booking`. `onSelect` receives the name. */
export default function GuideMoneyLinks({ booking, onSelect }) {
  const { t } = useTranslation('payments');
  const rows = Object.entries(ICONS_BY_ACTION)
    .filter(([action]) => listOfferedActions(booking).includes(action))
    .map(([action, icon]) => ({
      icon,
      title: t(`actions.${action}`),
      requiresNetwork: true,
      onPress: () => onSelect(action),
    }));

  return rows.length > 0 ? <ListCard rows={rows} /> : null;
}
