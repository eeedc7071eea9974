import { useTranslation } from 'react-i18next';
import { View, useWindowDimensions } from 'react-native';

import { coversWholeDay, getLastDate } from '../../lib/schedule/calendar';
import { formatDate, formatTime } from '../../lib/format/dates';
import { styles, TIME_COLUMN_WIDTH } from '../../styles/components/calendar/AgendaRow.styles';
import { fontScaleLimits } from '../../styles/theme';
import Text from '../ui/Text';

function getTimeLabels(period, date, t) {
  const lastDate = getLastDate(period);
  const endLabel =
    lastDate > date
      ? t('agenda.until', { date: formatDate(lastDate, 'dayMonth') })
      : formatTime(period.local_end_time);

  if (coversWholeDay(period, date)) return [t('agenda.allDay'), lastDate > date ? endLabel : null];
  return [period.local_date < date ? t('agenda.ends') : formatTime(period.local_time), endLabel];
}

/** The times of a slot or a time block (`period`) on `date`, with its card (`children`) beside. */
export default function AgendaRow({ period, date, children }) {
  const { t } = useTranslation('calendar');
  const { fontScale } = useWindowDimensions();
  const [startLabel, endLabel] = getTimeLabels(period, date, t);
  const textProps = { align: 'right', maxFontSizeMultiplier: fontScaleLimits.compact };
  const width = TIME_COLUMN_WIDTH * Math.min(fontScale, fontScaleLimits.compact);

  return (
    <View style={styles.row}>
      <View accessible style={[styles.times, { width }]}>
        <Text variant="label" tone="default" {...textProps}>
          {startLabel}
        </Text>
        {endLabel ? (
          <Text variant="caption" {...textProps}>
            {endLabel}
          </Text>
        ) : null}
      </View>
      <View style={styles.content}>{children}</View>
    </View>
  );
}
