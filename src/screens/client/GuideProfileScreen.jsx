import Ban from 'lucide-react-native/icons/ban';
import Flag from 'lucide-react-native/icons/flag';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import EndorseButton from '../../components/endorsements/EndorseButton';
import GuideHero from '../../components/guideProfile/GuideHero';
import GuideLinks from '../../components/guideProfile/GuideLinks';
import GuideProfileSections from '../../components/guideProfile/GuideProfileSections';
import MessageButton from '../../components/messages/MessageButton';
import Text from '../../components/ui/Text';
import Button from '../../components/ui/controls/Button';
import GradientHeader from '../../components/ui/layout/GradientHeader';
import HeaderButton from '../../components/ui/layout/HeaderButton';
import Screen from '../../components/ui/layout/Screen';
import PullToRefresh from '../../components/ui/lists/PullToRefresh';
import EmptyState from '../../components/ui/states/EmptyState';
import OfflineBanner from '../../components/ui/states/OfflineBanner';
import QueryState from '../../components/ui/states/QueryState';
import SkeletonStack, { SKELETON_HEADING } from '../../components/ui/states/SkeletonStack';
import { useServices } from '../../hooks/device/services';
import { useOfflineStatus } from '../../hooks/device/useOfflineStatus';
import { useRequireSignIn } from '../../hooks/queries/accounts/session';
import { usePublicGuide, useSetEndorsement } from '../../hooks/queries/catalog/publicGuides';
import { styles } from '../../styles/screens/client/GuideProfileScreen.styles';
import { layout } from '../../styles/theme';

const SKELETON = <SkeletonStack blocks={[140, 88, SKELETON_HEADING, 104, 104]} />;

// Past this offset the header's buttons would scroll under the status bar.
const PINNED_HEADER_OFFSET = 24;

function GuideProfile({ guide, query, navigation }) {
  const { t } = useTranslation('reviews');
  const { share } = useServices();
  const { navigateSignedIn } = useRequireSignIn();
  const insets = useSafeAreaInsets();
  const offlineStatus = useOfflineStatus(query);
  const endorsement = useSetEndorsement();
  const [isHeaderPinned, setIsHeaderPinned] = useState(false);
  const name = guide.display_name;

  function shareProfile() {
    share.shareText({ message: t('profile.shareMessage', { name }), url: guide.profile_url });
  }

  function reportGuide() {
    navigateSignedIn('Report', {
      targetType: 'guide',
      targetId: guide.id,
      userId: guide.id,
      userName: name,
    });
  }

  const headerActions = (
    <>
      {guide.is_own ? null : (
        <HeaderButton isIconOnly icon={Flag} label={t('profile.report')} onPress={reportGuide} />
      )}
      <HeaderButton isIconOnly icon={Share} label={t('actions.share')} onPress={shareProfile} />
    </>
  );

  return (
    <Screen>
      <ScrollView
        refreshControl={<PullToRefresh onRefresh={query.refetch} progressViewOffset={insets.top} />}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) =>
          setIsHeaderPinned(nativeEvent.contentOffset.y > PINNED_HEADER_OFFSET)
        }
        contentContainerStyle={{ paddingBottom: insets.bottom }}
      >
        <GradientHeader onBack={navigation.goBack} actions={headerActions}>
          <GuideHero guide={guide} />
        </GradientHeader>
        <OfflineBanner {...offlineStatus} />
        <View style={layout.content}>
          {guide.bio ? <Text>{guide.bio}</Text> : null}
          {guide.served_places.length > 0 ? (
            <Text>
              <Text variant="bodyStrong">{t('profile.servedPlaces')}</Text>
              {` ${guide.served_places.join(', ')}`}
            </Text>
          ) : null}
          <GuideLinks guide={guide} />
          {guide.can_message ? (
            <MessageButton
              isQuestion
              name={name}
              onPress={() => navigateSignedIn('Conversation', { guideSlug: guide.slug })}
            />
          ) : null}
          {guide.can_endorse ? (
            <EndorseButton
              guide={guide}
              isLoading={endorsement.isPending}
              onChange={endorsement.mutate}
            />
          ) : null}
          <GuideProfileSections
            guide={guide}
            onOpenPackage={({ id }) => navigation.push('PackageDetail', { packageId: id })}
            onOpenReviews={() => navigation.push('GuideReviews', { slug: guide.slug })}
            onOpenEndorsers={() =>
              navigation.push('Endorsers', { slug: guide.slug, name, isOwn: guide.is_own })
            }
            onOpenGuide={({ slug }) => navigation.push('GuideProfile', { slug })}
          />
        </View>
      </ScrollView>
      {isHeaderPinned ? (
        <GradientHeader
          title={name}
          onBack={navigation.goBack}
          actions={headerActions}
          style={styles.pinnedHeader}
        />
      ) : null}
    </Screen>
  );
}

export default function GuideProfileScreen({ navigation, route }) {
  const { t } = useTranslation('reviews');
  const query = usePublicGuide(route.params.slug);
  const guide = query.data;
  const isMissing = query.error?.code === 'not_found';

  if (guide && !guide.is_blocked && !isMissing) {
    return <GuideProfile guide={guide} query={query} navigation={navigation} />;
  }

  const renderBlockedState = () => (
    <EmptyState
      isScrollable
      icon={Ban}
      title={t('profile.blockedTitle', { name: guide.display_name })}
      message={t('profile.blockedMessage')}
      action={
        <Button
          label={t('profile.blockedAction')}
          onPress={() => navigation.navigate('BlockedUsers')}
        />
      }
    />
  );

  return (
    <Screen>
      <GradientHeader title={t('profile.title')} onBack={navigation.goBack} />
      {isMissing ? (
        <EmptyState
          isScrollable
          category="hiking"
          title={t('profile.missingTitle')}
          message={t('profile.missingMessage')}
          action={<Button label={t('actions.goBack')} onPress={navigation.goBack} />}
        />
      ) : (
        <QueryState query={query} skeleton={SKELETON}>
          {renderBlockedState}
        </QueryState>
      )}
    </Screen>
  );
}
