import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../../lib/api/errors';
import Banner from '../ui/Banner';

/** The most pressing notice about the map or its results, if any. */
export default function MapStatus({ query, hasMapFailed, onShowList }) {
  const { t } = useTranslation('search');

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
  if (query.isError && !query.data) {
    return (
      <Banner
        tone="error"
        message={getErrorMessage(query.error)}
        actionLabel={t('actions.retry')}
        onAction={() => query.refetch()}
      />
    );
  }
  if (!query.isSuccess || query.isPlaceholderData) return null;
  if (query.items.length === 0) {
    return <Banner title={t('map.emptyTitle')} message={t('map.emptyMessage')} />;
  }
  const correctedText = query.firstPage.corrected_q;
  return correctedText && <Banner title={t('results.correctedTitle', { text: correctedText })} />;
}
