import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../hooks/device/useIsOnline';
import { getWordingValues } from '../../lib/bookings/bookingText';
import { getBookingSelection } from '../../lib/bookings/selection';
import FormField from '../forms/FormField';
import FormScrollView from '../forms/FormScrollView';
import SelectionField from '../prices/SelectionField';
import Banner from '../ui/Banner';
import Card from '../ui/Card';
import Button from '../ui/controls/Button';
import BottomBar from '../ui/layout/BottomBar';
import BookingSummary from './BookingSummary';
import ChangeTotals from './ChangeTotals';
import ClientNoticeFields from './ClientNoticeFields';
import RefusalBanner from './RefusalBanner';

function getSubmitLabel(booking, preview, t) {
  if (!preview?.is_changed || preview.refund_cents === 0) return t('change.submit.save');
  const values = { refundCents: preview.refund_cents, currency: preview.currency };
  return t(`change.submit.${booking.role}`, values);
}

/**
 * @param {object} props
 * @param {object} props.booking
 * @param {object} props.prices The preview of no change, for the price list and the free seats.
 * @param {object} props.control Of the fields `selection` and `message`.
 * @param {object} props.previewQuery The preview of the form's selection.
 * @param {object} props.mutation From `useChangeBooking`.
 * @param {() => void} props.onSubmit
 * @param {() => void} props.onMessageGuide
 */
export default function ChangePartyForm({
  booking,
  prices,
  control,
  previewQuery,
  mutation,
  onSubmit,
  onMessageGuide,
}) {
  const { t } = useTranslation('booking');
  const isOnline = useIsOnline();
  const isGuide = booking.role === 'guide';
  const bookedSelection = getBookingSelection(booking);
  const preview = previewQuery.data;

  return (
    <>
      <FormScrollView>
        <BookingSummary booking={booking} />
        <Card>
          <FormField
            control={control}
            name="selection"
            rules={{ onChange: mutation.reset }}
            component={SelectionField}
            priceList={prices}
            maxPartySize={prices.max_party_size}
            limit={isGuide ? undefined : bookedSelection}
            seatHint={isGuide ? t('change.room', { count: prices.max_party_size }) : undefined}
            disabled={!isOnline || mutation.isPending}
          />
        </Card>
        {preview ? <ChangeTotals booking={booking} preview={preview} /> : null}
        {isGuide ? (
          <ClientNoticeFields control={control} booking={booking} subject="change" />
        ) : (
          <Banner
            message={t('change.askToAdd', getWordingValues(booking))}
            actionLabel={booking.can_message ? t('change.message') : undefined}
            onAction={onMessageGuide}
          />
        )}
      </FormScrollView>
      <BottomBar>
        <RefusalBanner error={mutation.error ?? previewQuery.error} />
        <Button
          requiresNetwork
          variant="accent"
          label={getSubmitLabel(booking, preview, t)}
          disabled={!preview?.is_changed}
          isLoading={mutation.isPending || previewQuery.isPlaceholderData}
          onPress={onSubmit}
        />
      </BottomBar>
    </>
  );
}
