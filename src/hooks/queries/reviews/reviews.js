import { keepPreviousData, useMutation, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

import {
  createReview,
  getReviewEligibility,
  listGuideReviews,
  listOwnReviews,
  replyToReview,
} from '../../../lib/api/resources/reviews';
import { replacePageItem } from '../../../lib/cache/pages';
import { useCurrentUser, useRequireSignIn } from '../accounts/session';
import { useInvalidateResources } from '../mutations';
import { usePagedQuery, useScreenQuery } from '../queries';
import { affectedResources, queryKeys } from '../queryKeys';

/** A null `rating` means every rating. The last list stays visible while another rating loads. */
export function useGuideReviews(slug, { rating, packageId }) {
  return usePagedQuery({
    queryKey: queryKeys.reviews.guideList(slug, { rating, packageId }),
    fetchPage: (cursor) => listGuideReviews(slug, { rating, package_id: packageId, cursor }),
    placeholderData: keepPreviousData,
  });
}

export function useOwnReviews(rating) {
  return usePagedQuery({
    queryKey: queryKeys.reviews.ownList(rating),
    fetchPage: (cursor) => listOwnReviews({ rating, cursor }),
    placeholderData: keepPreviousData,
  });
}

/** `subject` is `{ bookingId }` or `{ inviteToken }`. The status depends on who is signed in. */
export function useReviewEligibility(subject) {
  const viewerId = useCurrentUser()?.id;
  return useScreenQuery({
    queryKey: queryKeys.reviews.eligibility(subject, viewerId),
    queryFn: () => getReviewEligibility(subject),
  });
}

/** After a lost response, the refetched eligibility shows whether the review was posted. */
export function useCreateReview(subject) {
  return useMutation({
    mutationFn: (values) => createReview(subject, values),
    onSettled: useInvalidateResources(affectedResources.review),
  });
}

/** Writes the reply into the loaded pages, since a refetch would request each of them in turn. */
export function useReplyToReview() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: replyToReview,
    onSuccess: (review) =>
      queryClient.setQueriesData({ queryKey: queryKeys.reviews.ownLists }, (data) =>
        replacePageItem(data, review),
      ),
    onError: useInvalidateResources(['reviews']),
  });
}

/** Returns `reportReview(review)`, which opens the Report screen, after sign-in when necessary. */
export function useReportReview() {
  const { navigateSignedIn } = useRequireSignIn();
  // A stable function lets the memoized cards of a long list skip rendering.
  return useCallback(
    (review) =>
      navigateSignedIn('Report', {
        targetType: 'review',
        targetId: review.id,
        userId: review.author_id,
        userName: review.author_name,
      }),
    [navigateSignedIn],
  );
}
