import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileUp from 'lucide-react-native/icons/file-up';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import ImportHistory from '../../../components/imports/ImportHistory';
import ImportProgress from '../../../components/imports/ImportProgress';
import ConfirmSheet from '../../../components/sheets/ConfirmSheet';
import Banner from '../../../components/ui/Banner';
import Button from '../../../components/ui/controls/Button';
import BottomBar from '../../../components/ui/layout/BottomBar';
import GradientHeader from '../../../components/ui/layout/GradientHeader';
import Screen from '../../../components/ui/layout/Screen';
import EmptyState from '../../../components/ui/states/EmptyState';
import ErrorBanner from '../../../components/ui/states/ErrorBanner';
import OfflineBanner from '../../../components/ui/states/OfflineBanner';
import { useServices } from '../../../hooks/device/services';
import { useOfflineStatus } from '../../../hooks/device/useOfflineStatus';
import { useOwnPackages } from '../../../hooks/queries/catalog/packages';
import { useCreateImport, useImports, useUndoImport } from '../../../hooks/queries/clients/imports';
import { useOpenSheet } from '../../../hooks/ui/useOpenSheet';
import { useSuccessFeedback } from '../../../hooks/ui/useSuccessFeedback';
import { showErrorToast } from '../../../lib/errorToast';
import { layout } from '../../../styles/theme';

export default function ImportScreen({ navigation }) {
  const { t } = useTranslation('clients');
  const { documents } = useServices();
  const importsQuery = useImports();
  const packagesQuery = useOwnPackages();
  const createImport = useCreateImport();
  const undoImport = useUndoImport();
  const offlineStatus = useOfflineStatus(importsQuery);
  const confirmSuccess = useSuccessFeedback();
  const { subject: undoneImport, openSheet, closeSheet, getSheetProps } = useOpenSheet();

  const openPreview = (importId) => navigation.navigate('ImportPreview', { importId });

  async function chooseFile() {
    const document = await documents.pickDocument().catch(showErrorToast);
    if (document) createImport.mutate(document, { onSuccess: ({ id }) => openPreview(id) });
  }

  function confirmUndone({ kept_booking_count: count }) {
    closeSheet();
    confirmSuccess(t('import.undoDone'), count > 0 ? t('import.keptCount', { count }) : undefined);
  }

  return (
    <Screen>
      <GradientHeader title={t('import.title')} onBack={navigation.goBack} />
      <OfflineBanner {...offlineStatus} />
      <ScrollView contentContainerStyle={layout.content}>
        <EmptyState
          isCompact
          icon={FileSpreadsheet}
          title={t('import.introTitle')}
          message={`${t('import.introMessage')} ${t('import.limits')}`}
        />
        {packagesQuery.isSuccess && packagesQuery.items.length === 0 ? (
          <Banner
            message={t('import.needsPackage')}
            actionLabel={t('import.addPackage')}
            onAction={() => navigation.navigate('PackageEditor')}
          />
        ) : null}
        <ImportHistory
          query={importsQuery}
          onOpenDraft={openPreview}
          onUndo={(summary) => openSheet('undo', summary)}
        />
      </ScrollView>
      <BottomBar>
        <ErrorBanner error={createImport.error} />
        {createImport.isPending ? (
          <ImportProgress fileName={createImport.variables.name} progress={createImport.progress} />
        ) : (
          <Button
            variant="accent"
            icon={FileUp}
            label={t('import.choose')}
            requiresNetwork
            onPress={chooseFile}
          />
        )}
      </BottomBar>
      <ConfirmSheet
        {...getSheetProps('undo')}
        isDestructive
        title={t('import.undoTitle')}
        message={t('import.undoMessage', { fileName: undoneImport?.file_name })}
        confirmLabel={t('import.undoConfirm')}
        mutation={undoImport}
        onConfirm={() => undoImport.mutate(undoneImport.id, { onSuccess: confirmUndone })}
      />
    </Screen>
  );
}
