import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import NameField from '../../components/account/NameField';
import FormField from '../../components/forms/FormField';
import FormScrollView from '../../components/forms/FormScrollView';
import SubmitBar from '../../components/forms/SubmitBar';
import RoleOptions from '../../components/signIn/RoleOptions';
import Button from '../../components/ui/controls/Button';
import GradientHeader from '../../components/ui/layout/GradientHeader';
import Screen from '../../components/ui/layout/Screen';
import { useFormSubmit } from '../../hooks/forms/useFormSubmit';
import { useSignOut } from '../../hooks/queries/accounts/session';
import { useChooseRole } from '../../hooks/queries/accounts/signIn';
import { styles } from '../../styles/screens/auth/AccountForm.styles';

/** An account without a name cannot use the screens underneath, so only a reset leaves this one. */
function preventGoingBack(event) {
  if (event.data.action.type !== 'RESET') {
    event.preventDefault();
  }
}

export default function ChooseRoleScreen({ navigation }) {
  const { t } = useTranslation('auth');
  // A visitor who was on the way to a booking or a review is a client.
  const form = useForm({
    defaultValues: { display_name: '', role: navigation.canGoBack() ? 'client' : null },
  });
  const chooseRole = useChooseRole();
  const signOut = useSignOut();

  const submit = useFormSubmit(form, ({ display_name: displayName, role }) =>
    chooseRole({ displayName, role }),
  );

  useEffect(() => navigation.addListener('beforeRemove', preventGoingBack), [navigation]);

  return (
    <Screen>
      <GradientHeader title={t('role.title')} subtitle={t('role.subtitle')} />
      <FormScrollView contentContainerStyle={styles.content}>
        <NameField control={form.control} hint={t('role.nameHint')} returnKeyType="done" />
        <FormField
          control={form.control}
          name="role"
          rules={{ required: t('role.required') }}
          component={RoleOptions}
          label={t('role.question')}
          hint={t('role.switchHint')}
        />
        <Button variant="link" label={t('role.useOtherEmail')} onPress={signOut} />
      </FormScrollView>
      <SubmitBar
        control={form.control}
        label={t('common:actions.continue')}
        requiresNetwork={false}
        onPress={submit}
      />
    </Screen>
  );
}
