import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { MAX_PRICE_NAME_LENGTH } from '../../../lib/limits';
import FormField from '../../forms/FormField';
import FormSection from '../../forms/FormSection';
import MoneyField from '../../forms/MoneyField';
import Stepper from '../../forms/Stepper';
import SwitchRow from '../../forms/SwitchRow';
import Card from '../../ui/Card';
import Text from '../../ui/Text';
import { BasePriceFields } from '../fields/BasicFields';
import PriceOptionList from '../fields/PriceOptionList';

const DEFAULT_INCLUDED_GUEST_COUNT = 2;

function GuestPriceFields({ control }) {
  const { t } = useTranslation('catalog');

  return (
    <>
      <FormField
        control={control}
        name="price_name"
        label={t('editor.prices.baseName')}
        placeholder={t('editor.prices.baseNamePlaceholder')}
        maxLength={MAX_PRICE_NAME_LENGTH}
      />
      <FormSection title={t('editor.prices.guest_prices.title')}>
        <Text variant="secondary">{t('editor.prices.guest_prices.hint')}</Text>
        <PriceOptionList control={control} name="guest_prices" />
      </FormSection>
    </>
  );
}

function ExtraGuestFields({ form }) {
  const { t } = useTranslation('catalog');
  const { control } = form;
  const [includedGuestCount, capacity, currency] = useWatch({
    control,
    name: ['included_guest_count', 'capacity', 'currency'],
  });
  const maxIncludedCount = capacity > 1 ? capacity - 1 : 1;

  function toggleExtraGuests(isOn) {
    const count = isOn ? Math.min(DEFAULT_INCLUDED_GUEST_COUNT, maxIncludedCount) : null;
    form.setValue('included_guest_count', count, { shouldDirty: true });
  }

  return (
    <>
      <Card variant="list">
        <SwitchRow
          label={t('editor.prices.extraGuests')}
          hint={t('editor.prices.extraGuestsHint', { capacity })}
          value={includedGuestCount !== null}
          onChange={toggleExtraGuests}
        />
      </Card>
      {includedGuestCount === null ? null : (
        <Card>
          <FormField
            control={control}
            name="included_guest_count"
            component={Stepper}
            label={t('editor.prices.includedGuests')}
            max={maxIncludedCount}
          />
          <FormField
            control={control}
            name="extra_guest_price"
            component={MoneyField}
            currency={currency}
            label={t('editor.prices.extraGuestPrice')}
          />
        </Card>
      )}
    </>
  );
}

export default function PriceFields({ form, currencyCodes }) {
  const { t } = useTranslation('catalog');
  const { control } = form;
  const isPerPerson = useWatch({ control, name: 'pricing_unit' }) === 'person';

  return (
    <>
      <BasePriceFields control={control} currencyCodes={currencyCodes} />
      {isPerPerson ? <GuestPriceFields control={control} /> : <ExtraGuestFields form={form} />}
      <FormSection title={t('editor.prices.extras.title')}>
        <Text variant="secondary">{t('editor.prices.extras.hint')}</Text>
        <PriceOptionList control={control} name="extras" />
      </FormSection>
    </>
  );
}
