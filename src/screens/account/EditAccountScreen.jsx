import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import SubmitBar from '../../components/SubmitBar';
import NameField from '../../components/account/NameField';
import DiscardSheet from '../../components/DiscardSheet';
import FormField from '../../components/FormField';
import FormScrollView from '../../components/FormScrollView';
import GradientHeader from '../../components/GradientHeader';
import OfflineBanner from '../../components/OfflineBanner';
import PhoneField from '../../components/PhoneField';
import Screen from '../../components/Screen';
import TextField from '../../components/TextField';
import { useUpdateCurrentUser } from '../../hooks/account';
import { useCurrentUser } from '../../hooks/session';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useOfflineStatus } from '../../hooks/useOfflineStatus';
import { formatPhone } from '../../lib/phone';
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
    await updateUser.mutateAsync({ ...values, phone: values.phone || null });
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
