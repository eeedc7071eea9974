import SpellCheck from 'lucide-react-native/icons/spell-check';
import { useCallback, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { joinDetails } from '../../lib/format/text';
import { styles } from '../../styles/components/explore/ResultList.styles';
import Banner from '../ui/Banner';
import PagedList from '../ui/lists/PagedList';
import SkeletonList from '../ui/states/SkeletonList';
import Text from '../ui/Text';
import LocalGuides from './LocalGuides';
import NoResults from './NoResults';
import PackageCard from './PackageCard';

const INITIAL_CARD_COUNT = 4;
const RENDERED_SCREEN_COUNT = 7;

/** "Lowest price first · Nearby trips". Empty for the default order. */
function describeSort({ sort }, cards, isNearestFirst, t) {
  if (!sort) return '';
  const hasSeveralCurrencies = cards.some((card) => card.currency !== cards[0].currency);
  return joinDetails(
    t(`results.sorted.${sort}`),
    isNearestFirst && t('results.sorted.nearby'),
    sort === 'price' && hasSeveralCurrencies && t('results.sorted.byCurrency'),
  );
}

/** `query` is from usePackageSearch. `banner` is shown above the results and their skeleton. */
export default function ResultList({
  query,
  filters,
  isNearestFirst,
  banner,
  onScroll,
  onOpenPackage,
  onOpenGuide,
  onClearFilters,
}) {
  const { t } = useTranslation('search');
  const list = useRef(null);
  const { items, firstPage, isPlaceholderData } = query;
  const correctedText = isPlaceholderData ? null : firstPage?.corrected_q;
  const guides = items.length > 0 && !filters.area ? firstPage.guides : [];
  const sortText = items.length > 0 && describeSort(filters, items, isNearestFirst, t);
  const hasHeader = Boolean(banner || correctedText || sortText) || guides.length > 0;

  // The previous results have the totals of the previous party.
  const partySize = isPlaceholderData ? undefined : filters.partySize;

  const renderCard = useCallback(
    ({ item }) => <PackageCard card={item} partySize={partySize} onPress={onOpenPackage} />,
    [partySize, onOpenPackage],
  );

  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filters]);

  const header = (
    <View style={styles.header}>
      {banner}
      {correctedText ? (
        <Banner
          icon={SpellCheck}
          title={t('results.correctedTitle', { text: correctedText })}
          message={t('results.correctedMessage', { text: filters.text })}
        />
      ) : null}
      {guides.length > 0 ? <LocalGuides guides={guides} onPress={onOpenGuide} /> : null}
      {sortText ? <Text variant="secondary">{sortText}</Text> : null}
    </View>
  );
  const skeleton = (
    <>
      {banner ? <View style={styles.skeletonBanner}>{banner}</View> : null}
      <SkeletonList variant="card" style={styles.content} />
    </>
  );
  const footer = query.data?.pages.at(-1).is_truncated ? (
    <Text variant="secondary" align="center">
      {t('results.truncated')}
    </Text>
  ) : null;

  return (
    <PagedList
      ref={list}
      query={query}
      getItems={() => items}
      renderItem={renderCard}
      ListHeaderComponent={hasHeader ? header : null}
      skeleton={skeleton}
      emptyState={
        isPlaceholderData ? null : (
          <NoResults
            filters={filters}
            isRefreshing={query.isFetching}
            onRefresh={query.refetch}
            onClearFilters={onClearFilters}
          />
        )
      }
      footer={footer}
      onScroll={onScroll}
      initialNumToRender={INITIAL_CARD_COUNT}
      windowSize={RENDERED_SCREEN_COUNT}
      contentContainerStyle={styles.content}
    />
  );
}
