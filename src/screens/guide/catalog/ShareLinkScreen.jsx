import Copy from 'lucide-react-native/icons/copy';
import Eye from 'lucide-react-native/icons/eye';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import ProfileQrCard from '../../../components/shareLink/ProfileQrCard';
import ShareTools from '../../../components/shareLink/ShareTools';
import SnippetSheet from '../../../components/shareLink/SnippetSheet';
import Text from '../../../components/ui/Text';
import Button from '../../../components/ui/controls/Button';
import BottomBar from '../../../components/ui/layout/BottomBar';
import GradientHeader from '../../../components/ui/layout/GradientHeader';
import HeaderButton from '../../../components/ui/layout/HeaderButton';
import Screen from '../../../components/ui/layout/Screen';
import QueryState from '../../../components/ui/states/QueryState';
import SkeletonStack from '../../../components/ui/states/SkeletonStack';
import { useServices } from '../../../hooks/device/services';
import { useOwnGuideProfile, useMarkLinkShared } from '../../../hooks/queries/catalog/guideProfile';
import { usePublicGuide, useQrImageExport } from '../../../hooks/queries/catalog/publicGuides';
import { useSuccessFeedback } from '../../../hooks/ui/useSuccessFeedback';
import { formatProfileUrl } from '../../../lib/catalog/profileForm';
import { showTitledErrorToast } from '../../../lib/errorToast';
import { styles } from '../../../styles/screens/guide/catalog/ShareLinkScreen.styles';
import { colors, layout } from '../../../styles/theme';

const SKELETON = <SkeletonStack blocks={[340, 52, 180]} />;

function ProfileLink({ profile }) {
  const { t } = useTranslation('reviews');
  const { browser, clipboard, share } = useServices();
  const confirmSuccess = useSuccessFeedback();
  const publicGuide = usePublicGuide(profile.slug).data;
  const markLinkShared = useMarkLinkShared();
  const qrImageExport = useQrImageExport();
  const [isSnippetOpen, setIsSnippetOpen] = useState(false);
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

  async function openPoster() {
    markLinkShared.mutate();
    await browser.openPage(`${url}/poster`);
  }

  function saveQrImage() {
    qrImageExport.mutate(profile.slug, {
      onSuccess: () => markLinkShared.mutate(),
      onError: (error) => showTitledErrorToast(t('share.qrImageFailed'), error),
    });
  }

  async function copySnippet(snippet) {
    await clipboard.copyText(snippet);
    setIsSnippetOpen(false);
    confirmSuccess(t('share.snippetCopied'));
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
        <ShareTools
          isSavingQrImage={qrImageExport.isPending}
          onOpenPoster={openPoster}
          onSaveQrImage={saveQrImage}
          onOpenSnippet={() => setIsSnippetOpen(true)}
        />
      </ScrollView>
      <BottomBar>
        <Button variant="accent" icon={Share} label={t('share.action')} onPress={shareLink} />
      </BottomBar>
      <SnippetSheet
        isOpen={isSnippetOpen}
        url={url}
        onCopy={copySnippet}
        onClose={() => setIsSnippetOpen(false)}
      />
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
      <QueryState query={query} skeleton={SKELETON}>
        {(profile) => <ProfileLink profile={profile} />}
      </QueryState>
    </Screen>
  );
}
