import { useState } from 'react';
import { useWindowDimensions } from 'react-native';

import {
  findCardCluster,
  getRegionAround,
  getVisibleEdges,
  mergeClusters,
  pickEdges,
} from '../../lib/search/mapRegions';
import { usePackageClusters, usePackageSearch } from '../queries/search/search';

const MAX_FRAMED_CARD_COUNT = 100;

/** The state behind ResultMap. The map opens on `cards`, and marks every match that is in view. */
export function useMapClusters({ cards, filters, position }) {
  const windowSize = useWindowDimensions();
  const [mapSize, setMapSize] = useState(windowSize);
  const [camera, setCamera] = useState(null);
  // A card outlasts the clusters, which change with the zoom.
  const [selectedCard, setSelectedCard] = useState(null);

  const framedCards = cards.slice(0, MAX_FRAMED_CARD_COUNT);
  const resultsRegion = getRegionAround(cards.length === 0 && position ? [position] : framedCards);
  const region = camera?.region ?? resultsRegion;
  const clustersQuery = usePackageClusters(filters, getVisibleEdges(region, mapSize));
  const clusters = mergeClusters(clustersQuery.data?.items ?? [], region, mapSize);

  const selectedCluster = selectedCard && findCardCluster(clusters, selectedCard);
  const selectionQuery = usePackageSearch(
    { ...filters, position, area: selectedCluster ? pickEdges(selectedCluster) : undefined },
    { enabled: Boolean(selectedCluster) },
  );
  const hasLoadedSelection = !selectionQuery.isPlaceholderData && selectionQuery.items.length > 0;

  return {
    mapSize,
    setMapSize,
    camera,
    setCamera,
    region,
    resultsRegion,
    clusters,
    clustersQuery,
    selectedCard,
    setSelectedCard,
    selectedCluster,
    selectionQuery,
    selectedCards: hasLoadedSelection ? selectionQuery.items : selectedCluster?.cards,
  };
}
