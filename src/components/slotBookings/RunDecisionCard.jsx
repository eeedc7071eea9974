import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { styles } from '../../styles/components/slotBookings/RunDecisionCard.styles';
import Card from '../ui/Card';
import Text from '../ui/Text';
import Button from '../ui/controls/Button';

/** Asks about a `slot` below its minimum. `onSelect` receives 'run' or 'cancel'. */
export default function RunDecisionCard({ slot, onSelect }) {
  const { t } = useTranslation('calendar');
  const { guest_count: min, needed_count: count } = slot.minimum;
  const buttonProps = { isSmall: true, requiresNetwork: true, style: styles.button };

  return (
    <Card style={styles.card}>
      <View>
        <Text variant="bodyStrong">{t('minimum.needed', { min, count })}</Text>
        <Text variant="secondary">{t('minimum.decisionHint')}</Text>
      </View>
      <View style={styles.buttons}>
        <Button
          {...buttonProps}
          variant="destructive"
          label={t('minimum.cancel')}
          onPress={() => onSelect('cancel')}
        />
        <Button
          {...buttonProps}
          variant="approve"
          label={t('minimum.run')}
          onPress={() => onSelect('run')}
        />
      </View>
    </Card>
  );
}
