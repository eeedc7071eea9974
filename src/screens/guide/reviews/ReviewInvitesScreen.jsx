import Send from 'lucide-react-native/icons/send';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import ReplySheet from '../../../components/reviews/ReplySheet';
import ReviewList from '../../../components/reviews/ReviewList';
import Button from '../../../components/ui/controls/Button';
import BottomBar from '../../../components/ui/layout/BottomBar';
import GradientHeader from '../../../components/ui/layout/GradientHeader';
import Screen from '../../../components/ui/layout/Screen';
import EmptyState from '../../../components/ui/states/EmptyState';
import OfflineBanner from '../../../components/ui/states/OfflineBanner';
import { useOfflineStatus } from '../../../hooks/device/useOfflineStatus';
import { useReplyEditor } from '../../../hooks/forms/useReplyEditor';
import { useOwnReviews, useReportReview } from '../../../hooks/queries/reviews/reviews';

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
