import { useCallback, useState } from 'react';

import OfflineBanner from '../../components/ui/states/OfflineBanner';
import Screen from '../../components/ui/layout/Screen';
import CategoryChips from '../../components/explore/CategoryChips';
import ExploreHeader from '../../components/explore/ExploreHeader';
import FilterChips from '../../components/explore/FilterChips';
import LocationBanner from '../../components/explore/LocationBanner';
import ResultList from '../../components/explore/ResultList';
import ResultMap from '../../components/explore/ResultMap';
import SearchField from '../../components/forms/SearchField';
import { usePackageSearch } from '../../hooks/queries/search/search';
import { useDevicePosition } from '../../hooks/device/useDevicePosition';
import { useOfflineStatus } from '../../hooks/device/useOfflineStatus';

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
