import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { listCategoryOptions } from '../../lib/catalog/categories';
import { MAX_AMOUNT_CENTS, MAX_CAPACITY } from '../../lib/limits';
import { formatMoneyInput, parseMoney } from '../../lib/format/money';
import { styles } from '../../styles/components/packageEditor/PackageBasicFields.styles';
import FormField from '../forms/FormField';
import MoneyField from '../forms/MoneyField';
import SegmentedControl from '../ui/SegmentedControl';
import SelectField from '../forms/SelectField';
import DurationField from './DurationField';

const EXAMPLE_PRICE_CENTS = 8500;
const BOOKING_MODES = ['instant', 'request'];

/** The fields that every package needs. Props: `control`, `currencyCodes`. */
export default function PackageBasicFields({ control, currencyCodes }) {
  const { t } = useTranslation('catalog');
  const [currency, pricingUnit, bookingMode] = useWatch({
    control,
    name: ['currency', 'pricing_unit', 'booking_mode'],
  });
  const currencyOptions = currencyCodes.map((code) => ({
    value: code,
    label: code,
    description: t(`currencies.${code}`, { defaultValue: '' }),
  }));

  function validatePrice(text, values) {
    const priceCents = parseMoney(text, values.currency);
    if (priceCents !== null) return priceCents <= MAX_AMOUNT_CENTS || t('editor.priceTooLarge');
    const example = formatMoneyInput(EXAMPLE_PRICE_CENTS, values.currency);
    return t('fields.invalidAmount', { example });
  }

  function validateCapacity(text) {
    const capacity = Number(text);
    const isValid = Number.isInteger(capacity) && capacity >= 1 && capacity <= MAX_CAPACITY;
    return isValid || t('editor.capacityInvalid', { limit: MAX_CAPACITY });
  }

  return (
    <>
      <FormField
        control={control}
        name="title"
        rules={{ validate: (title) => title.trim() !== '' || t('editor.titleRequired') }}
        label={t('editor.title')}
        placeholder={t('editor.titlePlaceholder')}
        maxLength={100}
        returnKeyType="done"
      />
      <FormField
        control={control}
        name="category"
        rules={{ required: t('editor.categoryRequired') }}
        component={SelectField}
        options={listCategoryOptions()}
        label={t('editor.category')}
      />
      <View style={styles.row}>
        <FormField
          control={control}
          name="price"
          rules={{ validate: validatePrice }}
          component={MoneyField}
          currency={currency}
          label={t(`editor.price.${pricingUnit}`)}
          style={styles.wideField}
        />
        <FormField
          control={control}
          name="currency"
          component={SelectField}
          options={currencyOptions}
          label={t('editor.currency')}
          style={styles.narrowField}
        />
      </View>
      <View style={styles.row}>
        <FormField
          control={control}
          name="duration_min"
          component={DurationField}
          label={t('editor.duration')}
          style={styles.wideField}
        />
        <FormField
          control={control}
          name="capacity"
          rules={{ validate: validateCapacity }}
          label={t('editor.capacity')}
          inputMode="numeric"
          maxLength={3}
          selectTextOnFocus
          style={styles.narrowField}
        />
      </View>
      <FormField
        control={control}
        name="booking_mode"
        component={SegmentedControl}
        options={BOOKING_MODES.map((value) => ({
          value,
          label: t(`editor.bookingModes.${value}`),
        }))}
        label={t('editor.bookingMode')}
        hint={t(`editor.bookingModeHints.${bookingMode}`)}
      />
    </>
  );
}
