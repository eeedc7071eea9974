import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { formatBookingWindow } from '../../../lib/catalog/packageSummaries';
import {
  addDaysToDate,
  countDaysBetween,
  formatShortDate,
  toLocalDate,
} from '../../../lib/format/dates';
import { MAX_BOOKING_WINDOW_DAYS } from '../../../lib/limits';
import { getCurrentSeason } from '../../../lib/schedule/scheduleGroups';
import FormField from '../../forms/FormField';
import Banner from '../../ui/Banner';
import Button from '../../ui/controls/Button';
import ScheduleField from './ScheduleField';

export const BOOKING_WINDOW_PRESETS_DAYS = [30, 60, 90, 180, 270, 365, MAX_BOOKING_WINDOW_DAYS];

/**
 * For the first season that starts beyond `windowDays`, returns the `saleDate` from which clients
 * can book it, and the shortest preset that covers all of it, or else the longest.
 */
function findSeasonBeyondWindow(groups, windowDays) {
  const today = toLocalDate();
  const season = groups
    .map((group) => getCurrentSeason(group, today))
    .find(({ validFrom }) => validFrom && countDaysBetween(today, validFrom) > windowDays);
  if (!season) return null;

  const dayCount = countDaysBetween(today, season.validTo ?? season.validFrom);
  const coveringDays = BOOKING_WINDOW_PRESETS_DAYS.find((days) => days >= dayCount);
  return {
    saleDate: addDaysToDate(season.validFrom, -windowDays),
    suggestedDays: coveringDays ?? MAX_BOOKING_WINDOW_DAYS,
  };
}

function SeasonBanner({ saleDate, suggestedDays, windowDays, onExtend }) {
  const { t } = useTranslation('catalog');
  const date = formatShortDate(saleDate);

  return (
    <>
      <Banner
        tone="warning"
        message={t('schedule.seasonNotOnSale', { date, duration: formatBookingWindow(windowDays) })}
      />
      {suggestedDays > windowDays ? (
        <Button
          variant="outline"
          isSmall
          label={t('schedule.extendWindow', { duration: formatBookingWindow(suggestedDays) })}
          onPress={() => onExtend(suggestedDays)}
        />
      ) : null}
    </>
  );
}

/** The weekly times, with a warning when their season is not on sale yet. */
export default function WeeklyScheduleFields({ form, profile, isNew = false }) {
  const { control } = form;
  const [groups, windowDays] = useWatch({ control, name: ['schedule', 'booking_window_days'] });
  const lateSeason = findSeasonBeyondWindow(groups, windowDays);

  return (
    <>
      <FormField
        control={control}
        name="schedule"
        component={ScheduleField}
        timeZone={profile.time_zone}
        isNew={isNew}
      />
      {lateSeason ? (
        <SeasonBanner
          {...lateSeason}
          windowDays={windowDays}
          onExtend={(days) => form.setValue('booking_window_days', days, { shouldDirty: true })}
        />
      ) : null}
    </>
  );
}
