import { useTranslation } from 'react-i18next';

import Avatar from '../ui/Avatar';
import Card from '../ui/Card';
import ListCard from '../ui/lists/ListCard';
import SectionHeader from '../ui/layout/SectionHeader';
import Text from '../ui/Text';
import GuidePackageRow from './GuidePackageRow';
import ReviewCard from '../reviews/ReviewCard';

function EmptySection({ message }) {
  return (
    <Card>
      <Text tone="secondary">{message}</Text>
    </Card>
  );
}

/** The trips, first reviews and endorsers of a public profile. */
export default function GuideProfileSections({
  guide,
  onOpenPackage,
  onOpenReviews,
  onOpenEndorsers,
  onOpenGuide,
}) {
  const { t } = useTranslation('reviews');
  const { packages, reviews, endorsers, display_name: name } = guide;
  const hasMoreEndorsers = guide.endorsement_count > endorsers.length;
  const endorserActionKey = guide.is_own ? 'endorsers.manage' : 'actions.seeAll';
  const endorserRows = endorsers.map((endorser) => ({
    title: endorser.display_name,
    subtitle: endorser.area_name,
    leading: <Avatar name={endorser.display_name} photoUrl={endorser.photo_url} />,
    onPress: () => onOpenGuide(endorser),
  }));

  return (
    <>
      <SectionHeader title={t('profile.tripsTitle')} />
      {packages.length === 0 ? <EmptySection message={t('profile.noTrips', { name })} /> : null}
      {packages.map((card) => (
        <GuidePackageRow key={card.id} card={card} onPress={() => onOpenPackage(card)} />
      ))}

      <SectionHeader
        title={t('list.title')}
        actionLabel={reviews.length > 0 ? t('actions.seeAll') : undefined}
        onAction={onOpenReviews}
      />
      {reviews.length === 0 ? <EmptySection message={t('profile.noReviews', { name })} /> : null}
      {reviews.map((review) => (
        <ReviewCard key={review.id} review={review} guideName={name} />
      ))}

      {endorsers.length > 0 ? (
        <>
          <SectionHeader
            title={t('profile.endorsedBy', { count: guide.endorsement_count })}
            actionLabel={guide.is_own || hasMoreEndorsers ? t(endorserActionKey) : undefined}
            onAction={onOpenEndorsers}
          />
          <ListCard rows={endorserRows} />
        </>
      ) : null}
    </>
  );
}
