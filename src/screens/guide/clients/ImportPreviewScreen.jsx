import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import ImportEmailCard from '../../../components/imports/ImportEmailCard';
import ImportOverview from '../../../components/imports/ImportOverview';
import ImportResult from '../../../components/imports/ImportResult';
import ImportRowList from '../../../components/imports/ImportRowList';
import ImportRowSheets from '../../../components/imports/ImportRowSheets';
import ImportSettingSheets from '../../../components/imports/ImportSettingSheets';
import Button from '../../../components/ui/controls/Button';
import BottomBar from '../../../components/ui/layout/BottomBar';
import GradientHeader from '../../../components/ui/layout/GradientHeader';
import Screen from '../../../components/ui/layout/Screen';
import ErrorBanner from '../../../components/ui/states/ErrorBanner';
import OfflineBanner from '../../../components/ui/states/OfflineBanner';
import QueryState from '../../../components/ui/states/QueryState';
import SkeletonStack, { SKELETON_HEADING } from '../../../components/ui/states/SkeletonStack';
import { useOfflineStatus } from '../../../hooks/device/useOfflineStatus';
import { useOwnPackages } from '../../../hooks/queries/catalog/packages';
import {
  useCommitImport,
  useImportPreview,
  useUpdateImport,
} from '../../../hooks/queries/clients/imports';
import { useOpenSheet } from '../../../hooks/ui/useOpenSheet';
import {
  formatCommitLabel,
  getImportKind,
  needsDateOrder,
} from '../../../lib/clients/importPreview';
import { showErrorToast } from '../../../lib/errorToast';
import { joinDetails } from '../../../lib/format/text';

const SKELETON = <SkeletonStack blocks={[64, SKELETON_HEADING, 188, SKELETON_HEADING, 132]} />;

function DraftEditor({ navigation, previewQuery, commitImport }) {
  const { t } = useTranslation('clients');
  const { data: preview, refetch } = previewQuery;
  const updateImport = useUpdateImport(preview.id);
  const { items: packages } = useOwnPackages();
  const sheets = useOpenSheet();
  const [sendsReminders, setSendsReminders] = useState(false);
  const isChecking = updateImport.isPending || previewQuery.isFetching;

  const sendChange = (change) => updateImport.mutate(change, { onError: showErrorToast });

  async function submitRow(fix) {
    await updateImport.mutateAsync({ row: fix });
    sheets.closeSheet();
  }

  function commitRows() {
    const params = { send_reminders: sendsReminders, expected_ready_count: preview.counts.ready };
    commitImport.mutate(params, {
      onError: (error) => error.code === 'import_changed' && refetch(),
    });
  }

  function getButtonLabel() {
    if (commitImport.isPending) return t('preview.committing');
    return isChecking ? t('preview.updating') : formatCommitLabel(preview);
  }

  return (
    <>
      <ImportRowList
        preview={preview}
        header={
          <ImportOverview preview={preview} onChange={sendChange} onOpen={sheets.openSheet} />
        }
        readyNotice={
          <ImportEmailCard
            canRemind={preview.rows.some((row) => row.kind === 'booking' && row.client_email)}
            sendsReminders={sendsReminders}
            onChangeReminders={setSendsReminders}
          />
        }
        onOpen={sheets.openSheet}
      />
      <BottomBar>
        <ErrorBanner error={commitImport.error} />
        <Button
          variant="accent"
          label={getButtonLabel()}
          disabled={preview.counts.ready === 0 || needsDateOrder(preview)}
          isLoading={commitImport.isPending || isChecking}
          requiresNetwork
          onPress={commitRows}
        />
      </BottomBar>
      <ImportSettingSheets
        preview={preview}
        column={sheets.subject}
        getSheetProps={sheets.getSheetProps}
        onChange={sendChange}
      />
      {sheets.subject?.row_number ? (
        <ImportRowSheets
          row={sheets.subject}
          packages={packages}
          sheets={sheets}
          onChange={sendChange}
          onSubmitRow={submitRow}
          onCreatePackage={() => navigation.navigate('PackageEditor')}
        />
      ) : null}
    </>
  );
}

/** Params: `importId` of a draft. */
export default function ImportPreviewScreen({ navigation, route }) {
  const { t } = useTranslation('clients');
  const { importId } = route.params;
  const commitImport = useCommitImport(importId);
  const previewQuery = useImportPreview(importId, { enabled: !commitImport.isSuccess });
  const offlineStatus = useOfflineStatus(previewQuery);
  const preview = previewQuery.data;

  function renderContent() {
    if (!commitImport.isSuccess) {
      return (
        <DraftEditor
          navigation={navigation}
          previewQuery={previewQuery}
          commitImport={commitImport}
        />
      );
    }
    return (
      <ImportResult
        summary={commitImport.data}
        leftOutCount={preview.counts.invalid}
        onOpenCalendar={() => navigation.popTo('GuideTabs', { screen: 'Calendar' })}
        onOpenClients={() => navigation.popTo('Clients')}
      />
    );
  }

  return (
    <Screen>
      <GradientHeader
        title={preview ? t(`preview.title.${getImportKind(preview)}`) : t('import.title')}
        subtitle={
          preview &&
          joinDetails(preview.file_name, t('preview.rowCount', { count: preview.rows.length }))
        }
        onBack={navigation.goBack}
      />
      <OfflineBanner {...offlineStatus} />
      <QueryState query={previewQuery} skeleton={SKELETON}>
        {renderContent}
      </QueryState>
    </Screen>
  );
}
