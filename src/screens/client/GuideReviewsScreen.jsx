import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import EmptyState from '../../components/ui/states/EmptyState';
import GradientHeader from '../../components/ui/layout/GradientHeader';
import OfflineBanner from '../../components/ui/states/OfflineBanner';
import ReviewList from '../../components/reviews/ReviewList';
import Screen from '../../components/ui/layout/Screen';
import { useGuideReviews, useReportReview } from '../../hooks/queries/reviews/reviews';
import { useCurrentUser } from '../../hooks/queries/accounts/session';
import { useOfflineStatus } from '../../hooks/device/useOfflineStatus';

export default function GuideReviewsScreen({ navigation, route }) {
  const { t } = useTranslation('reviews');
  const insets = useSafeAreaInsets();
  const viewer = useCurrentUser();
  const [rating, setRating] = useState(null);
  const query = useGuideReviews(route.params.slug, rating);
  const offlineStatus = useOfflineStatus(query);
  const reportReview = useReportReview();
  const name = query.firstPage?.guide_name;

  return (
    <Screen style={{ paddingBottom: insets.bottom }}>
      <GradientHeader
        title={name ? t('list.guideTitle', { name }) : t('list.title')}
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
