import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { needsDateOrder } from '../../lib/clients/importPreview';
import { formatDate } from '../../lib/format/dates';
import { formatNumber } from '../../lib/format/locale';
import { styles } from '../../styles/components/imports/ImportOverview.styles';
import ListSection from '../ui/lists/ListSection';
import StatTileRow from '../ui/StatTileRow';
import ImportColumns from './ImportColumns';

const COUNTED_STATUSES = ['ready', 'invalid', 'duplicate'];
const DATE_ORDERS = ['month_first', 'day_first'];

/** The counts or the question about dates, and the columns. `onChange` takes an `ImportChange`. */
export default function ImportOverview({ preview, onChange, onOpen }) {
  const { t } = useTranslation('clients');
  const example = preview.ambiguous_date;

  const createDateOrderRow = (dateOrder) => ({
    title: formatDate(example[dateOrder], 'longWithYear'),
    subtitle: t(`preview.${dateOrder}`),
    requiresNetwork: true,
    onPress: () => onChange({ date_order: dateOrder }),
  });

  return (
    <View style={styles.overview}>
      {needsDateOrder(preview) ? (
        <ListSection
          title={t('preview.dateQuestion', { text: example.text })}
          hint={t('preview.dateQuestionHint')}
          rows={DATE_ORDERS.map(createDateOrderRow)}
        />
      ) : (
        <StatTileRow
          tiles={COUNTED_STATUSES.map((status) => ({
            label: t(`preview.status.${status}`),
            value: formatNumber(preview.counts[status]),
          }))}
        />
      )}
      <ImportColumns preview={preview} onOpen={onOpen} />
    </View>
  );
}
