import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsShortScreen } from '../../hooks/ui/useIsShortScreen';
import { addDaysToDate, formatDateRange } from '../../lib/format/dates';
import MonthCalendar from '../forms/dates/MonthCalendar';
import Text from '../ui/Text';
import Button from '../ui/controls/Button';
import Sheet from './Sheet';

function RangePicker({ value, onSelect, maxDayCount, maxDate, ...calendarProps }) {
  const { t } = useTranslation();
  const isShortScreen = useIsShortScreen();
  const [{ from, to }, setRange] = useState(value ?? {});
  const isSelectingEnd = Boolean(from) && !to;
  const lastAllowedDate =
    isSelectingEnd && maxDayCount ? addDaysToDate(from, maxDayCount - 1) : undefined;
  const [earliestMaxDate] = [maxDate, lastAllowedDate].filter(Boolean).sort();
  const prompt = t(isSelectingEnd ? 'datePicker.selectEnd' : 'datePicker.selectStart');

  function selectDate(date) {
    setRange(isSelectingEnd && date >= from ? { from, to: date } : { from: date });
  }

  return (
    <>
      <MonthCalendar
        startDate={from}
        endDate={to}
        maxDate={earliestMaxDate}
        onSelect={selectDate}
        {...calendarProps}
      />
      {isShortScreen ? null : (
        <Text aria-live="polite" variant={to ? 'bodyStrong' : 'body'} align="center">
          {to ? formatDateRange(from, to) : prompt}
        </Text>
      )}
      <Button
        label={t('actions.apply')}
        disabled={!from}
        onPress={() => onSelect({ from, to: to ?? from })}
      />
    </>
  );
}

/**
 * Chooses an inclusive range. `value` and the argument of `onSelect` are `{ from, to }`.
 * Props: `isOpen`, `onClose`, `title`, `maxDayCount`, `children` (presets above the
 * month), and MonthCalendar's.
 */
export default function DateRangeSheet({
  isOpen,
  onClose,
  title,
  onSelect,
  children,
  ...pickerProps
}) {
  function selectRange(range) {
    onClose();
    onSelect(range);
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={title}>
      {children}
      <RangePicker onSelect={selectRange} {...pickerProps} />
    </Sheet>
  );
}
