import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import FormScrollView from '../../components/forms/FormScrollView';
import SubmitRow from '../../components/forms/SubmitRow';
import AlternativeAction from '../../components/signIn/AlternativeAction';
import CodeField from '../../components/signIn/CodeField';
import Text from '../../components/ui/Text';
import GradientHeader from '../../components/ui/layout/GradientHeader';
import Screen from '../../components/ui/layout/Screen';
import { useFormSubmit } from '../../hooks/forms/useFormSubmit';
import { useCodeSignIn, useRequestSignInCode } from '../../hooks/queries/accounts/signIn';
import { useCountdown } from '../../hooks/ui/useCountdown';
import { applyFormErrors } from '../../lib/api/errors';
import { showToast } from '../../lib/toast';
import { styles as formStyles } from '../../styles/screens/auth/AccountForm.styles';
import { styles } from '../../styles/screens/auth/VerifyCodeScreen.styles';

const RESEND_DELAY_SECONDS = 30;

export default function VerifyCodeScreen({ navigation, route }) {
  const { t } = useTranslation('auth');
  const { email } = route.params;
  const form = useForm({ defaultValues: { code: '' } });
  const signIn = useCodeSignIn();
  const requestCode = useRequestSignInCode();
  const { secondsLeft, restartCountdown } = useCountdown(RESEND_DELAY_SECONDS);

  const submit = useFormSubmit(form, ({ code }) => signIn.mutateAsync({ email, code }));

  function handleCodeResent() {
    form.reset();
    restartCountdown();
    showToast({ title: t('code.resent') });
  }

  function resendCode() {
    requestCode.mutate(
      { email },
      { onSuccess: handleCodeResent, onError: (error) => applyFormErrors(form, error) },
    );
  }

  return (
    <Screen>
      <GradientHeader title={t('code.title')} onBack={navigation.goBack} />
      <FormScrollView contentContainerStyle={formStyles.content}>
        <View>
          <Text align="center">{t('code.sentTo')}</Text>
          <Text variant="heading" align="center">
            {email}
          </Text>
        </View>
        <CodeField
          control={form.control}
          isLabelHidden
          isLarge
          inputStyle={styles.code}
          onComplete={submit}
          onSubmitEditing={submit}
        />
        <SubmitRow
          control={form.control}
          variant="accent"
          label={t('common:actions.continue')}
          requiresNetwork={false}
          onPress={submit}
        />
        <AlternativeAction
          question={t('code.notReceived')}
          variant={secondsLeft > 0 ? 'plain' : 'link'}
          label={secondsLeft > 0 ? t('code.resendIn', { seconds: secondsLeft }) : t('code.resend')}
          disabled={secondsLeft > 0}
          isLoading={requestCode.isPending}
          onPress={resendCode}
        />
      </FormScrollView>
    </Screen>
  );
}
