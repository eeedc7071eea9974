import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../../lib/api/errors';
import ConfirmSheet from '../sheets/ConfirmSheet';

/** Props: `userName`, `error` (an ApiError), `isOpen`, `isLoading`, `onConfirm`, `onClose`. */
export default function BlockUserSheet({ userName, error, ...sheetProps }) {
  const { t } = useTranslation('safety');
  return (
    <ConfirmSheet
      isDestructive
      requiresNetwork
      title={t('block.confirmTitle', { name: userName })}
      message={t('block.confirmMessage')}
      confirmLabel={t('block.confirm')}
      error={error && getErrorMessage(error)}
      {...sheetProps}
    />
  );
}
