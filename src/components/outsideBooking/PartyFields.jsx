import { useTranslation } from 'react-i18next';

import { MAX_AMOUNT_CENTS, MAX_NAME_LENGTH } from '../../lib/limits';
import { formatMoney, formatMoneyInput, parseMoney } from '../../lib/format/money';
import { styles } from '../../styles/components/outsideBooking/PartyFields.styles';
import Card from '../ui/Card';
import FormField from '../forms/FormField';
import MoneyField from '../forms/MoneyField';
import ClientSuggestions from '../clients/ClientSuggestions';
import FirstPaymentFields from '../payments/FirstPaymentFields';
import SelectionField from '../prices/SelectionField';
import QueryState from '../ui/states/QueryState';
import Skeleton from '../ui/states/Skeleton';
import SummaryRow from '../ui/SummaryRow';

const PRICE_FIELDS_HEIGHT = 150;

function PriceFields({ bookingForm, price }) {
  const { t } = useTranslation('sales');
  const { form, tripPackage, slot, amountText } = bookingForm;
  const { control } = form;
  const { currency } = price;
  const suggestedText = formatMoneyInput(price.amount_cents, currency);
  const maxPartySize = slot?.seats_available ?? tripPackage.capacity;

  function validateAmount(text) {
    const amountCents = parseMoney(text ?? suggestedText, currency);
    if (amountCents === null) return t('fields.invalidAmount', { example: suggestedText });
    const limit = formatMoney(MAX_AMOUNT_CENTS, currency, { compact: true });
    return amountCents <= MAX_AMOUNT_CENTS || t('form.amountTooLarge', { limit });
  }

  const formatPrice = (cents) => formatMoney(cents, currency, { compact: true });
  const amountHint =
    price.price_options.length > 0 || price.included_guest_count !== null
      ? t('booking:prices.partyHint', { price: formatPrice(price.amount_cents) })
      : t(`form.amountHint.${price.pricing_unit}`, { price: formatPrice(price.unit_price_cents) });

  return (
    <>
      <FormField
        control={control}
        name="selection"
        component={SelectionField}
        priceList={price}
        maxPartySize={maxPartySize}
        seatHint={t('form.partySizeHint', { count: maxPartySize })}
      />
      <FormField
        control={control}
        name="amount"
        rules={{ validate: validateAmount }}
        component={MoneyField}
        label={t('form.amount')}
        hint={amountHint}
        currency={currency}
        value={amountText ?? suggestedText}
      />
    </>
  );
}

/** The name, the party size and the money. `booking` is the edited booking, if any. */
export default function PartyFields({ bookingForm, booking, hasClientAccount }) {
  const { t } = useTranslation('sales');
  const { form, priceQuery } = bookingForm;
  const { control } = form;

  /** Another name is another person, who must not get the chosen client's emails. */
  function clearChosenClient() {
    if (!form.getValues('client_record_id')) return;
    form.setValue('client_record_id', null);
    form.setValue('client_phone', '');
    form.setValue('client_email', '');
  }

  return (
    <Card style={styles.card}>
      <FormField
        control={control}
        name="client_name"
        rules={{
          validate: (name) => name.trim() !== '' || t('form.nameRequired'),
          onChange: clearChosenClient,
        }}
        label={t('form.name')}
        hint={hasClientAccount ? t('messages:booking.accountHint') : undefined}
        disabled={hasClientAccount}
        maxLength={MAX_NAME_LENGTH}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
      />
      {booking || hasClientAccount ? null : <ClientSuggestions form={form} />}
      <QueryState isInline query={priceQuery} skeleton={<Skeleton height={PRICE_FIELDS_HEIGHT} />}>
        {(price) => <PriceFields bookingForm={bookingForm} price={price} />}
      </QueryState>
      {booking ? (
        <SummaryRow
          isStrong
          label={t('form.paidSoFar')}
          value={formatMoney(booking.refundable_cents, booking.currency)}
        />
      ) : (
        <FirstPaymentFields bookingForm={bookingForm} />
      )}
    </Card>
  );
}
