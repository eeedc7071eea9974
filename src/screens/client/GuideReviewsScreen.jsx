import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import ReviewList from '../../components/reviews/ReviewList';
import GradientHeader from '../../components/ui/layout/GradientHeader';
import Screen from '../../components/ui/layout/Screen';
import EmptyState from '../../components/ui/states/EmptyState';
import OfflineBanner from '../../components/ui/states/OfflineBanner';
import { useOfflineStatus } from '../../hooks/device/useOfflineStatus';
import { useCurrentUser } from '../../hooks/queries/accounts/session';
import { useGuideReviews, useReportReview } from '../../hooks/queries/reviews/reviews';

/** Params: the guide's `slug`, and a `packageId` for the reviews behind that package's rating. */
export default function GuideReviewsScreen({ navigation, route }) {
  const { t } = useTranslation('reviews');
  const insets = useSafeAreaInsets();
  const viewer = useCurrentUser();
  const [rating, setRating] = useState(null);
  const { slug, packageId } = route.params;
  const query = useGuideReviews(slug, { rating, packageId });
  const offlineStatus = useOfflineStatus(query);
  const reportReview = useReportReview();
  const name = query.firstPage?.guide_name;

  return (
    <Screen style={{ paddingBottom: insets.bottom }}>
      <GradientHeader
        title={name ? t('list.guideTitle', { name }) : t('list.title')}
        subtitle={query.firstPage?.package_title}
        onBack={navigation.goBack}
      />
      <OfflineBanner {...offlineStatus} />
      <ReviewList
        query={query}
        rating={rating}
        onRatingChange={setRating}
        viewerId={viewer?.id}
        onReport={reportReview}
        emptyState={
          <EmptyState
            category="wildlife"
            title={t('list.emptyTitle')}
            message={t('list.emptyMessage', { name })}
          />
        }
      />
    </Screen>
  );
}
