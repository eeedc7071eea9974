import Star from 'lucide-react-native/icons/star';
import { useTranslation } from 'react-i18next';

import { getWordingValues } from '../../lib/bookingText';
import { styles } from '../../styles/components/booking/ReviewPrompt.styles';
import Button from '../Button';
import Card from '../Card';
import CoverImage from '../CoverImage';
import ListCard from '../ListCard';
import Stars from '../Stars';
import Text from '../Text';

/** Invites the client to review a completed `booking`, or shows the rating that they gave. */
export default function ReviewPrompt({ booking, onReview }) {
  const { t } = useTranslation('booking');
  const values = getWordingValues(booking);

  if (booking.review) {
    const trailing = <Stars rating={booking.review.rating} size={16} />;
    return <ListCard rows={[{ icon: Star, title: t('client.reviewed'), trailing }]} />;
  }
  if (!booking.allowed_actions.includes('review')) return null;

  return (
    <Card>
      <CoverImage photoUrl={booking.cover_url} category={booking.category} style={styles.cover} />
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
