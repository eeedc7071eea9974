import { useCallback, useRef } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useReplyToReview } from '../queries/reviews/reviews';
import { useFormSubmit } from './useFormSubmit';
import { useOpenSheet } from '../ui/useOpenSheet';
import { useSuccessFeedback } from '../ui/useSuccessFeedback';

/** Returns `openReply(review)` and ReplySheet's props. Closing the sheet keeps the typed text. */
export function useReplyEditor() {
  const { t } = useTranslation('reviews');
  const confirmSuccess = useSuccessFeedback();
  const reply = useReplyToReview();
  const form = useForm({ defaultValues: { text: '' } });
  const { subject: review, openName, openSheet, closeSheet } = useOpenSheet();
  const draftsByReviewId = useRef(new Map());

  const openReply = useCallback(
    (nextReview) => {
      form.reset({ text: draftsByReviewId.current.get(nextReview.id) ?? '' });
      openSheet('reply', nextReview);
    },
    [form, openSheet],
  );

  function closeReply() {
    draftsByReviewId.current.set(review.id, form.getValues('text'));
    closeSheet();
  }

  const postReply = useFormSubmit(form, async ({ text }) => {
    try {
      await reply.mutateAsync({ reviewId: review.id, text });
      confirmSuccess(t('reply.posted'));
    } catch (error) {
      // An earlier attempt lost its response.
      if (error.code !== 'already_replied') throw error;
      confirmSuccess(t('errors.already_replied'));
    }
    closeSheet();
  });

  return {
    openReply,
    sheetProps: {
      isOpen: openName === 'reply',
      review,
      control: form.control,
      isLoading: reply.isPending,
      onSubmit: postReply,
      onClose: closeReply,
    },
  };
}
