import Merge from 'lucide-react-native/icons/merge';
import Trash from 'lucide-react-native/icons/trash';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import FormField from '../../../components/forms/FormField';
import FormScrollView from '../../../components/forms/FormScrollView';
import FormSkeleton from '../../../components/forms/FormSkeleton';
import PhoneField from '../../../components/forms/PhoneField';
import SubmitBar from '../../../components/forms/SubmitBar';
import ConfirmSheet from '../../../components/sheets/ConfirmSheet';
import DiscardSheet from '../../../components/sheets/DiscardSheet';
import GradientHeader from '../../../components/ui/layout/GradientHeader';
import Screen from '../../../components/ui/layout/Screen';
import ListCard from '../../../components/ui/lists/ListCard';
import OfflineBanner from '../../../components/ui/states/OfflineBanner';
import QueryState from '../../../components/ui/states/QueryState';
import { useOfflineStatus } from '../../../hooks/device/useOfflineStatus';
import { useDiscardGuard } from '../../../hooks/forms/useDiscardGuard';
import { useFormSubmit } from '../../../hooks/forms/useFormSubmit';
import { useClient, useEraseClient, useUpdateClient } from '../../../hooks/queries/clients/clients';
import { useOpenSheet } from '../../../hooks/ui/useOpenSheet';
import { pickEdits } from '../../../lib/edits';
import { formatPhone } from '../../../lib/format/phone';
import { MAX_NAME_LENGTH } from '../../../lib/limits';
import { showToast } from '../../../lib/toast';

// This screen and the erased client's own.
const ERASED_SCREEN_COUNT = 2;

function ClientEditor({ navigation, client }) {
  const { t } = useTranslation('clients');
  const form = useForm({
    defaultValues: {
      name: client.name,
      phone: formatPhone(client.phone),
      email: client.email ?? '',
    },
  });
  const { control } = form;
  const updateClient = useUpdateClient(client.id);
  const eraseClient = useEraseClient(client.id);
  const discardGuard = useDiscardGuard(form.formState.isDirty);
  const { openSheet, closeWithSuccess, getSheetProps } = useOpenSheet();

  const submit = useFormSubmit(form, async (values) => {
    await updateClient.mutateAsync(pickEdits(form.formState.defaultValues, values));
    showToast({ title: t('edit.saved') });
    discardGuard.allowLeave();
    navigation.goBack();
  });

  function leaveErasedClient() {
    closeWithSuccess(t('erase.done'));
    discardGuard.allowLeave();
    navigation.pop(ERASED_SCREEN_COUNT);
  }

  const actionRows = [
    {
      icon: Merge,
      title: t('merge.action'),
      subtitle: t('merge.hint'),
      requiresNetwork: true,
      onPress: () => navigation.replace('MergeClient', { client }),
    },
    {
      icon: Trash,
      tone: 'danger',
      title: t('erase.action'),
      subtitle: t('erase.hint'),
      requiresNetwork: true,
      onPress: () => openSheet('erase'),
    },
  ];

  return (
    <>
      <FormScrollView>
        <FormField
          control={control}
          name="name"
          rules={{ validate: (name) => name.trim() !== '' }}
          label={t('edit.name')}
          maxLength={MAX_NAME_LENGTH}
          autoCapitalize="words"
          autoComplete="off"
          autoCorrect={false}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('phone')}
        />
        <FormField
          control={control}
          name="phone"
          component={PhoneField}
          label={t('edit.phone')}
          autoComplete="off"
        />
        <FormField
          control={control}
          name="email"
          label={t('edit.email')}
          hint={t('edit.emailHint')}
          inputMode="email"
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          returnKeyType="done"
          onSubmitEditing={submit}
        />
        <ListCard rows={actionRows} />
      </FormScrollView>
      <SubmitBar control={control} label={t('actions.save')} onPress={submit} />
      <ConfirmSheet
        {...getSheetProps('erase')}
        isDestructive
        title={t('erase.confirmTitle', { name: client.name })}
        message={t('erase.confirmMessage')}
        confirmLabel={t('erase.action')}
        mutation={eraseClient}
        onConfirm={() => eraseClient.mutate(undefined, { onSuccess: leaveErasedClient })}
      />
      <DiscardSheet {...discardGuard.sheetProps} />
    </>
  );
}

/** Params: `clientId`. */
export default function EditClientScreen({ navigation, route }) {
  const { t } = useTranslation('clients');
  const clientQuery = useClient(route.params.clientId);
  const offlineStatus = useOfflineStatus();

  return (
    <Screen>
      <GradientHeader title={t('edit.title')} onBack={navigation.goBack} />
      <OfflineBanner {...offlineStatus} />
      <QueryState query={clientQuery} skeleton={<FormSkeleton />}>
        {(client) => <ClientEditor navigation={navigation} client={client} />}
      </QueryState>
    </Screen>
  );
}
