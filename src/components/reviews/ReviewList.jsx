import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { styles } from '../../styles/components/reviews/ReviewList.styles';
import Chip from '../ui/controls/Chip';
import PagedList from '../ui/lists/PagedList';
import ScrollRow from '../ui/lists/ScrollRow';
import SkeletonStack from '../ui/states/SkeletonStack';
import RatingSummary from './RatingSummary';
import ReviewCard from './ReviewCard';

const SKELETON = <SkeletonStack blocks={[124, { height: 40, width: '80%' }, 144, 144]} />;

function RatingFilter({ breakdown, rating, onChange }) {
  const { t } = useTranslation('reviews');
  const ratings = breakdown.filter((entry) => entry.review_count > 0).map((entry) => entry.rating);
  if (ratings.length < 2 && rating === null) return null;

  return (
    <ScrollRow role="radiogroup" aria-label={t('list.filter')}>
      {[null, ...ratings].map((option) => (
        <Chip
          key={String(option)}
          label={option === null ? t('list.all') : t('list.stars', { count: option })}
          isSelected={option === rating}
          onPress={() => onChange(option)}
        />
      ))}
    </ScrollRow>
  );
}

/**
 * A paged list of reviews under the rating summary and a filter.
 * Props: `query`, `rating` and `onRatingChange` (null is every rating), `emptyState`, `viewerId`
 * (whose own reviews cannot be reported), and ReviewCard's `onReply` and `onReport`.
 */
export default function ReviewList({
  query,
  rating,
  onRatingChange,
  emptyState,
  viewerId,
  onReply,
  onReport,
}) {
  const summary = query.firstPage;
  const guideName = summary?.guide_name;

  const renderReview = useCallback(
    ({ item }) => (
      <ReviewCard
        review={item}
        guideName={guideName}
        onReply={onReply}
        onReport={item.author_id === viewerId ? undefined : onReport}
      />
    ),
    [guideName, viewerId, onReply, onReport],
  );

  const header =
    summary?.rating_count > 0 ? (
      <View style={styles.header}>
        <RatingSummary summary={summary} />
        <RatingFilter
          breakdown={summary.rating_breakdown}
          rating={rating}
          onChange={onRatingChange}
        />
      </View>
    ) : null;

  return (
    <PagedList
      skeleton={SKELETON}
      query={query}
      renderItem={renderReview}
      emptyState={emptyState}
      ListHeaderComponent={header}
    />
  );
}
