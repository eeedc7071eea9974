import MessageCircleOff from 'lucide-react-native/icons/message-circle-off';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import ConversationActions from '../../components/messages/ConversationActions';
import ConversationHeader from '../../components/messages/ConversationHeader';
import ConversationMenu from '../../components/messages/ConversationMenu';
import MessageComposer from '../../components/messages/MessageComposer';
import MessageList from '../../components/messages/MessageList';
import CollectSheets from '../../components/payments/CollectSheets';
import BlockUserSheet from '../../components/safety/BlockUserSheet';
import Banner from '../../components/ui/Banner';
import Button from '../../components/ui/controls/Button';
import GradientHeader from '../../components/ui/layout/GradientHeader';
import Screen from '../../components/ui/layout/Screen';
import EmptyState from '../../components/ui/states/EmptyState';
import OfflineBanner from '../../components/ui/states/OfflineBanner';
import QueryState from '../../components/ui/states/QueryState';
import SkeletonStack from '../../components/ui/states/SkeletonStack';
import { useOfflineStatus } from '../../hooks/device/useOfflineStatus';
import { useMessages } from '../../hooks/queries/messages/conversations';
import { useConversationPayment } from '../../hooks/queries/messages/useConversationPayment';
import { useOutbox } from '../../hooks/queries/messages/useOutbox';
import { useBlockUser, useUnblockUser } from '../../hooks/queries/safety/safety';
import { useOpenSheet } from '../../hooks/ui/useOpenSheet';
import { isNotFoundError } from '../../lib/api/errors';
import { showErrorToast } from '../../lib/errorToast';
import { getBookingRouteName } from '../../lib/navigationState';
import { styles } from '../../styles/screens/account/ConversationScreen.styles';
import { spacing } from '../../styles/theme';

// A question, its answer and a reply.
const SKELETON = (
  <SkeletonStack
    blocks={[
      { width: '70%', height: 62 },
      { width: '60%', height: 42, style: { alignSelf: 'flex-end' } },
      { width: '45%', height: 42 },
    ]}
  />
);

function Conversation({ navigation, subject, query }) {
  const { t } = useTranslation('messages');
  const { conversation } = query.firstPage;
  const { role, other_party: otherParty, closed_reason: closedReason } = conversation;
  const name = otherParty.display_name;
  const outbox = useOutbox(subject, conversation, query.items);
  const offlineStatus = useOfflineStatus(query);
  const blockUser = useBlockUser();
  const unblockUser = useUnblockUser();
  const sheets = useOpenSheet();
  const { openSheet, closeWithSuccess, getSheetProps } = sheets;
  const payment = useConversationPayment(query.firstPage.payable_booking_id, sheets);
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, spacing.md);
  const lastReceivedMessage = query.items.find((message) => !message.is_own);

  const openBooking = useCallback(
    (bookingId) => navigation.navigate(getBookingRouteName(role), { bookingId }),
    [navigation, role],
  );

  function addBooking() {
    navigation.navigate('OutsideBooking', {
      conversation: { id: conversation.id, clientName: name, packageId: conversation.package_id },
    });
  }

  const menuActions = {
    profile: () => navigation.push('GuideProfile', { slug: otherParty.slug }),
    package: () => navigation.push('PackageDetail', { packageId: conversation.package_id }),
    report: () =>
      navigation.navigate('Report', {
        targetType: 'message',
        targetId: lastReceivedMessage.id,
        userId: otherParty.id,
        userName: name,
      }),
    block: () => openSheet('block'),
    unblock: () => unblockUser.mutate(otherParty.id, { onError: showErrorToast }),
  };

  function confirmBlock() {
    const onSuccess = () => closeWithSuccess(t('safety:block.done', { name }));
    blockUser.mutate(otherParty.id, { onSuccess });
  }

  function renderBar() {
    if (closedReason) {
      return (
        <Banner
          icon={MessageCircleOff}
          message={t(`closed.${closedReason}`, { name })}
          actionLabel={closedReason === 'blocked' ? t('safety:blocked.unblock') : undefined}
          onAction={menuActions.unblock}
        />
      );
    }
    return (
      <>
        {role === 'guide' && conversation.id ? (
          <ConversationActions
            onAddBooking={addBooking}
            onRequestPayment={payment.requestPayment}
          />
        ) : null}
        <MessageComposer
          recipientName={name}
          text={outbox.draft}
          autoFocus={!subject.conversationId}
          onChangeText={outbox.changeDraft}
          onSend={outbox.sendDraft}
        />
      </>
    );
  }

  return (
    <Screen>
      <ConversationHeader
        conversation={conversation}
        onBack={navigation.goBack}
        onOpenMenu={() => openSheet('menu')}
      />
      <OfflineBanner {...offlineStatus} />
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={spacing.md - paddingBottom}
        style={styles.content}
      >
        <MessageList query={query} outbox={outbox} onOpenBooking={openBooking} />
        <View style={[styles.bar, { paddingBottom }]}>{renderBar()}</View>
      </KeyboardAvoidingView>
      <ConversationMenu
        conversation={conversation}
        canReport={Boolean(lastReceivedMessage)}
        onSelect={(action) => menuActions[action]()}
        {...getSheetProps('menu')}
      />
      {payment.booking ? (
        <CollectSheets
          booking={payment.booking}
          actions={payment.actions}
          getSheetProps={getSheetProps}
        />
      ) : null}
      <BlockUserSheet
        userName={name}
        mutation={blockUser}
        onConfirm={confirmBlock}
        {...getSheetProps('block')}
      />
    </Screen>
  );
}

/** The params are a ConversationSubject of lib/api/resources/messages. */
export default function ConversationScreen({ navigation, route }) {
  const { t } = useTranslation('messages');
  const query = useMessages(route.params);
  const isMissing = isNotFoundError(query.error);

  if (query.data && !isMissing) {
    return <Conversation navigation={navigation} subject={route.params} query={query} />;
  }
  return (
    <Screen>
      <GradientHeader title={t('title')} onBack={navigation.goBack} />
      {isMissing ? (
        <EmptyState
          isScrollable
          icon={MessageCircleOff}
          title={t('missing.title')}
          message={t('missing.message')}
          action={<Button label={t('actions.goBack')} onPress={navigation.goBack} />}
        />
      ) : (
        <QueryState query={query} skeleton={SKELETON} />
      )}
    </Screen>
  );
}
