import { useTranslation } from 'react-i18next';

import Banner from '../ui/Banner';
import ErrorBanner from '../ui/states/ErrorBanner';

const hasCurrentData = (query) => query.isSuccess && !query.isPlaceholderData;

/** The most pressing notice about the map or its results, if any. */
export default function MapStatus({ query, mapState, hasMapFailed, onShowList }) {
  const { t } = useTranslation('search');
  const { clustersQuery, selectionQuery, selectedCluster } = mapState;
  const failedQuery = [query, clustersQuery, selectedCluster && selectionQuery].find(
    (candidate) => candidate?.isError && !candidate.data,
  );

  if (hasMapFailed) {
    return (
      <Banner
        tone="warning"
        title={t('map.failedTitle')}
        message={t('map.failedMessage')}
        actionLabel={t('map.showList')}
        onAction={onShowList}
      />
    );
  }
  if (failedQuery) return <ErrorBanner error={failedQuery.error} onRetry={failedQuery.refetch} />;
  if (!hasCurrentData(query) || !hasCurrentData(clustersQuery)) return null;
  if (clustersQuery.data.items.length === 0) {
    return <Banner title={t('map.emptyTitle')} message={t('map.emptyMessage')} />;
  }
  const correctedText = query.firstPage.corrected_q;
  return correctedText && <Banner title={t('results.correctedTitle', { text: correctedText })} />;
}
