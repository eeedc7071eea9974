import Banknote from 'lucide-react-native/icons/banknote';
import Link from 'lucide-react-native/icons/link';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { listOfferedActions } from '../../lib/payments/bookingMoney';
import { styles } from '../../styles/components/guideBooking/GuideActions.styles';
import Button from '../ui/controls/Button';

const ROW_ACTIONS = ['reschedule', 'refund', 'cancel'];

/** The buttons for the changes that `booking` allows. `onSelect` receives the action's name. */
export default function GuideActions({ booking, onSelect }) {
  const { t } = useTranslation('booking');
  const offeredActions = listOfferedActions(booking);
  const rowActions = ROW_ACTIONS.filter((action) => offeredActions.includes(action));

  return (
    <>
      {offeredActions.includes('record_payment') ? (
        <Button
          requiresNetwork
          variant="accent"
          icon={Banknote}
          label={t('guide.actions.record_payment')}
          onPress={() => onSelect('record_payment')}
        />
      ) : null}
      {offeredActions.includes('request_payment') ? (
        <Button
          requiresNetwork
          icon={Link}
          label={t('payments:actions.request_payment')}
          onPress={() => onSelect('request_payment')}
        />
      ) : null}
      {rowActions.length > 0 ? (
        <View style={styles.row}>
          {rowActions.map((action) => (
            <Button
              key={action}
              isSmall
              requiresNetwork
              variant={action === 'cancel' ? 'destructive' : 'outline'}
              label={t(`guide.actions.${action}`)}
              onPress={() => onSelect(action)}
              style={styles.button}
            />
          ))}
        </View>
      ) : null}
    </>
  );
}
