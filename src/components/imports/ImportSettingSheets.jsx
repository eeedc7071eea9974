import { useTranslation } from 'react-i18next';

import { formatDate } from '../../lib/format/dates';
import { joinDetails } from '../../lib/format/text';
import OptionSheet from '../sheets/OptionSheet';

/** The sheets that change how the whole file is read. `column` is the one that was pressed. */
export default function ImportSettingSheets({ preview, column, getSheetProps, onChange }) {
  const { t } = useTranslation('clients');
  const example = preview.ambiguous_date;
  const fieldOptions = Object.entries(t('fields', { returnObjects: true })).map(
    ([value, label]) => ({ value, label }),
  );
  const dateOrderOptions = (example ? ['month_first', 'day_first'] : []).map((value) => ({
    value,
    label: formatDate(example[value], 'longWithYear'),
    description: t(`preview.${value}`),
  }));

  function assignField(field) {
    if (field === column.field) return;
    onChange({
      column: field ? { field, index: column.index } : { field: column.field, index: null },
    });
  }

  return (
    <>
      <OptionSheet
        {...getSheetProps('column')}
        title={t('preview.columnQuestion')}
        subtitle={joinDetails(column?.heading, column?.sample)}
        options={[{ value: null, label: t('preview.unusedColumn') }, ...fieldOptions]}
        value={column?.field ?? null}
        onSelect={assignField}
      />
      <OptionSheet
        {...getSheetProps('dateOrder')}
        title={t('preview.dateQuestion', { text: example?.text })}
        subtitle={t('preview.dateQuestionHint')}
        options={dateOrderOptions}
        value={preview.date_order}
        onSelect={(dateOrder) => onChange({ date_order: dateOrder })}
      />
      <OptionSheet
        {...getSheetProps('sheet')}
        title={t('preview.sheetQuestion')}
        subtitle={t('preview.sheetHint')}
        options={preview.sheet_names.map((label, value) => ({ value, label }))}
        value={preview.sheet_index}
        onSelect={(sheetIndex) => onChange({ sheet_index: sheetIndex })}
      />
    </>
  );
}
