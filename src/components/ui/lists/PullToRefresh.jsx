import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl } from 'react-native';

import { useIsOnline } from '../../../hooks/device/useIsOnline';
import { getErrorMessage } from '../../../lib/api/errors';
import { showToast } from '../../../lib/toast';
import { colors } from '../../../styles/theme';

/**
 * The `refreshControl` of a list or a ScrollView: `<PullToRefresh onRefresh={query.refetch} />`.
 * It spins only for a pull, not for background refetches, and reports a failed refetch.
 */
export default function PullToRefresh({ onRefresh, ...refreshControlProps }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh() {
    // An offline refetch is paused, and its promise would keep the spinner visible.
    if (!isOnline) return;
    setIsRefreshing(true);
    const result = await onRefresh();
    setIsRefreshing(false);
    if (result?.isError) {
      showToast({
        type: 'error',
        title: t('states.refreshFailed'),
        message: getErrorMessage(result.error),
      });
    }
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      tintColor={colors.textSecondary}
      colors={[colors.accent]}
      {...refreshControlProps}
    />
  );
}
