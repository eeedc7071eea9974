import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import FormField from '../../components/forms/FormField';
import FormScrollView from '../../components/forms/FormScrollView';
import SubmitBar from '../../components/forms/SubmitBar';
import DiscardSheet from '../../components/sheets/DiscardSheet';
import CodeField from '../../components/signIn/CodeField';
import Banner from '../../components/ui/Banner';
import Text from '../../components/ui/Text';
import Button from '../../components/ui/controls/Button';
import GradientHeader from '../../components/ui/layout/GradientHeader';
import Screen from '../../components/ui/layout/Screen';
import OfflineBanner from '../../components/ui/states/OfflineBanner';
import { useOfflineStatus } from '../../hooks/device/useOfflineStatus';
import { useDiscardGuard } from '../../hooks/forms/useDiscardGuard';
import { useFormSubmit } from '../../hooks/forms/useFormSubmit';
import { useSetPassword } from '../../hooks/queries/accounts/account';
import { useCurrentUser } from '../../hooks/queries/accounts/session';
import { useRenewSession, useRequestSignInCode } from '../../hooks/queries/accounts/signIn';
import { applyFormErrors, getFieldErrorMessage } from '../../lib/api/errors';
import { MIN_PASSWORD_LENGTH } from '../../lib/limits';
import { showToast } from '../../lib/toast';
import { styles } from '../../styles/screens/auth/AccountForm.styles';

function validatePassword(password) {
  return (
    password.length >= MIN_PASSWORD_LENGTH ||
    getFieldErrorMessage({ code: 'too_short', limit: MIN_PASSWORD_LENGTH })
  );
}

/** The server needs the current password or a recent emailed code; the form asks for either. */
export default function SetPasswordScreen({ navigation }) {
  const { t } = useTranslation('account');
  const { email, has_password: hasPassword } = useCurrentUser();
  const [isCodeRequired, setIsCodeRequired] = useState(false);
  const form = useForm({ defaultValues: { current_password: '', password: '', code: '' } });
  const setPassword = useSetPassword();
  const requestCode = useRequestSignInCode();
  const renewSession = useRenewSession();
  const { allowLeave, sheetProps } = useDiscardGuard(form.formState.isDirty);
  const offlineStatus = useOfflineStatus();

  async function sendCode() {
    await requestCode.mutateAsync({ email });
    form.setValue('code', '');
    setIsCodeRequired(true);
  }

  function resendCode() {
    sendCode().then(
      () => showToast({ title: t('auth:code.resent') }),
      (error) => applyFormErrors(form, error),
    );
  }

  const submit = useFormSubmit(form, async ({ code, ...passwords }) => {
    if (isCodeRequired) {
      await renewSession.mutateAsync({ email, code });
      setIsCodeRequired(false);
    }
    try {
      await setPassword.mutateAsync(passwords);
    } catch (error) {
      if (error.fields?.current_password?.code === 'verification_required') {
        return sendCode();
      }
      throw error;
    }
    showToast({ title: t('password.saved') });
    allowLeave();
    navigation.goBack();
  });

  return (
    <Screen>
      <GradientHeader
        title={t(hasPassword ? 'password.changeTitle' : 'password.setTitle')}
        onBack={navigation.goBack}
      />
      <OfflineBanner {...offlineStatus} />
      <FormScrollView contentContainerStyle={styles.content}>
        <Text>{t('password.intro')}</Text>
        {hasPassword && !isCodeRequired ? (
          <FormField
            control={form.control}
            name="current_password"
            label={t('password.current')}
            hint={t('password.currentHint')}
            isSecure
            autoComplete="current-password"
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => form.setFocus('password')}
          />
        ) : null}
        <FormField
          control={form.control}
          name="password"
          rules={{ validate: validatePassword }}
          label={t('password.new')}
          hint={t('password.newHint', { limit: MIN_PASSWORD_LENGTH })}
          isSecure
          autoComplete="new-password"
          returnKeyType="done"
          onSubmitEditing={submit}
        />
        {isCodeRequired ? (
          <>
            <Banner message={t('password.codeSent', { email })} />
            <CodeField control={form.control} onComplete={submit} />
            <Button
              variant="link"
              label={t('auth:code.resend')}
              isLoading={requestCode.isPending}
              requiresNetwork
              onPress={resendCode}
            />
          </>
        ) : null}
      </FormScrollView>
      <SubmitBar control={form.control} label={t('password.save')} onPress={submit} />
      <DiscardSheet {...sheetProps} />
    </Screen>
  );
}
