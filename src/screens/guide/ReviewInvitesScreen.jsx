import Send from 'lucide-react-native/icons/send';
import { useCallback, useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import BottomBar from '../../components/BottomBar';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import GradientHeader from '../../components/GradientHeader';
import OfflineBanner from '../../components/OfflineBanner';
import ReplySheet from '../../components/reviews/ReplySheet';
import ReviewList from '../../components/reviews/ReviewList';
import Screen from '../../components/Screen';
import { useOwnReviews, useReplyToReview, useReportReview } from '../../hooks/reviews';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useOfflineStatus } from '../../hooks/useOfflineStatus';
import { useOpenSheet } from '../../hooks/useOpenSheet';
import { useSuccessFeedback } from '../../hooks/useSuccessFeedback';

export default function ReviewInvitesScreen({ navigation }) {
  const { t } = useTranslation('reviews');
  const confirmSuccess = useSuccessFeedback();
  const [rating, setRating] = useState(null);
  const query = useOwnReviews(rating);
  const offlineStatus = useOfflineStatus(query);
  const reportReview = useReportReview();
  const reply = useReplyToReview();
  const form = useForm({ defaultValues: { text: '' } });
  const { subject: selectedReview, openName, openSheet, closeSheet } = useOpenSheet();
  // Closing the sheet keeps what was typed, by review id.
  const replyDrafts = useRef(new Map());

  const openReplySheet = useCallback(
    (review) => {
      form.reset({ text: replyDrafts.current.get(review.id) ?? '' });
      openSheet('reply', review);
    },
    [form, openSheet],
  );

  function closeReplySheet() {
    replyDrafts.current.set(selectedReview.id, form.getValues('text'));
    closeSheet();
  }

  const postReply = useFormSubmit(form, async ({ text }) => {
    await reply.mutateAsync({ reviewId: selectedReview.id, text });
    confirmSuccess(t('reply.posted'));
    closeSheet();
  });

  return (
    <Screen>
      <GradientHeader title={t('own.title')} onBack={navigation.goBack} />
      <OfflineBanner {...offlineStatus} />
      <ReviewList
        query={query}
        rating={rating}
        onRatingChange={setRating}
        onReply={openReplySheet}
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
      <ReplySheet
        isOpen={openName === 'reply'}
        review={selectedReview}
        control={form.control}
        error={form.formState.errors.root?.server.message}
        isLoading={reply.isPending}
        onSubmit={postReply}
        onClose={closeReplySheet}
      />
    </Screen>
  );
}
