import { useCallback, useState } from 'react';

import CategoryChips from '../../components/explore/CategoryChips';
import ExploreHeader from '../../components/explore/ExploreHeader';
import FilterChips from '../../components/explore/FilterChips';
import FilterSheet from '../../components/explore/FilterSheet';
import LocationBanner from '../../components/explore/LocationBanner';
import ResultList from '../../components/explore/ResultList';
import ResultMap from '../../components/explore/ResultMap';
import SearchField from '../../components/forms/SearchField';
import Screen from '../../components/ui/layout/Screen';
import OfflineBanner from '../../components/ui/states/OfflineBanner';
import { useDevicePosition } from '../../hooks/device/useDevicePosition';
import { useOfflineStatus } from '../../hooks/device/useOfflineStatus';
import { usePackageSearch } from '../../hooks/queries/search/search';
import { useCollapseOnScroll } from '../../hooks/ui/useCollapseOnScroll';
import { useMapClusters } from '../../hooks/ui/useMapClusters';
import { useOpenSheet } from '../../hooks/ui/useOpenSheet';
import { countSheetFilters } from '../../lib/search/filters';

/** A component of its own, so that the map's state and requests end when the list is shown. */
function ExploreMap({ query, filters, position, ...mapProps }) {
  const mapState = useMapClusters({ cards: query.items, filters, position });
  return (
    <ResultMap query={query} mapState={mapState} hasArea={Boolean(filters.area)} {...mapProps} />
  );
}

export default function ExploreScreen({ navigation }) {
  const device = useDevicePosition();
  const [filters, setFilters] = useState({});
  const [isNearMeOff, setIsNearMeOff] = useState(false);
  const [isMapShown, setIsMapShown] = useState(false);
  // As the key of SearchField, it discards the typed text when the filters are cleared.
  const [clearCount, setClearCount] = useState(0);
  const { isCollapsed, expandHeader, handleScroll } = useCollapseOnScroll();
  const { openSheet, getSheetProps } = useOpenSheet();

  const position = isNearMeOff ? undefined : device.position;
  const query = usePackageSearch({ ...filters, position }, { enabled: device.isSettled });
  const offlineStatus = useOfflineStatus(query);
  const { date, partySize } = filters;
  const isNearestFirst = Boolean(position) && !filters.area;

  function changeFilters(changes) {
    setFilters((current) => ({ ...current, ...changes }));
    expandHeader();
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
        isCollapsed={isCollapsed}
        onExpand={expandHeader}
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
      {isCollapsed ? null : (
        <CategoryChips
          category={filters.category}
          onChange={(category) => changeFilters({ category })}
          filterCount={countSheetFilters(filters)}
          onOpenFilters={() => openSheet('filters')}
        />
      )}
      {isMapShown ? (
        <ExploreMap
          query={query}
          filters={filters}
          position={position}
          onSearchArea={(area) => changeFilters({ area })}
          onOpenPackage={openPackage}
          onShowList={() => setIsMapShown(false)}
        />
      ) : (
        <ResultList
          query={query}
          filters={filters}
          isNearestFirst={isNearestFirst}
          banner={locationBanner}
          onScroll={handleScroll}
          onOpenPackage={openPackage}
          onOpenGuide={({ slug }) => navigation.navigate('GuideProfile', { slug })}
          onClearFilters={clearFilters}
        />
      )}
      <FilterSheet
        {...getSheetProps('filters')}
        filters={filters}
        isNearestFirst={isNearestFirst}
        onChange={changeFilters}
      />
    </Screen>
  );
}
