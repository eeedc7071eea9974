import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useFieldArray, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createOptionRow } from '../../../lib/catalog/packageForm';
import { MAX_PRICE_NAME_LENGTH, MAX_PRICE_OPTION_COUNT } from '../../../lib/limits';
import { styles } from '../../../styles/components/packageEditor/fields/PriceOptionList.styles';
import { colors } from '../../../styles/theme';
import FormField from '../../forms/FormField';
import MoneyField from '../../forms/MoneyField';
import Text from '../../ui/Text';
import Button from '../../ui/controls/Button';
import IconButton from '../../ui/controls/IconButton';

/** Edits the rows of the form field `name`, which is 'guest_prices' or 'extras'. */
export default function PriceOptionList({ control, name }) {
  const { t } = useTranslation('catalog');
  const { fields, append, remove } = useFieldArray({ control, name });
  const [currency, guestPrices, extras] = useWatch({
    control,
    name: ['currency', 'guest_prices', 'extras'],
  });
  const getText = (key, index) => t(`editor.prices.${name}.${key}`, { number: index + 1 });

  return (
    <>
      {fields.map((field, index) => (
        <View key={field.id} style={styles.row}>
          <FormField
            control={control}
            name={`${name}.${index}.name`}
            isLabelHidden
            label={getText('name', index)}
            placeholder={getText('placeholder', index)}
            maxLength={MAX_PRICE_NAME_LENGTH}
            style={styles.name}
          />
          <FormField
            control={control}
            name={`${name}.${index}.price`}
            component={MoneyField}
            currency={currency}
            isLabelHidden
            label={getText('price', index)}
            style={styles.price}
          />
          <IconButton
            variant="plain"
            icon={X}
            color={colors.placeholder}
            label={getText('remove', index)}
            onPress={() => remove(index)}
            style={styles.removeButton}
          />
        </View>
      ))}
      {guestPrices.length + extras.length < MAX_PRICE_OPTION_COUNT ? (
        <Button
          variant="outline"
          isSmall
          icon={Plus}
          label={t(`editor.prices.${name}.add`)}
          onPress={() => append(createOptionRow())}
        />
      ) : (
        <Text variant="secondary">
          {t('editor.prices.limit', { limit: MAX_PRICE_OPTION_COUNT })}
        </Text>
      )}
    </>
  );
}
