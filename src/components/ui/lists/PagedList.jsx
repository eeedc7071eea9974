import { useTranslation } from 'react-i18next';
import { ActivityIndicator, FlatList } from 'react-native';

import { listPageItems } from '../../../lib/cache/pages';
import { styles } from '../../../styles/components/ui/lists/PagedList.styles';
import { colors } from '../../../styles/theme';
import Banner from '../Banner';
import PullToRefresh from './PullToRefresh';
import QueryState from '../states/QueryState';

function PageFooter({ query }) {
  const { t } = useTranslation();

  if (query.isFetchingNextPage) {
    return (
      <ActivityIndicator
        accessible
        accessibilityLabel={t('states.loading')}
        color={colors.textSecondary}
        style={styles.spinner}
      />
    );
  }
  if (query.isFetchNextPageError) {
    return (
      <Banner
        tone="error"
        message={t('states.loadMoreFailed')}
        actionLabel={t('actions.retry')}
        onAction={() => query.fetchNextPage()}
      />
    );
  }
  return null;
}

/**
 * A FlatList over an infinite query whose pages are `{ items, next_cursor }`, with every state of
 * QueryState, pull to refresh and paging. Other props go to FlatList.
 * @param {object} props
 * @param {object} props.query The result of `usePagedQuery`.
 * @param {Function} props.renderItem
 * @param {import('react').ReactElement} [props.emptyState]
 * @param {import('react').ReactElement} [props.skeleton]
 * @param {import('react').ReactElement} [props.footer] Shown after the last page of a non-empty list.
 * @param {(data: any) => any[]} [props.getItems] Maps the query's data to rows, each with an `id`.
 */
export default function PagedList({
  query,
  emptyState,
  skeleton,
  footer,
  getItems = listPageItems,
  contentContainerStyle,
  ...listProps
}) {
  function handleEndReached() {
    if (!query.isFetchNextPageError) query.loadMore();
  }

  function renderList(data) {
    const items = getItems(data);
    const isComplete = items.length > 0 && !query.hasNextPage;
    return (
      <FlatList
        data={items}
        keyExtractor={(item) => String(item.id)}
        contentContainerStyle={[styles.content, contentContainerStyle]}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        refreshControl={<PullToRefresh onRefresh={query.refetch} />}
        onEndReached={handleEndReached}
        onEndReachedThreshold={1}
        ListEmptyComponent={emptyState}
        ListFooterComponent={isComplete ? footer : <PageFooter query={query} />}
        {...listProps}
      />
    );
  }

  return (
    <QueryState query={query} skeleton={skeleton}>
      {renderList}
    </QueryState>
  );
}
