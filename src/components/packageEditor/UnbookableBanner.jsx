import { useTranslation } from 'react-i18next';

import Banner from '../ui/Banner';

/** Says why the saved package cannot be booked, with the action that fixes it. */
export default function UnbookableBanner({
  reason,
  isActive,
  onActivate,
  onOpenPayouts,
  onOpenSchedule,
}) {
  const { t } = useTranslation('catalog');
  if (!reason) return null;
  if (reason === 'inactive' && isActive) return <Banner message={t('editor.activeAfterSave')} />;

  const actionsByReason = {
    inactive: { actionLabel: t('editor.activate'), onAction: onActivate },
    payouts_disabled: { actionLabel: t('payouts.title'), onAction: onOpenPayouts },
    no_available_slot: { actionLabel: t('editor.checkSchedule'), onAction: onOpenSchedule },
  };
  return (
    <Banner
      tone="warning"
      message={t(`editor.unbookable.${reason}`)}
      {...actionsByReason[reason]}
    />
  );
}
