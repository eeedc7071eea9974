import { useTranslation } from 'react-i18next';

import { MAX_NOTE_LENGTH } from '../../../lib/limits';
import FormField from '../../forms/FormField';

export default function GoodToKnowFields({ form: { control } }) {
  const { t } = useTranslation('catalog');

  return (
    <FormField
      control={control}
      name="equipment_notes"
      label={t('editor.equipment')}
      placeholder={t('editor.equipmentPlaceholder')}
      multiline
      maxLength={MAX_NOTE_LENGTH}
    />
  );
}
