import { useMutation } from '@tanstack/react-query';
import Ban from 'lucide-react-native/icons/ban';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import BlockUserSheet from '../../components/safety/BlockUserSheet';
import ReportForm from '../../components/safety/ReportForm';
import DiscardSheet from '../../components/sheets/DiscardSheet';
import Button from '../../components/ui/controls/Button';
import BottomBar from '../../components/ui/layout/BottomBar';
import GradientHeader from '../../components/ui/layout/GradientHeader';
import Screen from '../../components/ui/layout/Screen';
import ListCard from '../../components/ui/lists/ListCard';
import EmptyState from '../../components/ui/states/EmptyState';
import OfflineBanner from '../../components/ui/states/OfflineBanner';
import { useServices } from '../../hooks/device/services';
import { useOfflineStatus } from '../../hooks/device/useOfflineStatus';
import { useDiscardGuard } from '../../hooks/forms/useDiscardGuard';
import { useFormSubmit } from '../../hooks/forms/useFormSubmit';
import { useBlockUser, useCreateReport } from '../../hooks/queries/safety/safety';
import { showToast } from '../../lib/toast';
import { layout } from '../../styles/theme';

export default function ReportScreen({ navigation, route }) {
  const { targetType, targetId, userId, userName } = route.params;
  const { t } = useTranslation('safety');
  const { haptics } = useServices();
  const form = useForm({ defaultValues: { reason: null, details: '' } });
  const createReport = useCreateReport();
  const blockUser = useBlockUser();
  const offlineStatus = useOfflineStatus();
  const [isBlockSheetOpen, setIsBlockSheetOpen] = useState(false);
  const isSent = createReport.isSuccess;
  const hasUnsentReason = Boolean(useWatch({ control: form.control, name: 'reason' })) && !isSent;
  const hasUnsentDetails = !isSent && Boolean(form.formState.dirtyFields.details);
  const { allowLeave, sheetProps } = useDiscardGuard(hasUnsentDetails);

  const sendReport = (values) =>
    createReport.mutateAsync({ ...values, target_type: targetType, target_id: targetId });

  const submit = useFormSubmit(form, async (values) => {
    await sendReport(values);
    haptics.notifySuccess();
  });

  // Blocking leaves the screen, so it first sends a report whose reason is chosen.
  const reportAndBlock = useMutation({
    async mutationFn() {
      if (hasUnsentReason) await sendReport(form.getValues());
      await blockUser.mutateAsync(userId);
      return { isReportSent: hasUnsentReason };
    },
  });

  async function openBlockSheet() {
    if (!hasUnsentReason || (await form.trigger())) setIsBlockSheetOpen(true);
  }

  function handleBlocked({ isReportSent }) {
    setIsBlockSheetOpen(false);
    showToast({
      title: t('block.done', { name: userName }),
      message: isReportSent ? t('block.reportSent') : undefined,
    });
    if (hasUnsentDetails && !isReportSent) return;
    allowLeave();
    // The screens under a reported guide or package show the blocked guide.
    if (['guide', 'package'].includes(targetType)) navigation.popToTop();
    else navigation.goBack();
  }

  const blockRow = {
    icon: Ban,
    tone: 'danger',
    title: t('block.action', { name: userName }),
    subtitle: t('block.hint'),
    requiresNetwork: true,
    onPress: openBlockSheet,
  };
  const blockCard = blockUser.isSuccess ? null : <ListCard rows={[blockRow]} />;

  return (
    <Screen>
      <GradientHeader
        title={t(`report.title.${targetType}`)}
        subtitle={t(`report.subtitle.${targetType}`, { name: userName })}
        onBack={navigation.goBack}
      />
      <OfflineBanner {...offlineStatus} />
      {isSent ? (
        <>
          <ScrollView contentContainerStyle={layout.content}>
            <EmptyState
              isSuccess
              icon={ShieldCheck}
              title={t('report.sentTitle')}
              message={t('report.sentMessage', { name: userName })}
            />
            {blockCard}
          </ScrollView>
          <BottomBar>
            <Button label={t('common:actions.done')} onPress={navigation.goBack} />
          </BottomBar>
        </>
      ) : (
        <ReportForm control={form.control} onSubmit={submit}>
          {blockCard}
        </ReportForm>
      )}
      <BlockUserSheet
        isOpen={isBlockSheetOpen}
        userName={userName}
        confirmLabel={t(hasUnsentReason ? 'block.confirmWithReport' : 'block.confirm')}
        mutation={reportAndBlock}
        onConfirm={() => reportAndBlock.mutate(undefined, { onSuccess: handleBlocked })}
        onClose={() => setIsBlockSheetOpen(false)}
      />
      <DiscardSheet {...sheetProps} />
    </Screen>
  );
}
