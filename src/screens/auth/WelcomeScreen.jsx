import ArrowRight from 'lucide-react-native/icons/arrow-right';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import X from 'lucide-react-native/icons/x';
import { useEffect, useEffectEvent, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import FormScrollView from '../../components/forms/FormScrollView';
import TextField from '../../components/forms/TextField';
import ConsentNotice from '../../components/signIn/ConsentNotice';
import EmailField from '../../components/signIn/EmailField';
import WelcomeHero from '../../components/signIn/WelcomeHero';
import Banner from '../../components/ui/Banner';
import Logo from '../../components/ui/Logo';
import Text from '../../components/ui/Text';
import Button from '../../components/ui/controls/Button';
import IconButton from '../../components/ui/controls/IconButton';
import Screen from '../../components/ui/layout/Screen';
import { useOpenPublicPage } from '../../hooks/device/useOpenPublicPage';
import { useFormSubmit } from '../../hooks/forms/useFormSubmit';
import { useSignOut, useSwitchMode } from '../../hooks/queries/accounts/session';
import { useRequestSignInCode } from '../../hooks/queries/accounts/signIn';
import { useIsShortScreen } from '../../hooks/ui/useIsShortScreen';
import { useSessionStore } from '../../stores/sessionStore';
import { styles } from '../../styles/screens/auth/WelcomeScreen.styles';
import { colors, spacing } from '../../styles/theme';

// Keeps the submit button and an error banner above the keyboard.
const KEYBOARD_CLEARANCE = 140;

/** A field's red error text is unreadable on navy, so the screen shows it in a banner. */
function FieldWithoutError({ error, ...props }) {
  return <TextField {...props} aria-invalid={Boolean(error)} />;
}

/** Returns why Welcome is showing: 'start', 'resume' or 'expired'. */
function getPurpose(navigation) {
  if (useSessionStore.getState().isExpired) {
    return 'expired';
  }
  return navigation.canGoBack() ? 'resume' : 'start';
}

export default function WelcomeScreen({ navigation }) {
  const { t } = useTranslation('auth');
  const insets = useSafeAreaInsets();
  const isShortScreen = useIsShortScreen();
  const [purpose] = useState(() => getPurpose(navigation));
  const form = useForm({ defaultValues: { email: useSessionStore.getState().user?.email ?? '' } });
  const requestCode = useRequestSignInCode();
  const switchMode = useSwitchMode();
  const signOut = useSignOut();
  const openPublicPage = useOpenPublicPage();
  const { errors, isSubmitting } = form.formState;
  const buttonTop = insets.top + spacing.sm;
  const errorMessage = errors.email?.message ?? errors.root?.server?.message;

  const submit = useFormSubmit(form, async (values) => {
    const email = values.email.trim();
    await requestCode.mutateAsync({ email });
    navigation.navigate('VerifyCode', { email });
  });

  // The screens underneath belong to the expired session, so going back to them signs out.
  const handleBeforeRemove = useEffectEvent((event) => {
    if (useSessionStore.getState().isExpired) {
      event.preventDefault();
      signOut();
    }
  });
  useEffect(
    () => navigation.addListener('beforeRemove', (event) => handleBeforeRemove(event)),
    [navigation],
  );

  return (
    <Screen style={styles.screen}>
      <FormScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        bounces={false}
        contentContainerStyle={styles.content}
      >
        <WelcomeHero />
        <View style={[styles.form, { paddingBottom: Math.max(insets.bottom, spacing.lg) }]}>
          <Logo size={34} />
          <Text role="heading" variant={isShortScreen ? 'largeTitle' : 'hero'} tone="onHeader">
            {t(`welcome.${purpose}.title`)}
          </Text>
          <Text tone="onHeaderSecondary">{t(`welcome.${purpose}.message`)}</Text>
          <EmailField
            control={form.control}
            component={FieldWithoutError}
            isLabelHidden
            placeholder={t('email.label')}
            returnKeyType="send"
            onSubmitEditing={submit}
            inputStyle={styles.input}
          />
          {errorMessage ? <Banner tone="error" message={errorMessage} /> : null}
          <Button
            variant="accent"
            label={t('welcome.sendCode')}
            isLoading={isSubmitting}
            onPress={submit}
          />
          <View style={styles.links}>
            <Button
              variant="plain"
              color={colors.onHeader}
              label={t('welcome.usePassword')}
              onPress={() =>
                navigation.navigate('PasswordSignIn', { email: form.getValues('email') })
              }
            />
            {purpose === 'start' ? (
              <Button
                variant="plain"
                color={colors.accentSoft}
                icon={ArrowRight}
                label={t('welcome.browse')}
                onPress={() => switchMode('client')}
                style={styles.browseButton}
              />
            ) : null}
          </View>
          <ConsentNotice onOpenPage={openPublicPage} />
        </View>
      </FormScrollView>
      <IconButton
        icon={CircleQuestionMark}
        label={t('account:pages.support')}
        onPress={() => openPublicPage('support')}
        style={[styles.supportButton, { top: buttonTop }]}
      />
      {purpose === 'start' ? null : (
        <IconButton
          icon={X}
          label={t('common:actions.close')}
          onPress={navigation.goBack}
          style={[styles.closeButton, { top: buttonTop }]}
        />
      )}
    </Screen>
  );
}
