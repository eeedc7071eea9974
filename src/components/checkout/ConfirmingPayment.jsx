import { useTranslation } from 'react-i18next';
import { ActivityIndicator, ScrollView, View } from 'react-native';

import { styles } from '../../styles/components/checkout/ConfirmingPayment.styles';
import { colors } from '../../styles/theme';
import Text from '../ui/Text';
import Button from '../ui/controls/Button';

/** Shown until a payment has an outcome. With `isDelayed` it says where that will appear. */
export default function ConfirmingPayment({ isDelayed, wordingKey = 'confirming', onOpenMyTrips }) {
  const { t } = useTranslation('booking');
  const key = `${wordingKey}.${isDelayed ? 'delayed' : 'initial'}`;

  return (
    <ScrollView contentContainerStyle={styles.content}>
      <View style={styles.circle}>
        <ActivityIndicator
          accessible
          accessibilityLabel={t('states.loading')}
          size="large"
          color={colors.success}
        />
      </View>
      <View aria-live="polite" style={styles.text}>
        <Text role="heading" aria-level={2} variant="title" align="center">
          {t(`${key}.title`)}
        </Text>
        <Text align="center">{t(`${key}.message`)}</Text>
      </View>
      {isDelayed ? (
        <Button
          label={t(`${wordingKey}.openMyTrips`)}
          onPress={onOpenMyTrips}
          style={styles.button}
        />
      ) : null}
    </ScrollView>
  );
}
