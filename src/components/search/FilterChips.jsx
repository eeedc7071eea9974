import Calendar from 'lucide-react-native/icons/calendar';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Scan from 'lucide-react-native/icons/scan';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { addDaysToDate, formatDate, toLocalDate } from '../../lib/dates';
import { BOOKING_HORIZON_DAYS } from '../../lib/packageCards';
import Chip from '../Chip';
import DateSheet from '../DateSheet';
import PartySizeSheet from './PartySizeSheet';
import ScrollRow from './ScrollRow';

/** The header's filters and their sheets. `onChange` receives the changed members of `filters`. */
export default function FilterChips({ filters, isNearMe, onChange, onToggleNearMe }) {
  const { t } = useTranslation('search');
  const [openSheetName, setOpenSheetName] = useState(null);
  const { date, partySize, area } = filters;
  const today = toLocalDate();
  const closeSheet = () => setOpenSheetName(null);

  function openSheet(name) {
    Keyboard.dismiss();
    setOpenSheetName(name);
  }

  return (
    <>
      <ScrollRow>
        {area ? (
          <Chip
            isOnHeader
            isSelected
            icon={Scan}
            label={t('filters.mapArea')}
            onRemove={() => onChange({ area: undefined })}
          />
        ) : (
          <Chip
            isOnHeader
            role="checkbox"
            icon={LocateFixed}
            label={t('filters.nearMe')}
            isSelected={isNearMe}
            onPress={onToggleNearMe}
          />
        )}
        <Chip
          isOnHeader
          role="button"
          icon={Calendar}
          label={date ? formatDate(date) : t('filters.anyDate')}
          isSelected={Boolean(date)}
          onPress={() => openSheet('date')}
        />
        <Chip
          isOnHeader
          role="button"
          icon={Users}
          label={partySize ? t('people', { count: partySize }) : t('filters.anyPartySize')}
          isSelected={Boolean(partySize)}
          onPress={() => openSheet('partySize')}
        />
      </ScrollRow>
      <DateSheet
        isOpen={openSheetName === 'date'}
        onClose={closeSheet}
        title={t('filters.dateTitle')}
        subtitle={t('filters.dateSubtitle')}
        value={date}
        onSelect={(nextDate) => onChange({ date: nextDate ?? undefined })}
        minDate={today}
        maxDate={addDaysToDate(today, BOOKING_HORIZON_DAYS)}
        isClearable
      />
      <PartySizeSheet
        isOpen={openSheetName === 'partySize'}
        onClose={closeSheet}
        value={partySize}
        onSelect={(nextPartySize) => onChange({ partySize: nextPartySize })}
      />
    </>
  );
}
