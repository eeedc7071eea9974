import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useServices } from '../../hooks/device/services';
import { formatMoneyInput, parseMoney } from '../../lib/format/money';
import { styles } from '../../styles/components/payments/AmountField.styles';
import FormField from '../forms/FormField';
import MoneyField from '../forms/MoneyField';
import Chip from '../ui/controls/Chip';

/**
 * The large `amount` field of a react-hook-form `form`, with a chip for each preset.
 * @param {object} props
 * @param {string} props.label
 * @param {string} props.currency
 * @param {number} [props.minCents]
 * @param {number} props.maxCents
 * @param {number} [props.exampleCents] Shown in the error for text that is not an amount.
 * @param {string} props.maxMessage The error for an amount above `maxCents`.
 * @param {{ label: string, amountCents: number }[]} props.presets Those out of range are omitted,
 *   and the last of those with the same amount is kept.
 */
export default function AmountField({
  form,
  label,
  currency,
  minCents = 1,
  maxCents,
  exampleCents = maxCents,
  maxMessage,
  presets,
}) {
  const { t } = useTranslation('payments');
  const { haptics } = useServices();
  const enteredCents = parseMoney(useWatch({ control: form.control, name: 'amount' }), currency);
  const visiblePresets = presets.filter(
    ({ amountCents }, index) =>
      amountCents >= minCents &&
      amountCents <= maxCents &&
      !presets.slice(index + 1).some((preset) => preset.amountCents === amountCents),
  );

  function validateAmount(text) {
    const amountCents = parseMoney(text, currency);
    if (amountCents === null || amountCents < minCents) {
      return t('fields.invalidAmount', { example: formatMoneyInput(exampleCents, currency) });
    }
    return amountCents <= maxCents || maxMessage;
  }

  function selectPreset(amountCents) {
    haptics.selectionChanged();
    form.setValue('amount', formatMoneyInput(amountCents, currency), { shouldValidate: true });
  }

  return (
    <View style={styles.field}>
      <FormField
        control={form.control}
        name="amount"
        rules={{ validate: validateAmount }}
        component={MoneyField}
        label={label}
        currency={currency}
        isLarge
        isLabelHidden
      />
      {visiblePresets.length > 0 ? (
        <View role="radiogroup" aria-label={t('presets.label')} style={styles.presets}>
          {visiblePresets.map((preset) => (
            <Chip
              key={preset.label}
              label={preset.label}
              isSelected={preset.amountCents === enteredCents}
              onPress={() => selectPreset(preset.amountCents)}
            />
          ))}
        </View>
      ) : null}
    </View>
  );
}
