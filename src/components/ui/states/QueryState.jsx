import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../../hooks/device/useIsOnline';
import { getErrorMessage } from '../../../lib/api/errors';
import EmptyState from './EmptyState';
import ErrorBanner from './ErrorBanner';
import ErrorState from './ErrorState';
import SkeletonList from './SkeletonList';

/**
 * Renders the skeleton, offline or error state of a TanStack query until it has data.
 * Data that is already loaded stays visible when a refetch fails.
 * @param {object} props
 * @param {import('@tanstack/react-query').UseQueryResult} props.query
 * @param {import('react').ReactNode} [props.skeleton] SkeletonList by default.
 * @param {boolean} [props.isCompact] For a section of a screen.
 * @param {boolean} [props.isInline] For a field of a form, whose failure is a banner.
 * @param {(data: any) => import('react').ReactNode} props.children
 */
export default function QueryState({
  query,
  skeleton = <SkeletonList />,
  isCompact = false,
  isInline = false,
  children,
}) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  if (query.data !== undefined) return children(query.data);
  if (isInline) {
    return query.isError ? <ErrorBanner error={query.error} onRetry={query.refetch} /> : skeleton;
  }
  if (!isOnline) {
    return (
      <EmptyState
        icon={WifiOff}
        title={t('states.offlineTitle')}
        message={t('states.offlineMessage')}
        isCompact={isCompact}
        isScrollable={!isCompact}
      />
    );
  }
  if (query.isError) {
    return (
      <ErrorState
        message={getErrorMessage(query.error)}
        onRetry={query.refetch}
        isRetrying={query.isFetching}
        isCompact={isCompact}
        isScrollable={!isCompact}
      />
    );
  }
  return skeleton;
}
