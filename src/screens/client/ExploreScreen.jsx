import { useCallback, useState } from 'react';

import OfflineBanner from '../../components/OfflineBanner';
import Screen from '../../components/Screen';
import CategoryChips from '../../components/search/CategoryChips';
import ExploreHeader from '../../components/search/ExploreHeader';
import FilterChips from '../../components/search/FilterChips';
import LocationBanner from '../../components/search/LocationBanner';
import ResultList from '../../components/search/ResultList';
import ResultMap from '../../components/search/ResultMap';
import SearchField from '../../components/search/SearchField';
import { usePackageSearch } from '../../hooks/search';
import { useDevicePosition } from '../../hooks/useDevicePosition';
import { useOfflineStatus } from '../../hooks/useOfflineStatus';

export default function ExploreScreen({ navigation }) {
  const device = useDevicePosition();
  const [filters, setFilters] = useState({});
  const [isNearMeOff, setIsNearMeOff] = useState(false);
  const [isMapShown, setIsMapShown] = useState(false);
  // As the key of SearchField, it discards the typed text when the filters are cleared.
  const [clearCount, setClearCount] = useState(0);

  const position = isNearMeOff ? undefined : device.position;
  const query = usePackageSearch({ ...filters, position }, { enabled: device.isSettled });
  const offlineStatus = useOfflineStatus(query);
  const { date, partySize } = filters;

  function changeFilters(changes) {
    setFilters((current) => ({ ...current, ...changes }));
  }

  function clearFilters() {
    setFilters({});
    setClearCount(clearCount + 1);
  }

  function toggleNearMe() {
    setIsNearMeOff(Boolean(position));
    if (!device.position) device.enableLocation();
  }

  const openPackage = useCallback(
    (card) => navigation.navigate('PackageDetail', { packageId: card.id, date, partySize }),
    [navigation, date, partySize],
  );

  const searchField = (
    <SearchField
      key={clearCount}
      onSearch={(text) => changeFilters({ text })}
      isSearching={query.isPlaceholderData}
    />
  );
  const locationBanner = device.problem && !filters.area && (
    <LocationBanner problem={device.problem} onEnable={toggleNearMe} />
  );

  return (
    <Screen>
      <ExploreHeader
        searchField={searchField}
        isMapShown={isMapShown}
        onToggleMap={() => setIsMapShown(!isMapShown)}
      >
        <FilterChips
          filters={filters}
          isNearMe={Boolean(position)}
          onChange={changeFilters}
          onToggleNearMe={toggleNearMe}
        />
      </ExploreHeader>
      <OfflineBanner {...offlineStatus} />
      <CategoryChips
        category={filters.category}
        onChange={(category) => changeFilters({ category })}
      />
      {isMapShown ? (
        <ResultMap
          query={query}
          position={position}
          hasArea={Boolean(filters.area)}
          onSearchArea={(area) => changeFilters({ area })}
          onOpenPackage={openPackage}
          onShowList={() => setIsMapShown(false)}
        />
      ) : (
        <ResultList
          query={query}
          filters={filters}
          banner={locationBanner}
          onOpenPackage={openPackage}
          onOpenGuide={({ slug }) => navigation.navigate('GuideProfile', { slug })}
          onClearFilters={clearFilters}
        />
      )}
    </Screen>
  );
}
