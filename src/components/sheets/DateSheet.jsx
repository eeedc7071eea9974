import { useTranslation } from 'react-i18next';

import MonthCalendar from '../forms/dates/MonthCalendar';
import Button from '../ui/controls/Button';
import Sheet from './Sheet';

/**
 * Chooses one 'yyyy-MM-dd' date; a press on a day closes the sheet and calls `onSelect`.
 * Props: `isOpen`, `onClose`, `title`, `subtitle`, `value`, `onSelect`, `isClearable` (adds a button
 * that selects null), and MonthCalendar's. See also DateRangeSheet.
 */
export default function DateSheet({
  isOpen,
  onClose,
  title,
  subtitle,
  value,
  onSelect,
  isClearable = false,
  ...calendarProps
}) {
  const { t } = useTranslation();

  function selectDate(date) {
    onClose();
    onSelect(date);
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={title ?? t('fields.selectDate')}
      subtitle={subtitle}
    >
      <MonthCalendar startDate={value} onSelect={selectDate} {...calendarProps} />
      {isClearable && value ? (
        <Button variant="outline" label={t('actions.clear')} onPress={() => selectDate(null)} />
      ) : null}
    </Sheet>
  );
}
