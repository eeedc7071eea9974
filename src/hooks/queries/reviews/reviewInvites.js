import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { getErrorMessage } from '../../../lib/api/errors';
import {
  inviteBookingClient,
  inviteByPhone,
  listUnreviewedBookings,
} from '../../../lib/api/resources/reviews';
import { showToast } from '../../../lib/toast';
import { i18n } from '../../../locales/i18n';
import { useServices } from '../../device/services';
import { useInvalidateResources } from '../mutations';
import { usePagedQuery } from '../queries';
import { affectedResources, queryKeys } from '../queryKeys';

export function getInviteErrorMessage(error) {
  return error.code === 'rate_limited'
    ? i18n.t('reviews:invite.limitReached', error.details)
    : getErrorMessage(error);
}

function showInviteError(error) {
  const title = i18n.t('reviews:invite.failed');
  showToast({ type: 'error', title, message: getInviteErrorMessage(error) });
}

function createSmsUrl(phone, body) {
  const separator = Platform.OS === 'ios' ? '&' : '?';
  return `sms:${phone}${separator}body=${encodeURIComponent(body)}`;
}

/** Creates an invite, then confirms the server's email or lets the guide send the link. */
function useInviteMutation(options) {
  const { t } = useTranslation('reviews');
  const { haptics, links, share } = useServices();
  const invalidateInviteData = useInvalidateResources(affectedResources.reviewInvite);

  function deliverInvite({ channel, url, sent_to: sentTo, ...invite }) {
    const message = t('invite.message', { title: invite.package_title });
    const shareInvite = () => share.shareText({ message, url });

    haptics.notifySuccess();
    if (invite.email_failure) {
      showToast({
        type: 'info',
        title: t('invite.notEmailed', { name: invite.client_name }),
        message: t(`invite.emailFailures.${invite.email_failure}`),
      });
    }
    if (channel === 'email') {
      showToast({ title: t('invite.emailed', { name: invite.client_name }) });
    } else if (channel === 'sms') {
      // A tablet may have no SMS app.
      links.openUrl(createSmsUrl(sentTo, `${message} ${url}`)).catch(shareInvite);
    } else {
      shareInvite();
    }
  }

  return useMutation({
    ...options,
    onSuccess: deliverInvite,
    onSettled: invalidateInviteData,
  });
}

/** The mutation takes a booking's id, and shows its own failure. */
export function useInviteBookingClient() {
  return useInviteMutation({ mutationFn: inviteBookingClient, onError: showInviteError });
}

export function useInviteByPhone() {
  return useInviteMutation({ mutationFn: inviteByPhone });
}

export function useUnreviewedBookings() {
  return usePagedQuery({
    queryKey: queryKeys.reviews.unreviewedBookings,
    fetchPage: (cursor) => listUnreviewedBookings({ cursor }),
  });
}
