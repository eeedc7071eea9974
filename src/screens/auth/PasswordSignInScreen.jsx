import Lock from 'lucide-react-native/icons/lock';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import SubmitRow from '../../components/forms/SubmitRow';
import AlternativeAction from '../../components/signIn/AlternativeAction';
import EmailField from '../../components/signIn/EmailField';
import FormField from '../../components/forms/FormField';
import FormScrollView from '../../components/forms/FormScrollView';
import GradientHeader from '../../components/ui/layout/GradientHeader';
import Screen from '../../components/ui/layout/Screen';
import { usePasswordSignIn, useRequestSignInCode } from '../../hooks/queries/accounts/signIn';
import { useFormSubmit } from '../../hooks/forms/useFormSubmit';
import { applyFormErrors } from '../../lib/api/errors';
import { styles } from '../../styles/screens/auth/AccountForm.styles';

export default function PasswordSignInScreen({ navigation, route }) {
  const { t } = useTranslation('auth');
  const initialEmail = route.params.email;
  const form = useForm({ defaultValues: { email: initialEmail, password: '' } });
  const signIn = usePasswordSignIn();
  const requestCode = useRequestSignInCode();

  const submit = useFormSubmit(form, ({ email, password }) =>
    signIn.mutateAsync({ email: email.trim(), password }),
  );

  async function switchToCode() {
    if (!(await form.trigger('email', { shouldFocus: true }))) {
      return;
    }
    const email = form.getValues('email').trim();
    requestCode.mutate(
      { email },
      {
        onSuccess: () => navigation.navigate('VerifyCode', { email }),
        onError: (error) => applyFormErrors(form, error),
      },
    );
  }

  return (
    <Screen>
      <GradientHeader title={t('password.title')} onBack={navigation.goBack} />
      <FormScrollView contentContainerStyle={styles.content}>
        <EmailField
          control={form.control}
          autoFocus={!initialEmail}
          textContentType="username"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('password')}
        />
        <FormField
          control={form.control}
          name="password"
          rules={{ required: t('password.required') }}
          label={t('password.label')}
          icon={Lock}
          isSecure
          autoFocus={Boolean(initialEmail)}
          autoComplete="current-password"
          returnKeyType="go"
          onSubmitEditing={submit}
        />
        <SubmitRow
          control={form.control}
          variant="accent"
          label={t('password.submit')}
          requiresNetwork={false}
          onPress={submit}
        />
        <AlternativeAction
          question={t('password.forgot')}
          label={t('password.useCode')}
          isLoading={requestCode.isPending}
          onPress={switchToCode}
        />
      </FormScrollView>
    </Screen>
  );
}
