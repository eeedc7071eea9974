import { useTranslation } from 'react-i18next';

import { formatImportCounts } from '../../lib/clients/importPreview';
import { formatTimeAgo } from '../../lib/format/dates';
import { joinDetails } from '../../lib/format/text';
import Button from '../ui/controls/Button';
import ListSection from '../ui/lists/ListSection';

/** Props: `imports`, `onOpenDraft(id)`, `onUndo(summary)`. */
export default function ImportHistory({ imports, onOpenDraft, onUndo }) {
  const { t } = useTranslation('clients');

  function formatOutcome(summary) {
    const { status, kept_booking_count: keptCount } = summary;
    if (status === 'committed') return formatImportCounts(summary);
    return joinDetails(
      t(`import.${status}`),
      keptCount > 0 && t('import.keptCount', { count: keptCount }),
    );
  }

  const rows = imports.map((summary) => ({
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
