import Calendar from 'lucide-react-native/icons/calendar';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Scan from 'lucide-react-native/icons/scan';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';

import { useIsNarrowScreen } from '../../hooks/ui/useIsNarrowScreen';
import { useOpenSheet } from '../../hooks/ui/useOpenSheet';
import { addDaysToDate, formatDate, toLocalDate } from '../../lib/format/dates';
import { MAX_BOOKING_WINDOW_DAYS } from '../../lib/limits';
import DateSheet from '../sheets/DateSheet';
import Chip from '../ui/controls/Chip';
import ScrollRow from '../ui/lists/ScrollRow';
import PartySizeSheet from './PartySizeSheet';

/** The header's filters and their sheets. `onChange` receives the changed members of `filters`. */
export default function FilterChips({ filters, isNearMe, onChange, onToggleNearMe }) {
  const { t } = useTranslation('search');
  const { openSheet, getSheetProps } = useOpenSheet();
  // Without icons, all three chips fit on a small phone.
  const hasIcons = !useIsNarrowScreen();
  const { date, partySize, area } = filters;
  const today = toLocalDate();

  return (
    <>
      <ScrollRow>
        {area ? (
          <Chip
            isOnHeader
            isSelected
            icon={hasIcons ? Scan : undefined}
            label={t('filters.mapArea')}
            onRemove={() => onChange({ area: undefined })}
          />
        ) : (
          <Chip
            isOnHeader
            role="checkbox"
            icon={hasIcons ? LocateFixed : undefined}
            label={t('filters.nearMe')}
            isSelected={isNearMe}
            onPress={onToggleNearMe}
          />
        )}
        <Chip
          isOnHeader
          role="button"
          icon={hasIcons ? Calendar : undefined}
          label={date ? formatDate(date) : t('filters.anyDate')}
          isSelected={Boolean(date)}
          onPress={() => openSheet('date')}
        />
        <Chip
          isOnHeader
          role="button"
          icon={hasIcons ? Users : undefined}
          label={partySize ? t('people', { count: partySize }) : t('filters.anyPartySize')}
          isSelected={Boolean(partySize)}
          onPress={() => openSheet('partySize')}
        />
      </ScrollRow>
      <DateSheet
        {...getSheetProps('date')}
        title={t('filters.dateTitle')}
        subtitle={t('filters.dateSubtitle')}
        value={date}
        onSelect={(nextDate) => onChange({ date: nextDate ?? undefined })}
        minDate={today}
        maxDate={addDaysToDate(today, MAX_BOOKING_WINDOW_DAYS)}
        isClearable
      />
      <PartySizeSheet
        {...getSheetProps('partySize')}
        value={partySize}
        onSelect={(nextPartySize) => onChange({ partySize: nextPartySize })}
      />
    </>
  );
}
