import Eye from 'lucide-react-native/icons/eye';
import Flag from 'lucide-react-native/icons/flag';
import { useTranslation } from 'react-i18next';

import Alternatives from '../../components/packageDetail/Alternatives';
import BookingBar from '../../components/packageDetail/BookingBar';
import DetailLayout from '../../components/packageDetail/DetailLayout';
import DetailSkeleton from '../../components/packageDetail/DetailSkeleton';
import GuideSummary from '../../components/packageDetail/GuideSummary';
import PackageNotFound from '../../components/packageDetail/PackageNotFound';
import PackageOverview from '../../components/packageDetail/PackageOverview';
import PackageSections from '../../components/packageDetail/PackageSections';
import SlotSection from '../../components/packageDetail/SlotSection';
import Banner from '../../components/ui/Banner';
import Button from '../../components/ui/controls/Button';
import Screen from '../../components/ui/layout/Screen';
import OfflineBanner from '../../components/ui/states/OfflineBanner';
import QueryState from '../../components/ui/states/QueryState';
import WaitlistOffers from '../../components/waitlist/WaitlistOffers';
import WaitlistSheet from '../../components/waitlist/WaitlistSheet';
import { useServices } from '../../hooks/device/services';
import { useOfflineStatus } from '../../hooks/device/useOfflineStatus';
import { useOpenMaps } from '../../hooks/device/useOpenMaps';
import { useSlotSelection } from '../../hooks/forms/useSlotSelection';
import { useRequireSignIn } from '../../hooks/queries/accounts/session';
import { useWaitlistEntries } from '../../hooks/queries/schedule/waitlists';
import {
  useAlternatives,
  useCachedPackageCard,
  useLaterSlots,
  usePackageDetail,
} from '../../hooks/queries/search/search';
import { useWaitlistSheet } from '../../hooks/ui/useWaitlistSheet';
import { isNotFoundError } from '../../lib/api/errors';
import { listWaitlistSlots } from '../../lib/schedule/waitlists';
import { colors } from '../../styles/theme';

/** The detail in the shape of a card. Only the search that led here knows the distance. */
function createCard(detail, cachedCard) {
  const { slug, area_name } = detail.guide;
  const distance_km = cachedCard?.distance_km;
  return { ...detail, guide_slug: slug, area_name, distance_km };
}

export default function PackageDetailScreen({ navigation, route }) {
  const { packageId, date, partySize } = route.params;
  const { t } = useTranslation('search');
  const { share } = useServices();
  const openMaps = useOpenMaps();
  const { navigateSignedIn } = useRequireSignIn();
  const cachedCard = useCachedPackageCard(packageId);
  const query = usePackageDetail(packageId, date);
  const offlineStatus = useOfflineStatus(query);
  const detail = query.data;
  const laterSlots = useLaterSlots(detail);
  const slots = [...(detail?.slots ?? []), ...(laterSlots.data?.items ?? [])];
  const selection = useSlotSelection(slots, { date, partySize });

  const isNotFound = isNotFoundError(query.error);
  const isClient = detail?.is_owner === false;
  const isDayFull = detail?.unbookable_reason === null && !selection.selectedSlot;
  const fullDate = isDayFull ? selection.viewedDate : undefined;
  const needsAlternatives =
    isNotFound || (isClient && Boolean(detail.unbookable_reason ?? fullDate));
  const alternativesQuery = useAlternatives(packageId, {
    date: fullDate,
    partySize,
    enabled: needsAlternatives,
  });
  const waitlistSlots = isClient
    ? listWaitlistSlots(selection.slots, { date: selection.viewedDate, partySize })
    : [];
  const { entries: waitlistEntries } = useWaitlistEntries({ enabled: waitlistSlots.length > 0 });
  const waitlist = useWaitlistSheet(waitlistEntries);
  const card = detail ? createCard(detail, cachedCard) : cachedCard;
  const cardPhotos = card?.photo_url ? [{ card_url: card.photo_url }] : [];

  const goBack = () => navigation.goBack();
  const openGuideReviews = () => navigation.push('GuideReviews', { slug: card.guide_slug });
  const openPackageReviews = () =>
    navigation.push('GuideReviews', { slug: card.guide_slug, packageId });
  const sharePackage = () => share.shareText({ message: detail.title, url: detail.share_url });

  function openCheckout() {
    const slotId = selection.selectedSlot.id;
    navigation.navigate('Checkout', {
      packageId,
      slotId,
      partySize: partySize && selection.partySize,
    });
  }

  function askGuide() {
    navigateSignedIn('Conversation', { guideSlug: detail.guide.slug, packageId });
  }

  function openReport() {
    const { user_id: userId, display_name: userName } = detail.guide;
    navigateSignedIn('Report', { targetType: 'package', targetId: packageId, userId, userName });
  }

  function refreshDetail() {
    if (laterSlots.isEnabled) laterSlots.refetch();
    return query.refetch();
  }

  const alternatives = needsAlternatives ? (
    <Alternatives
      cards={alternativesQuery.data?.items}
      guideName={detail?.guide.display_name}
      date={fullDate}
      onOpenPackage={({ id }) =>
        navigation.push('PackageDetail', { packageId: id, date: fullDate ?? date, partySize })
      }
    />
  ) : null;

  function renderDetail() {
    return (
      <>
        <GuideSummary
          guide={detail.guide}
          onPress={() => navigation.push('GuideProfile', { slug: detail.guide.slug })}
          onAsk={detail.is_owner ? undefined : askGuide}
        />
        <SlotSection detail={detail} selection={selection} />
        <WaitlistOffers
          slots={waitlistSlots}
          entries={waitlistEntries}
          onPress={(slot) => waitlist.openWaitlist({ slot, title: detail.title, partySize })}
        />
        {alternatives}
        <PackageSections
          detail={detail}
          onOpenMaps={() => openMaps(detail)}
          onOpenReviews={openGuideReviews}
        />
        {detail.is_owner ? null : (
          <Button
            variant="link"
            isSmall
            icon={Flag}
            color={colors.textSecondary}
            label={t('detail.report')}
            onPress={openReport}
          />
        )}
      </>
    );
  }

  if (isNotFound) return <PackageNotFound onBack={goBack}>{alternatives}</PackageNotFound>;
  return (
    <Screen>
      <DetailLayout
        title={card?.title}
        category={card?.category ?? (query.isError ? 'other' : undefined)}
        photos={detail?.photos ?? cardPhotos}
        onBack={goBack}
        onShare={detail && sharePackage}
        onRefresh={refreshDetail}
      >
        {detail?.is_owner ? <Banner icon={Eye} message={t('detail.ownerPreview')} /> : null}
        {card ? <PackageOverview card={card} onOpenReviews={openPackageReviews} /> : null}
        <QueryState
          isCompact
          query={query}
          skeleton={<DetailSkeleton hasOverview={Boolean(card)} />}
        >
          {renderDetail}
        </QueryState>
      </DetailLayout>
      {detail ? <OfflineBanner {...offlineStatus} /> : null}
      {detail || (card && !query.isError) ? (
        <BookingBar
          tripPackage={card}
          slot={selection.selectedSlot}
          onBook={openCheckout}
          onEdit={() => navigation.navigate('PackageEditor', { packageId }, { pop: true })}
        />
      ) : null}
      <WaitlistSheet {...waitlist.sheetProps} />
    </Screen>
  );
}
