import Ban from 'lucide-react-native/icons/ban';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import BottomBar from '../../components/ui/layout/BottomBar';
import Button from '../../components/ui/Button';
import DiscardSheet from '../../components/sheets/DiscardSheet';
import EmptyState from '../../components/ui/states/EmptyState';
import GradientHeader from '../../components/ui/layout/GradientHeader';
import ListCard from '../../components/ui/lists/ListCard';
import OfflineBanner from '../../components/ui/states/OfflineBanner';
import BlockUserSheet from '../../components/safety/BlockUserSheet';
import ReportForm from '../../components/safety/ReportForm';
import Screen from '../../components/ui/layout/Screen';
import { useBlockUser, useCreateReport } from '../../hooks/queries/safety/safety';
import { useServices } from '../../hooks/device/services';
import { useDiscardGuard } from '../../hooks/forms/useDiscardGuard';
import { useFormSubmit } from '../../hooks/forms/useFormSubmit';
import { useOfflineStatus } from '../../hooks/device/useOfflineStatus';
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
  const hasUnsentDetails = !isSent && Boolean(form.formState.dirtyFields.details);
  const { sheetProps } = useDiscardGuard(hasUnsentDetails);

  const submit = useFormSubmit(form, async (values) => {
    await createReport.mutateAsync({ ...values, target_type: targetType, target_id: targetId });
    haptics.notifySuccess();
  });

  function handleBlocked() {
    setIsBlockSheetOpen(false);
    showToast({ title: t('block.done', { name: userName }) });
    if (hasUnsentDetails) return;
    // The screens under this one show the blocked guide, unless a review was reported.
    if (targetType === 'review') navigation.goBack();
    else navigation.popToTop();
  }

  const blockRow = {
    icon: Ban,
    tone: 'danger',
    title: t('block.action', { name: userName }),
    subtitle: t('block.hint'),
    requiresNetwork: true,
    onPress: () => setIsBlockSheetOpen(true),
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
        isLoading={blockUser.isPending}
        error={blockUser.error}
        onConfirm={() => blockUser.mutate(userId, { onSuccess: handleBlocked })}
        onClose={() => setIsBlockSheetOpen(false)}
      />
      <DiscardSheet {...sheetProps} />
    </Screen>
  );
}
