import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Platform, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useServices } from '../../../hooks/device/services';
import { styles } from '../../../styles/components/ui/layout/WebPageFrame.styles';
import { colors } from '../../../styles/theme';
import ErrorState from '../states/ErrorState';

/**
 * A payment provider's page in the web view, with its loading and error states. It fills the screen
 * below the header. Props: `url`, `returnUrl`, `onReturn`, `label`, `errorMessage`.
 */
export default function WebPageFrame({ url, returnUrl, onReturn, label, errorMessage }) {
  const { t } = useTranslation();
  const { WebPageView } = useServices();
  const insets = useSafeAreaInsets();
  const [status, setStatus] = useState('loading');

  if (status === 'failed') {
    return <ErrorState isScrollable message={errorMessage} onRetry={() => setStatus('loading')} />;
  }
  return (
    // An edge-to-edge Android window is not resized for the keyboard. The iOS web view avoids it.
    <KeyboardAvoidingView
      behavior="padding"
      enabled={Platform.OS === 'android'}
      style={styles.frame}
    >
      <View style={[styles.frame, { paddingBottom: insets.bottom }]}>
        <WebPageView
          url={url}
          returnUrl={returnUrl}
          accessibilityLabel={label}
          onReturn={onReturn}
          onLoad={() => setStatus((current) => (current === 'loading' ? 'loaded' : current))}
          onError={() => setStatus('failed')}
        />
        {status === 'loading' ? (
          <View style={styles.loading}>
            <ActivityIndicator
              accessible
              accessibilityLabel={t('states.loading')}
              size="large"
              color={colors.textSecondary}
            />
          </View>
        ) : null}
      </View>
    </KeyboardAvoidingView>
  );
}
