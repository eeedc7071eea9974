import { useTranslation } from 'react-i18next';

import { MAX_AMOUNT_CENTS, MAX_NAME_LENGTH } from '../../lib/limits';
import { formatMoney, formatMoneyInput, parseMoney } from '../../lib/format/money';
import { styles } from '../../styles/components/outsideBooking/PartyFields.styles';
import Card from '../ui/Card';
import FormField from '../forms/FormField';
import MoneyField from '../forms/MoneyField';
import Stepper from '../forms/Stepper';
import SummaryRow from '../ui/SummaryRow';
import SwitchRow from '../forms/SwitchRow';

/** The name, the party size and the money. `booking` is the edited booking, if any. */
export default function PartyFields({ bookingForm, booking, hasClientAccount }) {
  const { t } = useTranslation('sales');
  const { form, tripPackage, slot, terms, suggestedCents, amountText } = bookingForm;
  const { control } = form;
  const { currency } = terms;
  const suggestedText = formatMoneyInput(suggestedCents, currency);
  const maxPartySize = slot?.seats_available ?? tripPackage.capacity;

  function validateAmount(text) {
    const amountCents = parseMoney(text ?? suggestedText, currency);
    if (amountCents === null) return t('fields.invalidAmount', { example: suggestedText });
    const limit = formatMoney(MAX_AMOUNT_CENTS, currency, { compact: true });
    return amountCents <= MAX_AMOUNT_CENTS || t('form.amountTooLarge', { limit });
  }

  return (
    <Card style={styles.card}>
      <FormField
        control={control}
        name="client_name"
        rules={{ validate: (name) => name.trim() !== '' || t('form.nameRequired') }}
        label={t('form.name')}
        hint={hasClientAccount ? t('messages:booking.accountHint') : undefined}
        disabled={hasClientAccount}
        maxLength={MAX_NAME_LENGTH}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
      />
      <FormField
        control={control}
        name="party_size"
        component={Stepper}
        label={t('form.partySize')}
        hint={t('form.partySizeHint', { count: maxPartySize })}
        max={maxPartySize}
      />
      <FormField
        control={control}
        name="amount"
        rules={{ validate: validateAmount }}
        component={MoneyField}
        label={t('form.amount')}
        hint={t(`form.amountHint.${terms.pricing_unit}`, {
          price: formatMoney(terms.price_cents, currency, { compact: true }),
        })}
        currency={currency}
        value={amountText ?? suggestedText}
      />
      {booking ? (
        <SummaryRow
          isStrong
          label={t('form.paidSoFar')}
          value={formatMoney(booking.refundable_cents, booking.currency)}
        />
      ) : (
        <FormField
          control={control}
          name="paid"
          component={SwitchRow}
          label={t('form.paid')}
          hint={t('form.paidHint')}
          style={styles.switchRow}
        />
      )}
    </Card>
  );
}
