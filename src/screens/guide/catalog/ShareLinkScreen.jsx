import Copy from 'lucide-react-native/icons/copy';
import Eye from 'lucide-react-native/icons/eye';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import BottomBar from '../../../components/ui/layout/BottomBar';
import Button from '../../../components/ui/Button';
import GradientHeader from '../../../components/ui/layout/GradientHeader';
import HeaderButton from '../../../components/ui/layout/HeaderButton';
import QueryState from '../../../components/ui/states/QueryState';
import ProfileQrCard from '../../../components/shareLink/ProfileQrCard';
import Screen from '../../../components/ui/layout/Screen';
import SkeletonList from '../../../components/ui/states/SkeletonList';
import Text from '../../../components/ui/Text';
import { useOwnGuideProfile, useMarkLinkShared } from '../../../hooks/queries/catalog/guideProfile';
import { usePublicGuide } from '../../../hooks/queries/catalog/publicGuides';
import { useServices } from '../../../hooks/device/services';
import { useSuccessFeedback } from '../../../hooks/ui/useSuccessFeedback';
import { formatProfileUrl } from '../../../lib/catalog/profileForm';
import { styles } from '../../../styles/screens/guide/catalog/ShareLinkScreen.styles';
import { colors, layout } from '../../../styles/theme';

function ProfileLink({ profile }) {
  const { t } = useTranslation('reviews');
  const { clipboard, share } = useServices();
  const confirmSuccess = useSuccessFeedback();
  const publicGuide = usePublicGuide(profile.slug).data;
  const markLinkShared = useMarkLinkShared();
  const url = profile.profile_url;

  async function copyLink() {
    await clipboard.copyText(url);
    confirmSuccess(t('share.copied'));
    markLinkShared.mutate();
  }

  async function shareLink() {
    await share.shareText({ message: t('share.message'), url });
    markLinkShared.mutate();
  }

  return (
    <>
      <ScrollView contentContainerStyle={layout.content}>
        <ProfileQrCard profile={profile} coverPackage={publicGuide?.packages[0]} />
        <View style={styles.linkRow}>
          <Text selectable variant="bodyStrong" style={styles.link}>
            {formatProfileUrl(url)}
          </Text>
          <Button
            variant="plain"
            icon={Copy}
            color={colors.accentText}
            label={t('actions.copy')}
            onPress={copyLink}
          />
        </View>
        <Text variant="secondary" align="center">
          {t('share.hint')}
        </Text>
      </ScrollView>
      <BottomBar>
        <Button variant="accent" icon={Share} label={t('share.action')} onPress={shareLink} />
      </BottomBar>
    </>
  );
}

export default function ShareLinkScreen({ navigation }) {
  const { t } = useTranslation('reviews');
  const query = useOwnGuideProfile();
  const previewButton = query.data ? (
    <HeaderButton
      icon={Eye}
      label={t('share.preview')}
      onPress={() => navigation.navigate('GuideProfile', { slug: query.data.slug })}
    />
  ) : null;

  return (
    <Screen>
      <GradientHeader title={t('share.title')} onBack={navigation.goBack} actions={previewButton} />
      <QueryState query={query} skeleton={<SkeletonList variant="card" count={1} />}>
        {(profile) => <ProfileLink profile={profile} />}
      </QueryState>
    </Screen>
  );
}
