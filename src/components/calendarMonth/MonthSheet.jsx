import { useTranslation } from 'react-i18next';

import MonthPicker from '../forms/dates/MonthPicker';
import Sheet from '../sheets/Sheet';

/** Props: `selectedMonth`, `today`, `onSelect(month)`, and Sheet's. */
export default function MonthSheet({ selectedMonth, today, onSelect, ...sheetProps }) {
  const { t } = useTranslation('calendar');

  function selectMonth(month) {
    sheetProps.onClose();
    onSelect(month);
  }

  return (
    <Sheet title={t('header.goToMonth')} {...sheetProps}>
      <MonthPicker selectedMonth={selectedMonth} today={today} onSelect={selectMonth} />
    </Sheet>
  );
}
