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
import { useServices } from '../../hooks/services';
import { useOfflineStatus } from '../../hooks/useOfflineStatus';
import { applyFormErrors } from '../../lib/api/errors';
import { showToast } from '../../lib/toast';

export default function ReviewInvitesScreen({ navigation }) {
  const { t } = useTranslation('reviews');
  const { haptics } = useServices();
  const [rating, setRating] = useState(null);
  const query = useOwnReviews(rating);
  const offlineStatus = useOfflineStatus(query);
  const reportReview = useReportReview();
  const reply = useReplyToReview();
  const { reset: resetForm, ...form } = useForm({ defaultValues: { text: '' } });
  const [replySheet, setReplySheet] = useState({ isOpen: false, review: null });
  // Closing the sheet keeps what was typed, by review id.
  const replyDrafts = useRef(new Map());

  const openReplySheet = useCallback(
    (review) => {
      resetForm({ text: replyDrafts.current.get(review.id) ?? '' });
      setReplySheet({ isOpen: true, review });
    },
    [resetForm],
  );

  function closeReplySheet() {
    replyDrafts.current.set(replySheet.review.id, form.getValues('text'));
    setReplySheet({ ...replySheet, isOpen: false });
  }

  function postReply({ text }) {
    reply.mutate(
      { reviewId: replySheet.review.id, text },
      {
        onSuccess() {
          haptics.notifySuccess();
          showToast({ title: t('reply.posted') });
          closeReplySheet();
        },
        onError: (error) => applyFormErrors(form, error),
      },
    );
  }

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
        {...replySheet}
        control={form.control}
        error={form.formState.errors.root?.server.message}
        isLoading={reply.isPending}
        onSubmit={() => form.handleSubmit(postReply)()}
        onClose={closeReplySheet}
      />
    </Screen>
  );
}
