import Backpack from 'lucide-react-native/icons/backpack';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import { formatRowDetails } from '../../lib/clients/importPreview';
import { joinDetails } from '../../lib/format/text';
import DateSheet from '../sheets/DateSheet';
import OptionSheet from '../sheets/OptionSheet';
import Sheet from '../sheets/Sheet';
import TimeSheet from '../sheets/TimeSheet';
import ImportRowForm from './ImportRowForm';

const CREATE_PACKAGE = 'create';
const EDIT_ROW = 'edit';

/**
 * The sheets that fix one `row`, named as getFixName names them.
 * @param {object} props
 * @param {object} props.sheets The result of useOpenSheet.
 * @param {(change: object) => void} props.onChange Sends an `ImportChange`.
 * @param {(fix: object) => Promise} props.onSubmitRow Sends the editor's values.
 */
export default function ImportRowSheets({
  row,
  packages,
  sheets,
  onChange,
  onSubmitRow,
  onCreatePackage,
}) {
  const { t } = useTranslation('clients');
  const { getSheetProps, openSheet, closeSheet } = sheets;
  const number = row.row_number;
  const title = joinDetails(t('preview.row', { number }), row.client_name);
  const findError = (field) => row.errors.find((error) => error.field === field);
  const packageTitle = findError('package')?.value ?? '';
  const isTimeMissing = findError('local_time')?.code === 'required';
  const packageOptions = packages.map(({ id, title: label }) => ({ value: id, label }));
  const fixRow = (values) => onChange({ row: { row_number: number, ...values } });

  function selectPackage(value) {
    if (value === CREATE_PACKAGE) onCreatePackage();
    else if (value === EDIT_ROW) openSheet('other', row);
    else onChange({ package_choice: { title: packageTitle, package_id: value } });
  }

  function leaveOut() {
    closeSheet();
    fixRow({ is_skipped: true });
  }

  return (
    <>
      <OptionSheet
        {...getSheetProps('package')}
        title={t('preview.packageTitle')}
        subtitle={t(packageTitle ? 'preview.packageHint' : 'preview.packageHintUntitled', {
          title: packageTitle,
        })}
        options={[
          ...packageOptions.map((option) => ({ ...option, icon: Backpack })),
          { value: CREATE_PACKAGE, label: t('preview.newPackage'), icon: Plus },
          { value: EDIT_ROW, label: t('preview.editRow', { number }), icon: Pencil },
        ]}
        onSelect={selectPackage}
      />
      <DateSheet
        {...getSheetProps('local_date')}
        title={title}
        subtitle={formatRowDetails(row)}
        onSelect={(date) => fixRow({ local_date: date })}
      />
      <TimeSheet
        {...getSheetProps('local_time')}
        title={isTimeMissing ? t('preview.timeQuestion') : title}
        subtitle={isTimeMissing ? t('preview.timeHint') : formatRowDetails(row)}
        onSelect={(time) =>
          isTimeMissing ? onChange({ default_time: time }) : fixRow({ local_time: time })
        }
      />
      <Sheet {...getSheetProps('other')} title={title}>
        <ImportRowForm
          row={row}
          packageOptions={packageOptions}
          onSubmit={onSubmitRow}
          onLeaveOut={leaveOut}
        />
      </Sheet>
    </>
  );
}
