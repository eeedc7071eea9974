import Send from 'lucide-react-native/icons/send';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import BottomBar from '../../../components/ui/layout/BottomBar';
import Button from '../../../components/ui/Button';
import EmptyState from '../../../components/ui/states/EmptyState';
import GradientHeader from '../../../components/ui/layout/GradientHeader';
import OfflineBanner from '../../../components/ui/states/OfflineBanner';
import ReplySheet from '../../../components/reviews/ReplySheet';
import ReviewList from '../../../components/reviews/ReviewList';
import Screen from '../../../components/ui/layout/Screen';
import { useOwnReviews, useReportReview } from '../../../hooks/queries/reviews/reviews';
import { useOfflineStatus } from '../../../hooks/device/useOfflineStatus';
import { useReplyEditor } from '../../../hooks/forms/useReplyEditor';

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
