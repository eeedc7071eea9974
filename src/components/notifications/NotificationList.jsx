import { useTranslation } from 'react-i18next';

import Button from '../ui/controls/Button';
import PagedList from '../ui/lists/PagedList';
import EmptyState from '../ui/states/EmptyState';
import NotificationCard from './NotificationCard';
import PushDisabledBanner from './PushDisabledBanner';
import PushPermissionCard from './PushPermissionCard';

/**
 * @param {object} props
 * @param {object} props.query The result of `useNotifications()`.
 * @param {object} props.pushPrompt The result of `usePushPrompt()`.
 * @param {'client' | 'guide'} props.mode
 * @param {(notification: object) => void} props.onOpen
 * @param {Function} props.onEmptyAction
 */
export default function NotificationList({ query, pushPrompt, mode, onOpen, onEmptyAction }) {
  const { t } = useTranslation('notifications');

  function renderHeader() {
    if (pushPrompt.isPromptVisible) return <PushPermissionCard {...pushPrompt} />;
    return pushPrompt.isDisabled ? <PushDisabledBanner {...pushPrompt} /> : null;
  }

  return (
    <PagedList
      query={query}
      renderItem={({ item }) => <NotificationCard notification={item} onPress={onOpen} />}
      ListHeaderComponent={renderHeader()}
      emptyState={
        <EmptyState
          category="wildlife"
          isCompact={pushPrompt.isPromptVisible}
          title={t('inbox.emptyTitle')}
          message={t(`inbox.${mode}.emptyMessage`)}
          action={<Button label={t(`inbox.${mode}.emptyAction`)} onPress={onEmptyAction} />}
        />
      }
    />
  );
}
