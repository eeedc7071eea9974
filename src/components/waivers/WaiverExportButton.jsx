import Download from 'lucide-react-native/icons/download';
import { useTranslation } from 'react-i18next';

import { useWaiverExport } from '../../hooks/queries/waivers/waivers';
import { showTitledErrorToast } from '../../lib/errorToast';
import Button from '../ui/controls/Button';

/** `filter` is `{ package_id }` or `{ slot_id }`. */
export default function WaiverExportButton({ filter }) {
  const { t } = useTranslation('waivers');
  const waiverExport = useWaiverExport();
  const onError = (error) => showTitledErrorToast(t('export.failed'), error);

  return (
    <Button
      variant="outline"
      icon={Download}
      label={t('export.label')}
      isLoading={waiverExport.isPending}
      requiresNetwork
      onPress={() => waiverExport.mutate(filter, { onError })}
    />
  );
}
