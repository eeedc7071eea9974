import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { listCategoryOptions } from '../../../lib/catalog/categories';
import { MAX_CAPACITY, MAX_DESCRIPTION_LENGTH, MAX_TITLE_LENGTH } from '../../../lib/limits';
import { styles } from '../../../styles/components/packageEditor/fields/FieldRow.styles';
import FormField from '../../forms/FormField';
import MoneyField from '../../forms/MoneyField';
import SelectField from '../../forms/SelectField';
import SegmentedControl from '../../ui/controls/SegmentedControl';
import DurationField from './DurationField';

// The fields that every package needs. A new package's first page has them, and so do the sections.

const BOOKING_MODES = ['instant', 'request'];
const PRICING_UNITS = ['person', 'group'];

export function TitleFields({ control }) {
  const { t } = useTranslation('catalog');

  return (
    <>
      <FormField
        control={control}
        name="title"
        label={t('editor.title')}
        placeholder={t('editor.titlePlaceholder')}
        maxLength={MAX_TITLE_LENGTH}
        returnKeyType="done"
      />
      <FormField
        control={control}
        name="category"
        component={SelectField}
        options={listCategoryOptions()}
        label={t('editor.category')}
      />
    </>
  );
}

export function BasePriceFields({ control, currencyCodes }) {
  const { t } = useTranslation('catalog');
  const [currency, pricingUnit] = useWatch({ control, name: ['currency', 'pricing_unit'] });

  return (
    <View style={styles.row}>
      <FormField
        control={control}
        name="price"
        component={MoneyField}
        currency={currency}
        label={t('editor.priceLabel')}
        aria-label={t(`editor.price.${pricingUnit}`)}
        style={styles.wideField}
      />
      <FormField
        control={control}
        name="pricing_unit"
        component={SelectField}
        options={PRICING_UNITS.map((value) => ({
          value,
          label: t(`editor.pricingUnits.${value}`),
          description: t(`editor.pricingUnitHints.${value}`),
        }))}
        label={t('editor.pricingUnit')}
        style={styles.narrowField}
      />
      <FormField
        control={control}
        name="currency"
        component={SelectField}
        options={currencyCodes.map((code) => ({
          value: code,
          label: code,
          description: t(`currencies.${code}`, { defaultValue: '' }),
        }))}
        label={t('editor.currency')}
        style={styles.narrowField}
      />
    </View>
  );
}

export function SizeFields({ control }) {
  const { t } = useTranslation('catalog');

  return (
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
        label={t('editor.capacity')}
        inputMode="numeric"
        maxLength={String(MAX_CAPACITY).length}
        selectTextOnFocus
        style={styles.narrowField}
      />
    </View>
  );
}

export function BookingModeField({ control }) {
  const { t } = useTranslation('catalog');
  const bookingMode = useWatch({ control, name: 'booking_mode' });

  return (
    <FormField
      control={control}
      name="booking_mode"
      component={SegmentedControl}
      options={BOOKING_MODES.map((value) => ({ value, label: t(`editor.bookingModes.${value}`) }))}
      label={t('editor.bookingMode')}
      hint={t(`editor.bookingModeHints.${bookingMode}`)}
    />
  );
}

export function DescriptionFields({ control }) {
  const { t } = useTranslation('catalog');

  return (
    <>
      <FormField
        control={control}
        name="description"
        label={t('editor.description')}
        placeholder={t('editor.descriptionPlaceholder')}
        multiline
        maxLength={MAX_DESCRIPTION_LENGTH}
      />
      <FormField
        control={control}
        name="keywords"
        label={t('editor.keywords')}
        placeholder={t('editor.keywordsPlaceholder')}
        hint={t('editor.keywordsHint')}
        autoCapitalize="none"
        returnKeyType="done"
      />
    </>
  );
}
