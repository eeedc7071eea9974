import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDebounce } from 'use-debounce';

import EmptyState from '../../components/EmptyState';
import GradientHeader from '../../components/GradientHeader';
import OfflineBanner from '../../components/OfflineBanner';
import PagedList from '../../components/PagedList';
import DirectoryGuideRow from '../../components/reviews/DirectoryGuideRow';
import Screen from '../../components/Screen';
import Text from '../../components/Text';
import TextField from '../../components/TextField';
import { useGuideDirectory, useSetEndorsement } from '../../hooks/publicGuides';
import { useOfflineStatus } from '../../hooks/useOfflineStatus';

const SEARCH_DEBOUNCE_MS = 300;
const MAX_SEARCH_LENGTH = 100;

export default function EndorseScreen({ navigation }) {
  const { t } = useTranslation('reviews');
  const insets = useSafeAreaInsets();
  const [typedText, setTypedText] = useState('');
  const [searchText] = useDebounce(typedText.trim(), SEARCH_DEBOUNCE_MS);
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
        <TextField
          isLabelHidden
          icon={Search}
          label={t('endorse.search')}
          placeholder={t('endorse.search')}
          value={typedText}
          onChange={setTypedText}
          maxLength={MAX_SEARCH_LENGTH}
          autoCorrect={false}
          enterKeyHint="search"
          clearButtonMode="while-editing"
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
