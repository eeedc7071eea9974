import CalendarRange from 'lucide-react-native/icons/calendar-range';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  formatDate,
  formatDateRange,
  formatShortDate,
  formatTime,
} from '../../../lib/format/dates';
import { styles } from '../../../styles/components/packageEditor/fields/ScheduleGroupCard.styles';
import { colors } from '../../../styles/theme';
import SwitchRow from '../../forms/SwitchRow';
import DateField from '../../forms/dates/DateField';
import TimeSheet from '../../sheets/TimeSheet';
import Card from '../../ui/Card';
import Text from '../../ui/Text';
import Button from '../../ui/controls/Button';
import Chip from '../../ui/controls/Chip';
import WeekdayPicker from './WeekdayPicker';

function formatSeason({ validFrom, validTo, repeatsYearly }, t) {
  if (validFrom && validTo && repeatsYearly) {
    const range = [validFrom, validTo].map((date) => formatDate(date, 'dayMonth')).join(' – ');
    return t('schedule.yearlyRange', { range });
  }
  if (validFrom && validTo) return formatDateRange(validFrom, validTo);
  if (validFrom) return t('schedule.from', { date: formatShortDate(validFrom) });
  if (validTo) return t('schedule.until', { date: formatShortDate(validTo) });
  return t('schedule.allYear');
}

function SeasonFields({ group, onChange }) {
  const { t } = useTranslation('catalog');
  const sharedProps = { isClearable: true, placeholder: t('schedule.seasonOpen') };

  return (
    <View style={styles.season}>
      <DateField
        {...sharedProps}
        label={t('schedule.seasonStart')}
        value={group.validFrom}
        onChange={(validFrom) => onChange({ ...group, validFrom })}
        style={styles.seasonDate}
      />
      <DateField
        {...sharedProps}
        label={t('schedule.seasonEnd')}
        value={group.validTo}
        minDate={group.validFrom ?? undefined}
        onChange={(validTo) => onChange({ ...group, validTo })}
        style={styles.seasonDate}
      />
      <SwitchRow
        label={t('schedule.yearly')}
        value={group.repeatsYearly}
        onChange={(repeatsYearly) => onChange({ ...group, repeatsYearly })}
        style={styles.yearlySwitch}
      />
    </View>
  );
}

/** Edits one ScheduleGroup. Props: `title`, `group`, `onChange`, `onRemove` (optional). */
export default function ScheduleGroupCard({ title, group, onChange, onRemove }) {
  const { t } = useTranslation('catalog');
  const [isSeasonOpen, setIsSeasonOpen] = useState(false);
  const [isTimeSheetOpen, setIsTimeSheetOpen] = useState(false);
  const season = formatSeason(group, t);
  const changeTimes = (times) => onChange({ ...group, times: [...new Set(times)].sort() });

  return (
    <Card role="group" aria-label={title}>
      <View style={styles.header}>
        <Text variant="subheading" style={styles.title}>
          {title}
        </Text>
        <Button
          variant="link"
          isSmall
          icon={CalendarRange}
          label={season}
          aria-label={t('schedule.seasonLabel', { season })}
          aria-expanded={isSeasonOpen}
          onPress={() => setIsSeasonOpen(!isSeasonOpen)}
        />
      </View>
      {isSeasonOpen ? <SeasonFields group={group} onChange={onChange} /> : null}
      <WeekdayPicker
        value={group.weekdays}
        onChange={(weekdays) => onChange({ ...group, weekdays })}
      />
      <View style={styles.times}>
        {group.times.map((time) => (
          <Chip
            key={time}
            label={formatTime(time)}
            onRemove={() => changeTimes(group.times.filter((otherTime) => otherTime !== time))}
          />
        ))}
        <Chip
          icon={Plus}
          label={t(group.times.length > 0 ? 'actions.add' : 'schedule.addTimeLabel')}
          aria-label={t('schedule.addTimeLabel')}
          onPress={() => setIsTimeSheetOpen(true)}
        />
      </View>
      {onRemove ? (
        <Button
          variant="plain"
          isSmall
          color={colors.danger}
          label={t('schedule.removeGroup')}
          onPress={onRemove}
          style={styles.removeButton}
        />
      ) : null}
      <TimeSheet
        isOpen={isTimeSheetOpen}
        onClose={() => setIsTimeSheetOpen(false)}
        title={t('schedule.startTime')}
        value={group.times.at(-1)}
        onSelect={(time) => changeTimes([...group.times, time])}
      />
    </Card>
  );
}
