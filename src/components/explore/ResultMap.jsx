import Search from 'lucide-react-native/icons/search';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { useServices } from '../../hooks/device/services';
import { useIsShortScreen } from '../../hooks/ui/useIsShortScreen';
import { formatPackagePrice } from '../../lib/catalog/packagePrices';
import {
  getClusterRegion,
  getRegionAboveOverlay,
  getRegionEdges,
} from '../../lib/search/mapRegions';
import { ATTRIBUTION_HEIGHT, styles } from '../../styles/components/explore/ResultMap.styles';
import Button from '../ui/controls/Button';
import MapStatus from './MapStatus';
import PriceMarker from './PriceMarker';
import SelectedCards from './SelectedCards';

// A press on a larger cluster zooms in, instead of listing its packages.
const MAX_LISTED_CLUSTER_SIZE = 10;
const LOAD_TIMEOUT_MS = 10_000;

/** "+2" for two more packages, and "20+" for at least twenty. */
function formatCount({ package_count: count, is_truncated: isTruncated }) {
  if (isTruncated) return `${count}+`;
  return count > 1 ? `+${count - 1}` : '';
}

function createMarker(cluster, isSelected, t) {
  const { lat, lng, cards, package_count: count } = cluster;
  const price = formatPackagePrice(cards[0]);
  const countLabel = formatCount(cluster);
  const labelKey = cluster.is_truncated ? 'map.truncatedMarker' : 'map.marker';
  return {
    // A phone draws a marker's view once, so a changed label needs a new id.
    id: `${cards[0].id}|${price}|${countLabel}`,
    lat,
    lng,
    isSelected,
    accessibilityLabel: t(labelKey, { title: cards[0].title, price, count }),
    view: <PriceMarker price={price} countLabel={countLabel} isSelected={isSelected} />,
  };
}

/**
 * `query` is from usePackageSearch, and `mapState` from useMapClusters. The map follows the results
 * unless they are for a map area.
 */
export default function ResultMap({
  query,
  mapState,
  hasArea,
  onSearchArea,
  onOpenPackage,
  onShowList,
}) {
  const { t } = useTranslation('search');
  const { MapView } = useServices().map;
  const map = useRef(null);
  const [loadState, setLoadState] = useState('loading');
  const isShortScreen = useIsShortScreen();
  const { mapSize, camera, region, resultsRegion, clusters, selectedCluster } = mapState;
  const { setMapSize, setCamera, setSelectedCard } = mapState;

  const cardIds = query.items.map((card) => card.id).join();
  // The card and the search button together would cover a short map.
  const isSearchButtonShown = camera?.isMovedByUser && !(isShortScreen && selectedCluster);
  const markers = clusters.map((cluster) => createMarker(cluster, cluster === selectedCluster, t));

  const showResults = useEffectEvent(() => {
    if (!hasArea && query.items.length > 0) map.current?.moveToRegion(resultsRegion);
  });
  useEffect(() => {
    showResults();
  }, [cardIds]);

  useEffect(() => {
    if (loadState !== 'loading') return undefined;
    const timer = setTimeout(() => setLoadState('failed'), LOAD_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [loadState]);

  function measureMap({ nativeEvent: { layout } }) {
    if (layout.height > 0) setMapSize(layout);
  }

  function selectCard(card) {
    Keyboard.dismiss();
    setSelectedCard(card);
  }

  function openCluster(markerId) {
    const cluster = clusters[markers.findIndex((marker) => marker.id === markerId)];
    const isLarge = cluster.is_truncated || cluster.package_count > MAX_LISTED_CLUSTER_SIZE;
    const zoomRegion = isLarge && getClusterRegion(cluster, region);
    if (zoomRegion) map.current.moveToRegion(zoomRegion);
    selectCard(zoomRegion ? null : cluster.cards[0]);
  }

  function uncoverSelectedMarker({ nativeEvent: { layout } }) {
    const overlayHeight = layout.height + ATTRIBUTION_HEIGHT;
    const nextRegion = getRegionAboveOverlay(selectedCluster, region, mapSize, overlayHeight);
    if (nextRegion) map.current.moveToRegion(nextRegion);
  }

  function handleRegionChange(nextRegion, { isGesture }) {
    setCamera({ region: nextRegion, isMovedByUser: isGesture });
    if (isGesture && isShortScreen) setSelectedCard(null);
  }

  function searchArea() {
    onSearchArea(getRegionEdges(camera.region));
    setCamera({ ...camera, isMovedByUser: false });
  }

  return (
    <View style={styles.container} onLayout={measureMap}>
      <MapView
        ref={map}
        accessibilityLabel={t('map.label')}
        initialRegion={resultsRegion}
        markers={markers}
        onMarkerPress={openCluster}
        onPress={() => selectCard(null)}
        onRegionChangeComplete={handleRegionChange}
        onLoad={() => setLoadState('loaded')}
        style={styles.map}
      />
      {isSearchButtonShown ? (
        <Button
          isSmall
          requiresNetwork
          icon={Search}
          label={t('map.searchArea')}
          onPress={searchArea}
          style={styles.searchButton}
        />
      ) : null}
      <View style={styles.bottom}>
        <MapStatus
          query={query}
          mapState={mapState}
          hasMapFailed={loadState === 'failed'}
          onShowList={onShowList}
        />
        {selectedCluster ? (
          <View key={mapState.selectedCard.id} onLayout={uncoverSelectedMarker}>
            <SelectedCards
              cards={mapState.selectedCards}
              onPress={onOpenPackage}
              onScrollEnd={mapState.selectionQuery.loadMore}
            />
          </View>
        ) : null}
      </View>
    </View>
  );
}
