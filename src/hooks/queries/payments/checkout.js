import { useNavigation } from '@react-navigation/native';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ApiError, isOutcomeUnknown } from '../../../lib/api/errors';
import { completeCheckout, createCheckout } from '../../../lib/api/resources/checkouts';
import { showTitledErrorToast } from '../../../lib/errorToast';
import { useServices } from '../../device/services';
import { useIdempotentMutation, useInvalidateBookingData } from '../mutations';
import { queryKeys } from '../queryKeys';

const RETRY_DELAY_STEP_MS = 1000;
const MAX_RETRY_DELAY_MS = 5000;
const UNRESOLVED_STATUSES = [202, 429];
/** After these errors the checkout is still open, so the next attempt continues it. */
const RESUMABLE_ERROR_CODES = ['card_declined', 'payment_incomplete', 'unauthenticated'];

async function getCheckoutBooking(checkoutId) {
  const booking = await completeCheckout(checkoutId);
  if (booking) return booking;
  const message = `checkout ${checkoutId} has no outcome yet`;
  throw new ApiError({ status: 202, code: 'payment_in_progress', message });
}

/** Repeats the request until the server gives an outcome, also after the user leaves the screen. */
export function useCompleteCheckout(failureTitle) {
  const { t } = useTranslation('booking');
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const invalidateBookingData = useInvalidateBookingData();

  return useMutation({
    mutationFn: getCheckoutBooking,
    retry: (failureCount, error) =>
      isOutcomeUnknown(error) || UNRESOLVED_STATUSES.includes(error.status),
    retryDelay: (failureCount) =>
      Math.min((failureCount + 1) * RETRY_DELAY_STEP_MS, MAX_RETRY_DELAY_MS),
    onError(error) {
      invalidateBookingData();
      if (!navigation.isFocused())
        showTitledErrorToast(failureTitle ?? t('confirming.failed'), error);
    },
    onSuccess(booking) {
      queryClient.setQueryData(queryKeys.bookings.detail(booking.id), booking);
      invalidateBookingData();
    },
  });
}

/**
 * Runs a payment. `step` goes from 'form' through 'card' (skipped when free, and when the gateway
 * asks for the system browser) to 'confirming', which ends in `onBooked(booking)` or returns to
 * 'form' with `error`.
 *
 * - `startPayment(input)` takes the input of `openCheckout`, and rejects when it is refused.
 * - `leaveCardPage()` asks for the outcome however the page ended: the card may have gone through.
 */
export function useCheckoutPayment({ onBooked, openCheckout = createCheckout, failureTitle }) {
  const { browser, haptics } = useServices();
  const [cardPage, setCardPage] = useState(null);
  const openCheckoutRef = useRef(null);
  const completion = useCompleteCheckout(failureTitle);
  const browserFlow = useMutation({
    mutationFn: (url) =>
      browser.openFlow(url).catch(({ message }) => {
        throw new ApiError({ code: 'unknown', message });
      }),
  });
  const creation = useIdempotentMutation({
    mutationFn: openCheckout,
    // An unpaid checkout has no effect, so other values simply open another.
    getSubjectId: JSON.stringify,
    onError: useInvalidateBookingData(),
  });

  function confirmPayment(checkout) {
    completion.mutate(checkout.id, {
      onSuccess(booking) {
        haptics.notifySuccess();
        onBooked(booking);
      },
      onError(error) {
        if (!RESUMABLE_ERROR_CODES.includes(error.code)) openCheckoutRef.current = null;
        if (error.code !== 'payment_incomplete') haptics.notifyError();
      },
    });
  }

  function clearError() {
    creation.reset();
    browserFlow.reset();
    completion.reset();
  }

  async function startPayment(input) {
    clearError();
    const serializedInput = JSON.stringify(input);
    if (openCheckoutRef.current?.serializedInput !== serializedInput) {
      openCheckoutRef.current = { serializedInput, checkout: await creation.mutateAsync(input) };
    }
    const { checkout } = openCheckoutRef.current;
    if (!checkout.checkout_url) {
      confirmPayment(checkout);
    } else if (checkout.presentation_mode === 'browser') {
      await browserFlow.mutateAsync(checkout.checkout_url);
      confirmPayment(checkout);
    } else {
      setCardPage(checkout);
    }
  }

  function leaveCardPage() {
    setCardPage(null);
    confirmPayment(cardPage);
  }

  function getStep() {
    if (completion.isPending || completion.isSuccess) return 'confirming';
    return cardPage ? 'card' : 'form';
  }

  return {
    step: getStep(),
    cardPage,
    isDelayed: completion.failureCount > 0,
    error: creation.error ?? browserFlow.error ?? completion.error,
    startPayment,
    leaveCardPage,
    clearError,
  };
}
