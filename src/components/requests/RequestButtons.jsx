import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { styles } from '../../styles/components/requests/RequestButtons.styles';
import Banner from '../ui/Banner';
import Button from '../ui/controls/Button';

/** Decline and Approve, or the progress of a capture. Both handlers receive `booking`. */
export default function RequestButtons({ booking, onApprove, onDecline }) {
  const { t } = useTranslation('booking');
  const [isApproving, setIsApproving] = useState(false);

  async function approveRequest() {
    setIsApproving(true);
    await onApprove(booking);
    setIsApproving(false);
  }

  if (booking.is_capturing) {
    return <Banner title={t('requests.capturingTitle')} message={t('requests.capturing')} />;
  }
  if (!booking.allowed_actions.includes('approve')) return null;

  return (
    <View style={styles.row}>
      <Button
        isSmall
        requiresNetwork
        variant="destructive"
        label={t('requests.decline')}
        disabled={isApproving}
        onPress={() => onDecline(booking)}
        style={styles.button}
      />
      <Button
        isSmall
        requiresNetwork
        variant="approve"
        label={t('requests.approve')}
        isLoading={isApproving}
        onPress={approveRequest}
        style={styles.button}
      />
    </View>
  );
}
