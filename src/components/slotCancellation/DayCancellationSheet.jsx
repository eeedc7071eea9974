import { useTranslation } from 'react-i18next';

import { useTextDraft } from '../../hooks/forms/useTextDraft';
import { formatDate } from '../../lib/format/dates';
import SwitchRow from '../forms/SwitchRow';
import QueryState from '../ui/states/QueryState';
import Sheet from '../sheets/Sheet';
import SkeletonList from '../ui/states/SkeletonList';
import Text from '../ui/Text';
import CancellationForm from './CancellationForm';
import CancellationResult from './CancellationResult';

/**
 * The preview of cancelling a day, which turns into the result.
 * Props: `date`, `query` (of the cancellation), `includeUnderWay`, `onIncludeUnderWay`,
 * `onSubmit`, `resultProps`, and Sheet's.
 */
export default function DayCancellationSheet({
  date,
  query,
  includeUnderWay,
  onIncludeUnderWay,
  onSubmit,
  resultProps,
  ...sheetProps
}) {
  const { t } = useTranslation('calendar');
  const draft = useTextDraft(date);

  function renderCancellation(cancellation) {
    if (cancellation.is_cancelled) {
      return <CancellationResult cancellation={cancellation} {...resultProps} />;
    }
    if (cancellation.slot_count === 0) return <Text>{t('cancellation.nothingToStart')}</Text>;
    return <CancellationForm cancellation={cancellation} draft={draft} onSubmit={onSubmit} />;
  }

  return (
    <Sheet
      title={t(query.data?.is_cancelled ? 'cancellation.dayResultTitle' : 'cancellation.dayTitle')}
      subtitle={formatDate(date, 'long')}
      {...sheetProps}
    >
      <QueryState isCompact query={query} skeleton={<SkeletonList count={2} />}>
        {(cancellation) => (
          <>
            {cancellation.under_way_slot_count > 0 ? (
              <SwitchRow
                label={t('cancellation.includeUnderWay', {
                  count: cancellation.under_way_slot_count,
                })}
                hint={t(
                  includeUnderWay ? 'cancellation.underWayIncluded' : 'cancellation.underWayKept',
                  { count: cancellation.under_way_people_count },
                )}
                value={includeUnderWay}
                onChange={onIncludeUnderWay}
              />
            ) : null}
            {renderCancellation(cancellation)}
          </>
        )}
      </QueryState>
    </Sheet>
  );
}
