import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../../../lib/api/errors';
import Banner from '../Banner';

/** Says why a request failed; nothing without `error`. With `onRetry` it offers Retry. */
export default function ErrorBanner({ error, onRetry }) {
  const { t } = useTranslation();
  if (!error) return null;

  return (
    <Banner
      tone="error"
      message={getErrorMessage(error)}
      actionLabel={onRetry && t('actions.retry')}
      onAction={() => onRetry()}
    />
  );
}
