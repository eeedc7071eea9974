import { useTranslation } from 'react-i18next';

import { getCheckoutValues } from '../../lib/bookings/checkoutText';
import Banner from '../ui/Banner';
import Button from '../ui/controls/Button';
import BottomBar from '../ui/layout/BottomBar';
import ErrorBanner from '../ui/states/ErrorBanner';

/**
 * The main action on `handover`, below the `error` of the client's last payment. `onSelect`
 * receives 'pay', 'accept', 'connect_payouts' or 'view_booking'.
 */
export default function HandoverBar({ handover, error, isPaying, onSelect }) {
  const { t } = useTranslation('handover');
  const isAllowed = (action) => handover.allowed_actions.includes(action);

  if (isAllowed('pay')) {
    return (
      <BottomBar>
        <ErrorBanner error={error} />
        <Button
          requiresNetwork
          variant="accent"
          label={t('pay.submit', getCheckoutValues(handover.quote))}
          isLoading={isPaying}
          onPress={() => onSelect('pay')}
        />
      </BottomBar>
    );
  }
  if (isAllowed('accept')) {
    return (
      <BottomBar>
        {handover.has_payouts ? null : (
          <Banner
            tone="warning"
            message={t('errors:errors.handover_needs_payouts')}
            actionLabel={t('actions.connectPayouts')}
            onAction={() => onSelect('connect_payouts')}
          />
        )}
        <Button
          requiresNetwork
          variant="approve"
          label={t('actions.accept')}
          disabled={!handover.has_payouts}
          onPress={() => onSelect('accept')}
        />
      </BottomBar>
    );
  }
  if (!handover.new_booking_id && !handover.booking_id) return null;
  return (
    <BottomBar>
      <Button label={t('actions.viewBooking')} onPress={() => onSelect('view_booking')} />
    </BottomBar>
  );
}
