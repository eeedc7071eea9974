import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useOfflineStatus } from '../../hooks/useOfflineStatus';
import { layout, spacing } from '../../styles/theme';
import EmptyState from '../EmptyState';
import OfflineBanner from '../OfflineBanner';
import PullToRefresh from '../PullToRefresh';
import QueryState from '../QueryState';

// A mistyped link has an id that is not a UUID, which is a 400.
const NOT_FOUND_STATUSES = [400, 403, 404];

/** The scrolling body of a booking's screen, with its states. `children()` renders the cards. */
export default function BookingContent({ query, skeleton, children }) {
  const { t } = useTranslation('booking');
  const insets = useSafeAreaInsets();
  const offlineStatus = useOfflineStatus(query);

  if (!query.data && NOT_FOUND_STATUSES.includes(query.error?.status)) {
    return (
      <EmptyState icon={SearchX} title={t('notFound.title')} message={t('notFound.message')} />
    );
  }
  return (
    <>
      <OfflineBanner {...offlineStatus} />
      <QueryState query={query} skeleton={skeleton}>
        {() => (
          <ScrollView
            contentContainerStyle={[layout.content, { paddingBottom: insets.bottom + spacing.lg }]}
            refreshControl={<PullToRefresh onRefresh={query.refetch} />}
          >
            {children()}
          </ScrollView>
        )}
      </QueryState>
    </>
  );
}
