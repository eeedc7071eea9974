import { useTranslation } from 'react-i18next';

import { formatBookingWindow } from '../../../lib/catalog/packageSummaries';
import { formatDuration } from '../../../lib/format/dates';
import FormField from '../../forms/FormField';
import PresetField from '../fields/PresetField';
import WeeklyScheduleFields, { BOOKING_WINDOW_PRESETS_DAYS } from '../fields/WeeklyScheduleFields';

const LEAD_TIME_PRESETS_MIN = [0, 60, 120, 240, 720, 1440, 2880, 10080];
const BUFFER_PRESETS_MIN = [0, 15, 30, 45, 60, 90, 120, 240];

export default function ScheduleFields({ form, profile }) {
  const { t } = useTranslation('catalog');
  const formatMinutes = (minuteCount) =>
    minuteCount === 0 ? t('editor.none') : formatDuration(minuteCount, { long: true });

  return (
    <>
      <WeeklyScheduleFields form={form} profile={profile} />
      <FormField
        control={form.control}
        name="booking_window_days"
        component={PresetField}
        presets={BOOKING_WINDOW_PRESETS_DAYS}
        formatValue={(days) => t('editor.windowAhead', { duration: formatBookingWindow(days) })}
        label={t('editor.window')}
        hint={t('editor.windowHint')}
      />
      <FormField
        control={form.control}
        name="min_lead_time_min"
        component={PresetField}
        presets={LEAD_TIME_PRESETS_MIN}
        formatValue={formatMinutes}
        label={t('editor.leadTime')}
        hint={t('editor.leadTimeHint')}
      />
      <FormField
        control={form.control}
        name="buffer_min"
        component={PresetField}
        presets={BUFFER_PRESETS_MIN}
        formatValue={formatMinutes}
        label={t('editor.buffer')}
        hint={t('editor.bufferHint')}
      />
    </>
  );
}
