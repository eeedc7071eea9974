import { useTranslation } from 'react-i18next';

import {
  formatMinAge,
  listDifficultyOptions,
  listLanguageOptions,
} from '../../../lib/catalog/packageFacts';
import { MAX_NOTE_LENGTH } from '../../../lib/limits';
import ChipField from '../../forms/ChipField';
import FormField from '../../forms/FormField';
import PresetField from '../fields/PresetField';

const MIN_AGE_PRESETS = [0, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12, 13, 14, 15, 16, 18, 21];

export default function GoodToKnowFields({ form: { control } }) {
  const { t } = useTranslation('catalog');

  return (
    <>
      <FormField
        control={control}
        name="equipment_notes"
        label={t('editor.equipment')}
        placeholder={t('editor.equipmentPlaceholder')}
        multiline
        maxLength={MAX_NOTE_LENGTH}
      />
      <FormField
        control={control}
        name="min_age"
        component={PresetField}
        presets={MIN_AGE_PRESETS}
        formatValue={formatMinAge}
        label={t('editor.minAge')}
        hint={t('editor.minAgeHint')}
      />
      <FormField
        control={control}
        name="difficulty"
        component={ChipField}
        options={[...listDifficultyOptions(), { value: null, label: t('editor.noDifficulty') }]}
        label={t('search:facts.difficulty')}
      />
      <FormField
        control={control}
        name="languages"
        component={ChipField}
        isMultiple
        options={listLanguageOptions()}
        label={t('editor.languages')}
      />
    </>
  );
}
