import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { listDifficultyOptions, listLanguageOptions } from '../../lib/catalog/packageFacts';
import { countSheetFilters } from '../../lib/search/filters';
import ChipField from '../forms/ChipField';
import SelectField from '../forms/SelectField';
import Sheet from '../sheets/Sheet';
import Button from '../ui/controls/Button';

const SORTS = [null, 'price', 'rating'];
const AGES = Array.from({ length: 21 }, (_, age) => age);

function FilterForm({ filters, isNearestFirst, onSubmit }) {
  const { t } = useTranslation('search');
  const [values, setValues] = useState(filters);
  const anyOption = { value: null, label: t('filters.any') };
  const defaultSort = isNearestFirst ? 'nearest' : 'relevance';
  const sortOptions = SORTS.map((value) => ({ value, label: t(`sorts.${value ?? defaultSort}`) }));
  const ageOptions = AGES.map((age) => ({
    value: age,
    label: age === 0 ? t('filters.infant') : t('filters.age', { count: age }),
  }));

  const getFieldProps = (name) => ({
    value: values[name] ?? null,
    onChange: (value) => setValues((current) => ({ ...current, [name]: value ?? undefined })),
  });

  return (
    <>
      <ChipField {...getFieldProps('sort')} label={t('filters.sort')} options={sortOptions} />
      <ChipField
        {...getFieldProps('difficulty')}
        label={t('facts.difficulty')}
        options={[anyOption, ...listDifficultyOptions()]}
      />
      <SelectField
        {...getFieldProps('youngestAge')}
        label={t('filters.youngestAge')}
        options={[anyOption, ...ageOptions]}
      />
      <SelectField
        {...getFieldProps('language')}
        label={t('filters.language')}
        options={[anyOption, ...listLanguageOptions()]}
      />
      <Button label={t('filters.showTrips')} onPress={() => onSubmit(values)} />
      {countSheetFilters(filters) > 0 ? (
        <Button variant="outline" label={t('actions.clear')} onPress={() => onSubmit({})} />
      ) : null}
    </>
  );
}

/** The order, and the filters on a package's facts. `onChange` receives members of `filters`. */
export default function FilterSheet({ isOpen, onClose, filters, isNearestFirst, onChange }) {
  const { t } = useTranslation('search');

  function applyValues({ sort, difficulty, youngestAge, language }) {
    onClose();
    onChange({ sort, difficulty, youngestAge, language });
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('filters.sheetTitle')}>
      <FilterForm filters={filters} isNearestFirst={isNearestFirst} onSubmit={applyValues} />
    </Sheet>
  );
}
