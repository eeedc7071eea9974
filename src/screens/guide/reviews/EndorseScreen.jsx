import SearchX from 'lucide-react-native/icons/search-x';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import EmptyState from '../../../components/ui/states/EmptyState';
import GradientHeader from '../../../components/ui/layout/GradientHeader';
import OfflineBanner from '../../../components/ui/states/OfflineBanner';
import PagedList from '../../../components/ui/lists/PagedList';
import DirectoryGuideRow from '../../../components/endorsements/DirectoryGuideRow';
import Screen from '../../../components/ui/layout/Screen';
import SearchField from '../../../components/forms/SearchField';
import Text from '../../../components/ui/Text';
import { useGuideDirectory, useSetEndorsement } from '../../../hooks/queries/catalog/publicGuides';
import { useOfflineStatus } from '../../../hooks/device/useOfflineStatus';

export default function EndorseScreen({ navigation }) {
  const { t } = useTranslation('reviews');
  const insets = useSafeAreaInsets();
  const [searchText, setSearchText] = useState('');
  const query = useGuideDirectory(searchText);
  const offlineStatus = useOfflineStatus(query);
  const endorsement = useSetEndorsement();

  const openGuide = useCallback(
    ({ slug }) => navigation.navigate('GuideProfile', { slug }),
    [navigation],
  );

  return (
    <Screen style={{ paddingBottom: insets.bottom }}>
      <GradientHeader title={t('endorse.title')} onBack={navigation.goBack}>
        <SearchField
          label={t('endorse.search')}
          placeholder={t('endorse.search')}
          isSearching={query.isPlaceholderData}
          onSearch={setSearchText}
        />
      </GradientHeader>
      <OfflineBanner {...offlineStatus} />
      <PagedList
        query={query}
        ListHeaderComponent={
          query.items.length > 0 ? <Text variant="secondary">{t('endorse.hint')}</Text> : null
        }
        renderItem={({ item }) => (
          <DirectoryGuideRow
            guide={item}
            isSaving={endorsement.isPending && endorsement.variables.slug === item.slug}
            onOpen={openGuide}
            onEndorsementChange={endorsement.mutate}
          />
        )}
        emptyState={
          <EmptyState
            icon={searchText ? SearchX : undefined}
            category="climbing"
            title={t(searchText ? 'endorse.noMatchTitle' : 'endorse.emptyTitle')}
            message={t(searchText ? 'endorse.noMatchMessage' : 'endorse.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
