import Search from 'lucide-react-native/icons/search';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View, useWindowDimensions } from 'react-native';

import { useServices } from '../../hooks/device/services';
import { useIsShortScreen } from '../../hooks/ui/useIsShortScreen';
import {
  clusterCards,
  getRegionAboveOverlay,
  getRegionAround,
  getRegionEdges,
} from '../../lib/search/mapRegions';
import { formatPackagePrice } from '../../lib/search/packageCards';
import { ATTRIBUTION_HEIGHT, styles } from '../../styles/components/explore/ResultMap.styles';
import Button from '../ui/Button';
import MapStatus from './MapStatus';
import PriceMarker from './PriceMarker';
import SelectedCards from './SelectedCards';

const MAX_MARKED_CARD_COUNT = 100;
const LOAD_TIMEOUT_MS = 10_000;

function createMarker({ lat, lng, cards }, isSelected, t) {
  const price = formatPackagePrice(cards[0]);
  return {
    // A phone draws a marker's view once, so a changed label needs a new id.
    id: `${cards[0].id}|${price}|${cards.length}`,
    lat,
    lng,
    isSelected,
    accessibilityLabel: t('map.marker', { title: cards[0].title, price, count: cards.length }),
    view: <PriceMarker price={price} extraCount={cards.length - 1} isSelected={isSelected} />,
  };
}

/** `query` is from usePackageSearch. The map follows the results unless they are for a map area. */
export default function ResultMap({
  query,
  position,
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
  const windowSize = useWindowDimensions();
  const [mapSize, setMapSize] = useState(windowSize);
  const [camera, setCamera] = useState(null);
  const [selectedCardId, setSelectedCardId] = useState(null);

  const cards = query.items.slice(0, MAX_MARKED_CARD_COUNT);
  const cardIds = cards.map((card) => card.id).join();
  const resultsRegion = getRegionAround(cards.length === 0 && position ? [position] : cards);
  const region = camera?.region ?? resultsRegion;
  const clusters = clusterCards(cards, region, mapSize);
  const selectedCluster = clusters.find((cluster) =>
    cluster.cards.some((card) => card.id === selectedCardId),
  );
  // The card and the search button together would cover a short map.
  const isSearchButtonShown = camera?.isMovedByUser && !(isShortScreen && selectedCluster);
  const markers = clusters.map((cluster) => createMarker(cluster, cluster === selectedCluster, t));

  const showResults = useEffectEvent(() => {
    if (!hasArea && cards.length > 0) map.current?.moveToRegion(resultsRegion);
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

  function selectCard(cardId) {
    Keyboard.dismiss();
    setSelectedCardId(cardId);
  }

  function uncoverSelectedMarker({ nativeEvent: { layout } }) {
    const overlayHeight = layout.height + ATTRIBUTION_HEIGHT;
    const nextRegion = getRegionAboveOverlay(selectedCluster, region, mapSize, overlayHeight);
    if (nextRegion) map.current.moveToRegion(nextRegion);
  }

  function handleRegionChange(nextRegion, { isGesture }) {
    setCamera({ region: nextRegion, isMovedByUser: isGesture });
    if (isGesture && isShortScreen) setSelectedCardId(null);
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
        onMarkerPress={(markerId) => selectCard(markerId.split('|')[0])}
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
        <MapStatus query={query} hasMapFailed={loadState === 'failed'} onShowList={onShowList} />
        {selectedCluster ? (
          <View key={selectedCardId} onLayout={uncoverSelectedMarker}>
            <SelectedCards cards={selectedCluster.cards} onPress={onOpenPackage} />
          </View>
        ) : null}
      </View>
    </View>
  );
}
