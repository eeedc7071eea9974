import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { styles } from '../../styles/components/packageDetail/PackageSections.styles';
import ReviewCard from '../reviews/ReviewCard';
import SectionHeader from '../ui/layout/SectionHeader';
import Text from '../ui/Text';
import WaiverNotice from '../waivers/WaiverNotice';
import BookingTerms from './BookingTerms';
import MeetingPointCard from './MeetingPointCard';
import PriceList, { hasPriceList } from './PriceList';

function Section({ children, ...headerProps }) {
  return (
    <View style={styles.section}>
      <SectionHeader {...headerProps} />
      {children}
    </View>
  );
}

/** What a client reads before booking. A section without content is left out. */
export default function PackageSections({ detail, onOpenMaps, onOpenReviews }) {
  const { t } = useTranslation('search');
  const { description, equipment_notes, meeting_point_directions, reviews, guide } = detail;

  return (
    <>
      {hasPriceList(detail) ? (
        <Section title={t('catalog:priceList.title')}>
          <PriceList detail={detail} />
        </Section>
      ) : null}
      {description ? (
        <Section title={t('detail.about')}>
          <Text>{description}</Text>
        </Section>
      ) : null}
      <Section title={t('detail.meetingPoint')}>
        {meeting_point_directions ? <Text>{meeting_point_directions}</Text> : null}
        <MeetingPointCard detail={detail} onOpenMaps={onOpenMaps} />
      </Section>
      {equipment_notes ? (
        <Section title={t('detail.equipment')}>
          <Text>{equipment_notes}</Text>
        </Section>
      ) : null}
      <Section title={t('detail.terms')}>
        <BookingTerms detail={detail} />
        <WaiverNotice waiverText={detail.waiver_text} />
      </Section>
      {reviews.length > 0 ? (
        <Section
          title={t('detail.reviews')}
          actionLabel={t('actions.seeAll')}
          onAction={onOpenReviews}
        >
          {reviews.map((review) => (
            <ReviewCard key={review.id} review={review} guideName={guide.display_name} />
          ))}
        </Section>
      ) : null}
    </>
  );
}
