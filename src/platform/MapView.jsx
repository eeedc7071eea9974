import { useEffect, useImperativeHandle, useRef, useState } from 'react';
import { View } from 'react-native';
import NativeMapView, { Circle, Marker, PROVIDER_GOOGLE } from 'react-native-maps';

const MARKER_RENDER_MS = 500;
const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

/**
 * @typedef {{ lat: number, lng: number, latDelta: number, lngDelta: number }} Region
 * @typedef {object} MapMarker
 * @property {string} id
 * @property {number} lat
 * @property {number} lng
 * @property {import('react').ReactElement} view Not interactive; redrawn when `isSelected` changes.
 * @property {string} accessibilityLabel
 * @property {boolean} [isSelected] Draws the marker above the others.
 * @property {{ x: number, y: number }} [anchor] The fraction of `view` at the coordinate.
 */

const createCoordinate = ({ lat, lng }) => ({ latitude: lat, longitude: lng });
const parseCoordinate = ({ latitude, longitude }) => ({ lat: latitude, lng: longitude });

function createNativeRegion(region) {
  return {
    ...createCoordinate(region),
    latitudeDelta: region.latDelta,
    longitudeDelta: region.lngDelta,
  };
}

function parseNativeRegion(region) {
  return {
    ...parseCoordinate(region),
    latDelta: region.latitudeDelta,
    lngDelta: region.longitudeDelta,
  };
}

function ViewMarker({ marker, onPress }) {
  // A tracked marker is rasterized on every frame, so tracking stops after the first draw.
  const [isTracking, setIsTracking] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsTracking(false), MARKER_RENDER_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Marker
      coordinate={createCoordinate(marker)}
      anchor={marker.anchor ?? CENTER_ANCHOR}
      zIndex={marker.isSelected ? 1 : 0}
      tracksViewChanges={isTracking}
      accessibilityLabel={marker.accessibilityLabel}
      onPress={() => onPress?.(marker.id)}
      stopPropagation
    >
      {/* The map measures its direct child, which React Native must not flatten away. */}
      <View collapsable={false}>{marker.view}</View>
    </Marker>
  );
}

/**
 * The Google map. `ref.current.moveToRegion(region)` animates to a region.
 *
 * @param {object} props
 * @param {Region} props.initialRegion
 * @param {MapMarker[]} [props.markers]
 * @param {{ lat: number, lng: number, radiusKm: number, strokeColor: string, fillColor: string }} [props.circle]
 * @param {boolean} [props.isInteractive] False disables panning and zooming.
 * @param {(markerId: string) => void} [props.onMarkerPress]
 * @param {(coordinate: { lat: number, lng: number }) => void} [props.onPress]
 * @param {(region: Region, details: { isGesture: boolean }) => void} [props.onRegionChangeComplete]
 * @param {() => void} [props.onLoad] Called when the tiles have been drawn.
 */
export default function MapView({
  ref,
  initialRegion,
  markers = [],
  circle,
  isInteractive = true,
  onMarkerPress,
  onPress,
  onRegionChangeComplete,
  onLoad,
  accessibilityLabel,
  style,
}) {
  const nativeMap = useRef(null);
  const [isReady, setIsReady] = useState(false);
  const [targetRegion, setTargetRegion] = useState(null);
  useImperativeHandle(ref, () => ({ moveToRegion: (region) => setTargetRegion({ ...region }) }));

  // The native map drops a camera move that arrives before it is ready.
  useEffect(() => {
    if (isReady && targetRegion)
      nativeMap.current.animateToRegion(createNativeRegion(targetRegion));
  }, [isReady, targetRegion]);

  function handlePress({ nativeEvent }) {
    if (nativeEvent.action !== 'marker-press') {
      onPress?.(parseCoordinate(nativeEvent.coordinate));
    }
  }

  function handleRegionChange(region, details) {
    onRegionChangeComplete?.(parseNativeRegion(region), { isGesture: Boolean(details?.isGesture) });
  }

  return (
    <NativeMapView
      ref={nativeMap}
      provider={PROVIDER_GOOGLE}
      userInterfaceStyle="light"
      style={style}
      accessibilityLabel={accessibilityLabel}
      initialRegion={createNativeRegion(initialRegion)}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onPress={handlePress}
      onRegionChangeComplete={handleRegionChange}
      onMapReady={() => setIsReady(true)}
      onMapLoaded={() => onLoad?.()}
    >
      {circle && (
        <Circle
          center={createCoordinate(circle)}
          radius={circle.radiusKm * 1000}
          strokeColor={circle.strokeColor}
          strokeWidth={2}
          fillColor={circle.fillColor}
        />
      )}
      {markers.map((marker) => (
        <ViewMarker
          key={`${marker.id}:${Boolean(marker.isSelected)}`}
          marker={marker}
          onPress={onMarkerPress}
        />
      ))}
    </NativeMapView>
  );
}
