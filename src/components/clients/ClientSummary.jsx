import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatNumber } from '../../lib/format/locale';
import { formatMoney } from '../../lib/format/money';
import { styles } from '../../styles/components/clients/ClientSummary.styles';
import Banner from '../ui/Banner';
import ListCard from '../ui/lists/ListCard';
import StatTileRow from '../ui/StatTileRow';

/** One line for each currency. */
function formatTotals(totals, field) {
  return totals
    .map((total) => formatMoney(total[field], total.currency, { compact: true }))
    .join('\n');
}

/** Totals, the private note and possible duplicates. Props: `client`, `onEditNote`, `onMerge(duplicate)`. */
export default function ClientSummary({ client, onEditNote, onMerge }) {
  const { t } = useTranslation('clients');
  const { totals } = client;
  const noteRow = {
    icon: NotebookPen,
    title: t('client.note'),
    subtitle: client.note || t('client.notePrompt'),
    onPress: onEditNote,
  };

  return (
    <View style={styles.summary}>
      {totals.length > 0 ? (
        <StatTileRow
          tiles={[
            { label: t('client.trips'), value: formatNumber(client.trip_count) },
            { label: t('client.paid'), value: formatTotals(totals, 'paid_cents') },
            { label: t('client.due'), value: formatTotals(totals, 'due_cents') },
          ]}
        />
      ) : null}
      <ListCard rows={[noteRow]} />
      {client.merge_suggestions.map((duplicate) => (
        <Banner
          key={duplicate.id}
          icon={Users}
          title={t('merge.suggestionTitle')}
          message={t('merge.suggestion', { name: duplicate.name })}
          actionLabel={t('merge.suggestionAction')}
          onAction={() => onMerge(duplicate)}
        />
      ))}
    </View>
  );
}
