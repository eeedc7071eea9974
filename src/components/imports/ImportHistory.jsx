import { useTranslation } from 'react-i18next';

import { formatImportCounts } from '../../lib/clients/importPreview';
import { formatTimeAgo } from '../../lib/format/dates';
import { joinDetails } from '../../lib/format/text';
import Button from '../ui/controls/Button';
import SectionHeader from '../ui/layout/SectionHeader';
import ListSection from '../ui/lists/ListSection';
import ErrorBanner from '../ui/states/ErrorBanner';

/** Props: `query` (of the imports), `onOpenDraft(id)`, `onUndo(summary)`. */
export default function ImportHistory({ query, onOpenDraft, onUndo }) {
  const { t } = useTranslation('clients');
  if (!query.data) {
    return query.isError ? (
      <>
        <SectionHeader title={t('import.history')} />
        <ErrorBanner error={query.error} onRetry={query.refetch} />
      </>
    ) : null;
  }

  function formatOutcome(summary) {
    const { status, kept_booking_count: keptCount } = summary;
    if (status === 'committed') return formatImportCounts(summary);
    return joinDetails(
      t(`import.${status}`),
      keptCount > 0 && t('import.keptCount', { count: keptCount }),
    );
  }

  const rows = query.data.items.map((summary) => ({
    title: summary.file_name,
    subtitle: joinDetails(formatTimeAgo(summary.created_at), formatOutcome(summary)),
    onPress: summary.status === 'draft' ? () => onOpenDraft(summary.id) : undefined,
    trailing: summary.undo_until ? (
      <Button
        isSmall
        variant="outline"
        label={t('import.undo')}
        aria-label={t('import.undoNamed', { fileName: summary.file_name })}
        requiresNetwork
        onPress={() => onUndo(summary)}
      />
    ) : null,
  }));

  return <ListSection title={t('import.history')} rows={rows} />;
}
