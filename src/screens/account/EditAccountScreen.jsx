import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import NameField from '../../components/account/NameField';
import FormField from '../../components/forms/FormField';
import FormScrollView from '../../components/forms/FormScrollView';
import PhoneField from '../../components/forms/PhoneField';
import SubmitBar from '../../components/forms/SubmitBar';
import TextField from '../../components/forms/TextField';
import DiscardSheet from '../../components/sheets/DiscardSheet';
import GradientHeader from '../../components/ui/layout/GradientHeader';
import Screen from '../../components/ui/layout/Screen';
import OfflineBanner from '../../components/ui/states/OfflineBanner';
import { useOfflineStatus } from '../../hooks/device/useOfflineStatus';
import { useDiscardGuard } from '../../hooks/forms/useDiscardGuard';
import { useFormSubmit } from '../../hooks/forms/useFormSubmit';
import { useUpdateCurrentUser } from '../../hooks/queries/accounts/account';
import { useCurrentUser } from '../../hooks/queries/accounts/session';
import { pickEdits } from '../../lib/edits';
import { formatPhone } from '../../lib/format/phone';
import { showToast } from '../../lib/toast';
import { styles } from '../../styles/screens/auth/AccountForm.styles';

export default function EditAccountScreen({ navigation }) {
  const { t } = useTranslation('account');
  const user = useCurrentUser();
  const form = useForm({
    defaultValues: { display_name: user.display_name, phone: formatPhone(user.phone) },
  });
  const updateUser = useUpdateCurrentUser();
  const { allowLeave, sheetProps } = useDiscardGuard(form.formState.isDirty);
  const offlineStatus = useOfflineStatus();

  const submit = useFormSubmit(form, async (values) => {
    const edits = pickEdits(form.formState.defaultValues, values);
    await updateUser.mutateAsync(edits.phone === '' ? { ...edits, phone: null } : edits);
    showToast({ title: t('details.saved') });
    allowLeave();
    navigation.goBack();
  });

  return (
    <Screen>
      <GradientHeader title={t('rows.details')} onBack={navigation.goBack} />
      <OfflineBanner {...offlineStatus} />
      <FormScrollView contentContainerStyle={styles.content}>
        <NameField
          control={form.control}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('phone')}
        />
        <FormField
          control={form.control}
          name="phone"
          component={PhoneField}
          label={t('details.phone')}
          hint={t('details.phoneHint')}
        />
        <TextField
          label={t('details.email')}
          hint={t('details.emailHint')}
          value={user.email}
          disabled
        />
      </FormScrollView>
      <SubmitBar control={form.control} label={t('common:actions.save')} onPress={submit} />
      <DiscardSheet {...sheetProps} />
    </Screen>
  );
}
