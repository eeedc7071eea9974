import Award from 'lucide-react-native/icons/award';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import EndorserRow from '../../components/endorsements/EndorserRow';
import ConfirmSheet from '../../components/sheets/ConfirmSheet';
import GradientHeader from '../../components/ui/layout/GradientHeader';
import Screen from '../../components/ui/layout/Screen';
import PagedList from '../../components/ui/lists/PagedList';
import EmptyState from '../../components/ui/states/EmptyState';
import OfflineBanner from '../../components/ui/states/OfflineBanner';
import { useOfflineStatus } from '../../hooks/device/useOfflineStatus';
import { useEndorsers, useRemoveEndorser } from '../../hooks/queries/catalog/publicGuides';
import { useOpenSheet } from '../../hooks/ui/useOpenSheet';

/** Params: the endorsed guide's `slug` and `name`, and `isOwn`, which offers Remove. */
export default function EndorsersScreen({ navigation, route }) {
  const { slug, name, isOwn } = route.params;
  const { t } = useTranslation('reviews');
  const insets = useSafeAreaInsets();
  const query = useEndorsers(slug);
  const offlineStatus = useOfflineStatus(query);
  const removal = useRemoveEndorser();
  const { subject: endorser, openSheet, closeWithSuccess, getSheetProps } = useOpenSheet();

  function removeEndorser() {
    removal.mutate(endorser.id, { onSuccess: () => closeWithSuccess(t('endorsers.removed')) });
  }

  return (
    <Screen style={{ paddingBottom: insets.bottom }}>
      <GradientHeader
        title={t('endorsers.title')}
        subtitle={t(isOwn ? 'endorsers.ownSubtitle' : 'endorsers.subtitle', { name })}
        onBack={navigation.goBack}
      />
      <OfflineBanner {...offlineStatus} />
      <PagedList
        query={query}
        renderItem={({ item }) => (
          <EndorserRow
            endorser={item}
            onOpen={() => navigation.push('GuideProfile', { slug: item.slug })}
            onRemove={isOwn ? () => openSheet('remove', item) : undefined}
          />
        )}
        emptyState={
          <EmptyState
            icon={Award}
            title={t('endorsers.emptyTitle')}
            message={t('endorsers.emptyMessage')}
          />
        }
      />
      <ConfirmSheet
        isDestructive
        title={t('endorsers.removeTitle')}
        message={t('endorsers.removeMessage', { name: endorser?.display_name })}
        confirmLabel={t('endorsers.removeConfirm')}
        mutation={removal}
        onConfirm={removeEndorser}
        {...getSheetProps('remove')}
      />
    </Screen>
  );
}
