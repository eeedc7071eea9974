import SpellCheck from 'lucide-react-native/icons/spell-check';
import { useCallback, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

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

/** `query` is from usePackageSearch. `banner` is shown above the results and their skeleton. */
export default function ResultList({
  query,
  filters,
  banner,
  onOpenPackage,
  onOpenGuide,
  onClearFilters,
}) {
  const { t } = useTranslation('search');
  const list = useRef(null);
  const { items, firstPage, isPlaceholderData } = query;
  const correctedText = isPlaceholderData ? null : firstPage?.corrected_q;
  const guides = items.length > 0 && !filters.area ? firstPage.guides : [];

  const renderCard = useCallback(
    ({ item }) => <PackageCard card={item} onPress={onOpenPackage} />,
    [onOpenPackage],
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
      ListHeaderComponent={banner || correctedText || guides.length > 0 ? header : null}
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
      initialNumToRender={INITIAL_CARD_COUNT}
      windowSize={RENDERED_SCREEN_COUNT}
      contentContainerStyle={styles.content}
    />
  );
}
