import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { formatDate } from '../../lib/format/dates';
import { joinDetails } from '../../lib/format/text';
import Banner from '../ui/Banner';
import SectionHeader from '../ui/layout/SectionHeader';
import ListCard from '../ui/lists/ListCard';

const KEY_FIELDS = ['client_name', 'local_date', 'paid'];
const MAX_COLLAPSED_COUNT = 5;

/** How the file is read. `onOpen(name, column)` opens the sheet that changes a part of it. */
export default function ImportColumns({ preview, onOpen }) {
  const { t } = useTranslation('clients');
  const { columns, sheet_names: sheetNames, sheet_index: sheetIndex } = preview;
  const { ambiguous_date: example, date_order: dateOrder } = preview;
  const hasNameColumn = columns.some(({ field }) => ['client_name', 'last_name'].includes(field));
  const [isExpanded, setIsExpanded] = useState(!hasNameColumn);
  // A column that was not recognized needs review as much as the key ones do.
  const keyColumns = columns.filter(({ field }) => field === null || KEY_FIELDS.includes(field));
  const canCollapse = columns.length > KEY_FIELDS.length && keyColumns.length > 0;
  const shownColumns =
    isExpanded || !canCollapse ? columns : keyColumns.slice(0, MAX_COLLAPSED_COUNT);

  const createColumnRow = (column) => ({
    title: column.field ? t(`fields.${column.field}`) : t('preview.unusedColumn'),
    subtitle: joinDetails(
      column.heading
        ? t('preview.quoted', { text: column.heading })
        : t('preview.columnNumber', { number: column.index + 1 }),
      column.sample,
    ),
    onPress: () => onOpen('column', column),
  });
  const sheetRow = sheetNames.length > 1 && {
    title: t('preview.sheet'),
    subtitle: t('preview.sheetDetail', {
      name: sheetNames[sheetIndex],
      number: sheetIndex + 1,
      count: sheetNames.length,
    }),
    onPress: () => onOpen('sheet'),
  };
  const dateOrderRow = example &&
    dateOrder && {
      title: t('preview.dateOrder'),
      subtitle: t('preview.dateExample', {
        text: example.text,
        date: formatDate(example[dateOrder], 'dayMonthYear'),
      }),
      onPress: () => onOpen('dateOrder'),
    };
  const rows = [sheetRow, ...shownColumns.map(createColumnRow), dateOrderRow].filter(Boolean);
  const toggleLabel = t(isExpanded ? 'preview.seeFewer' : 'preview.seeAll', {
    count: columns.length,
  });

  return (
    <>
      <SectionHeader
        title={t('preview.columns')}
        actionLabel={canCollapse ? toggleLabel : undefined}
        onAction={() => setIsExpanded(!isExpanded)}
      />
      {hasNameColumn ? null : <Banner tone="warning" message={t('preview.noNameColumn')} />}
      <ListCard rows={rows.map((row) => ({ ...row, requiresNetwork: true }))} />
    </>
  );
}
