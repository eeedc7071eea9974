import { useTranslation } from 'react-i18next';

import ConfirmSheet from '../sheets/ConfirmSheet';

/** Asks before running a slot below its minimum. Props: `mutation`, `onDone(title)`, and Sheet's. */
export default function RunSlotSheet({ mutation, onDone, ...sheetProps }) {
  const { t } = useTranslation('calendar');

  return (
    <ConfirmSheet
      title={t('minimum.runTitle')}
      message={t('minimum.runMessage')}
      confirmLabel={t('minimum.runConfirm')}
      cancelLabel={t('minimum.runDismiss')}
      mutation={mutation}
      onConfirm={() =>
        mutation.mutate(undefined, { onSuccess: () => onDone(t('minimum.running')) })
      }
      {...sheetProps}
    />
  );
}
