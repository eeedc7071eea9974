import Send from 'lucide-react-native/icons/send';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import BottomBar from '../../components/BottomBar';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import GradientHeader from '../../components/GradientHeader';
import OfflineBanner from '../../components/OfflineBanner';
import ReplySheet from '../../components/reviews/ReplySheet';
import ReviewList from '../../components/reviews/ReviewList';
import Screen from '../../components/Screen';
import { useOwnReviews, useReportReview } from '../../hooks/reviews';
import { useOfflineStatus } from '../../hooks/useOfflineStatus';
import { useReplyEditor } from '../../hooks/useReplyEditor';

export default function ReviewInvitesScreen({ navigation }) {
  const { t } = useTranslation('reviews');
  const [rating, setRating] = useState(null);
  const query = useOwnReviews(rating);
  const offlineStatus = useOfflineStatus(query);
  const reportReview = useReportReview();
  const replyEditor = useReplyEditor();

  return (
    <Screen>
      <GradientHeader title={t('own.title')} onBack={navigation.goBack} />
      <OfflineBanner {...offlineStatus} />
      <ReviewList
        query={query}
        rating={rating}
        onRatingChange={setRating}
        onReply={replyEditor.openReply}
        onReport={reportReview}
        emptyState={
          <EmptyState
            category="wildlife"
            title={t('list.emptyTitle')}
            message={t('own.emptyMessage')}
          />
        }
      />
      <BottomBar>
        <Button
          variant="accent"
          icon={Send}
          requiresNetwork
          label={t('invite.title')}
          onPress={() => navigation.navigate('InviteToReview')}
        />
      </BottomBar>
      <ReplySheet {...replyEditor.sheetProps} />
    </Screen>
  );
}
