import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';

import { useAmountForm } from '../../hooks/forms/useAmountForm';
import { useFormSubmit } from '../../hooks/forms/useFormSubmit';
import { getErrorMessage } from '../../lib/api/errors';
import { formatZonedTime, getWordingValues } from '../../lib/bookings/bookingText';
import FormScrollView from '../forms/FormScrollView';
import Banner from '../ui/Banner';
import Text from '../ui/Text';
import Button from '../ui/controls/Button';
import BottomBar from '../ui/layout/BottomBar';
import PackageRow from '../ui/lists/PackageRow';
import DueAmountField from './DueAmountField';
import TipAmountField from './TipAmountField';

function PaymentErrorBanner({ error }) {
  const { t } = useTranslation('payments');
  // The general wording of these codes is about a new booking.
  const message = t(`pay.errors.${error.code}`, { ...error.details, defaultValue: '' });

  return (
    <Banner
      tone={error.code === 'payment_incomplete' ? 'info' : 'error'}
      message={message || getErrorMessage(error)}
    />
  );
}

/**
 * The amount of a card payment on `booking`.
 * @param {object} props
 * @param {'trip' | 'tip'} props.purpose
 * @param {number} [props.initialCents]
 * @param {Error | null} props.error Why the last attempt failed.
 * @param {(amountCents: number) => Promise} props.onSubmit
 */
export default function BookingPaymentForm({ booking, purpose, initialCents, error, onSubmit }) {
  const { t } = useTranslation('payments');
  const { form, amountCents } = useAmountForm({ currency: booking.currency, initialCents });
  const submit = useFormSubmit(form, () => onSubmit(amountCents));
  const values = { ...getWordingValues(booking), dueCents: booking.due_cents };
  const context = amountCents === 0 ? 'empty' : undefined;

  return (
    <>
      <FormScrollView>
        <PackageRow
          title={booking.package_title}
          subtitle={formatZonedTime(booking)}
          photoUrl={booking.cover_url}
          category={booking.category}
        />
        <Text variant="heading">{t(`pay.${purpose}.heading`, values)}</Text>
        {purpose === 'tip' ? (
          <TipAmountField form={form} booking={booking} />
        ) : (
          <DueAmountField form={form} booking={booking} label={t('pay.trip.amount')} />
        )}
        <Text variant="secondary">{t(`pay.${purpose}.note`, values)}</Text>
      </FormScrollView>
      <BottomBar>
        {error ? <PaymentErrorBanner error={error} /> : null}
        <Button
          requiresNetwork
          variant="accent"
          icon={Lock}
          label={t(`pay.${purpose}.submit`, { ...values, amountCents, context })}
          isLoading={form.formState.isSubmitting}
          onPress={submit}
        />
      </BottomBar>
    </>
  );
}
