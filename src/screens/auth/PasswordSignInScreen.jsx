import Lock from 'lucide-react-native/icons/lock';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import EmailField from '../../components/account/EmailField';
import Button from '../../components/Button';
import FormErrorBanner from '../../components/FormErrorBanner';
import FormField from '../../components/FormField';
import FormScrollView from '../../components/FormScrollView';
import GradientHeader from '../../components/GradientHeader';
import Screen from '../../components/Screen';
import Text from '../../components/Text';
import { usePasswordSignIn, useRequestSignInCode } from '../../hooks/signIn';
import { useFormSubmit } from '../../hooks/useFormSubmit';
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
        <FormErrorBanner control={form.control} />
        <Button
          variant="accent"
          label={t('password.submit')}
          isLoading={form.formState.isSubmitting}
          onPress={submit}
        />
        <View>
          <Text variant="secondary" align="center">
            {t('password.forgot')}
          </Text>
          <Button
            variant="link"
            label={t('password.useCode')}
            isLoading={requestCode.isPending}
            onPress={switchToCode}
          />
        </View>
      </FormScrollView>
    </Screen>
  );
}
