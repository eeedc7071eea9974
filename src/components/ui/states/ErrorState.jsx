import CloudOff from 'lucide-react-native/icons/cloud-off';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useTranslation } from 'react-i18next';

import Button from '../controls/Button';
import EmptyState from './EmptyState';

/** A failed load. Props: `message` (the cause), `onRetry`, `isRetrying`, and EmptyState's. */
export default function ErrorState({ message, onRetry, isRetrying = false, ...emptyStateProps }) {
  const { t } = useTranslation();
  const retryButton = (
    <Button
      label={t('actions.retry')}
      icon={RotateCw}
      isLoading={isRetrying}
      onPress={() => onRetry()}
    />
  );

  return (
    <EmptyState
      icon={CloudOff}
      title={t('states.errorTitle')}
      message={message}
      action={retryButton}
      {...emptyStateProps}
    />
  );
}
