import { useTranslation } from 'react-i18next';

import { useTextDraft } from '../../hooks/forms/useTextDraft';
import { formatDate } from '../../lib/format/dates';
import QueryState from '../ui/states/QueryState';
import Sheet from '../sheets/Sheet';
import SkeletonList from '../ui/states/SkeletonList';
import CancellationForm from './CancellationForm';
import CancellationResult from './CancellationResult';

/**
 * The preview of cancelling a day, which turns into the result.
 * Props: `date`, `query` (of the cancellation), `onSubmit`, `resultProps`, and Sheet's.
 */
export default function DayCancellationSheet({
  date,
  query,
  onSubmit,
  resultProps,
  ...sheetProps
}) {
  const { t } = useTranslation('calendar');
  const draft = useTextDraft(date);

  return (
    <Sheet
      title={t(query.data?.is_cancelled ? 'cancellation.dayResultTitle' : 'cancellation.dayTitle')}
      subtitle={formatDate(date, 'long')}
      {...sheetProps}
    >
      <QueryState isCompact query={query} skeleton={<SkeletonList count={2} />}>
        {(cancellation) =>
          cancellation.is_cancelled ? (
            <CancellationResult cancellation={cancellation} {...resultProps} />
          ) : (
            <CancellationForm cancellation={cancellation} draft={draft} onSubmit={onSubmit} />
          )
        }
      </QueryState>
    </Sheet>
  );
}
