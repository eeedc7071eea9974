import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useOfflineStatus } from '../../hooks/device/useOfflineStatus';
import { isNotFoundError } from '../../lib/api/errors';
import { layout, spacing } from '../../styles/theme';
import Button from '../ui/controls/Button';
import PullToRefresh from '../ui/lists/PullToRefresh';
import EmptyState from '../ui/states/EmptyState';
import OfflineBanner from '../ui/states/OfflineBanner';
import QueryState from '../ui/states/QueryState';

/** The scrolling body of a booking's screen, with its states. `children()` renders the cards. */
export default function BookingContent({ query, skeleton, onBack, children }) {
  const { t } = useTranslation('booking');
  const insets = useSafeAreaInsets();
  const offlineStatus = useOfflineStatus(query);

  if (!query.data && isNotFoundError(query.error)) {
    return (
      <EmptyState
        isScrollable
        icon={SearchX}
        title={t('notFound.title')}
        message={t('notFound.message')}
        action={<Button label={t('actions.goBack')} onPress={() => onBack()} />}
      />
    );
  }
  return (
    <>
      <OfflineBanner {...offlineStatus} />
      <QueryState query={query} skeleton={skeleton}>
        {() => (
          <ScrollView
            // A new status starts at the top, where its notice is.
            key={query.data.lifecycle_status}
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
