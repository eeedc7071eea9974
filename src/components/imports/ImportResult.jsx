import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';

import { formatImportCounts } from '../../lib/clients/importPreview';
import Button from '../ui/controls/Button';
import BottomBar from '../ui/layout/BottomBar';
import EmptyState from '../ui/states/EmptyState';

/** Props: `summary` of the committed import, `leftOutCount`, `onOpenCalendar`, `onOpenClients`. */
export default function ImportResult({ summary, leftOutCount, onOpenCalendar, onOpenClients }) {
  const { t } = useTranslation('clients');
  const lines = [
    formatImportCounts(summary),
    leftOutCount > 0 && t('import.leftOut', { count: leftOutCount }),
    t('import.doneMessage'),
  ];

  return (
    <>
      <EmptyState
        isScrollable
        isSuccess
        icon={CircleCheck}
        title={t('import.done')}
        message={lines.filter(Boolean).join('\n')}
      />
      <BottomBar>
        {summary.booking_count > 0 ? (
          <Button variant="accent" label={t('import.openCalendar')} onPress={onOpenCalendar} />
        ) : null}
        <Button variant="outline" label={t('import.openClients')} onPress={onOpenClients} />
      </BottomBar>
    </>
  );
}
