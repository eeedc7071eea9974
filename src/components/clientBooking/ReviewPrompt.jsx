import Star from 'lucide-react-native/icons/star';
import { useTranslation } from 'react-i18next';

import { useIsShortScreen } from '../../hooks/ui/useIsShortScreen';
import { getWordingValues } from '../../lib/bookings/bookingText';
import { styles } from '../../styles/components/clientBooking/ReviewPrompt.styles';
import Card from '../ui/Card';
import CoverImage from '../ui/CoverImage';
import Stars from '../ui/Stars';
import Text from '../ui/Text';
import Button from '../ui/controls/Button';
import ListCard from '../ui/lists/ListCard';

/** Invites the client to review a completed `booking`, or shows the rating that they gave. */
export default function ReviewPrompt({ booking, onReview }) {
  const { t } = useTranslation('booking');
  const isShortScreen = useIsShortScreen();
  const values = getWordingValues(booking);

  if (booking.review) {
    const trailing = <Stars rating={booking.review.rating} size={16} />;
    return <ListCard rows={[{ icon: Star, title: t('client.reviewed'), trailing }]} />;
  }
  if (!booking.allowed_actions.includes('review')) return null;
  if (booking.attendance === 'no_show') {
    const row = { icon: Star, title: t('client.writeReview'), requiresNetwork: true };
    return <ListCard rows={[{ ...row, onPress: onReview }]} />;
  }

  return (
    <Card>
      {isShortScreen ? null : (
        <CoverImage photoUrl={booking.cover_url} category={booking.category} style={styles.cover} />
      )}
      <Text variant="heading">{t('client.reviewTitle', values)}</Text>
      <Text variant="secondary">{t('client.reviewMessage', values)}</Text>
      <Button
        requiresNetwork
        variant="accent"
        icon={Star}
        label={t('client.writeReview')}
        onPress={onReview}
      />
    </Card>
  );
}
