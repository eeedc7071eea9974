import { useTranslation } from 'react-i18next';

import ConfirmSheet from '../sheets/ConfirmSheet';

/** Props: `userName`, and ConfirmSheet's. */
export default function BlockUserSheet({ userName, ...sheetProps }) {
  const { t } = useTranslation('safety');
  return (
    <ConfirmSheet
      isDestructive
      title={t('block.confirmTitle', { name: userName })}
      message={t('block.confirmMessage')}
      confirmLabel={t('block.confirm')}
      {...sheetProps}
    />
  );
}
