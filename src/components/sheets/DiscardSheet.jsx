import { useTranslation } from 'react-i18next';

import ConfirmSheet from './ConfirmSheet';

/** Asks whether to discard edits. It takes the `sheetProps` of `useDiscardGuard`. */
export default function DiscardSheet(sheetProps) {
  const { t } = useTranslation();
  return (
    <ConfirmSheet
      isDestructive
      title={t('discard.title')}
      message={t('discard.message')}
      confirmLabel={t('discard.confirm')}
      cancelLabel={t('discard.cancel')}
      {...sheetProps}
    />
  );
}
