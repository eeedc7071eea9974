import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';
import { View } from 'react-native';

import { drawTerrain } from './drawTerrain';
import {
  createCamera,
  getCoordinateAt,
  getRadiusPx,
  getVisibleRegion,
  panCamera,
  projectToScreen,
  zoomCamera,
} from './mapProjection';

const TAP_TOLERANCE_PX = 4;

const canLoadTiles = () => localStorage.getItem('preview.canLoadMapTiles') !== 'false';

const styles = {
  canvas: { position: 'absolute', touchAction: 'none', cursor: 'grab' },
  circle: {
    position: 'absolute',
    transform: 'translate(-50%, -50%)',
    borderRadius: '50%',
    pointerEvents: 'none',
  },
  marker: { position: 'absolute', width: 'max-content', padding: 0, border: 0, background: 'none' },
  zoomControls: { position: 'absolute', top: '30%', right: 8, display: 'grid', gap: 4, zIndex: 2 },
  zoomButton: {
    width: 32,
    height: 32,
    border: 0,
    borderRadius: 8,
    background: '#fff',
    color: '#334155',
    font: '600 18px system-ui',
    boxShadow: '0 1px 3px rgba(15, 23, 42, 0.3)',
  },
};

function FakeMarker({ marker, position, onPress }) {
  const { x, y } = marker.anchor ?? { x: 0.5, y: 0.5 };
  const transform = `translate(${-x * 100}%, ${-y * 100}%)`;
  return (
    <button
      type="button"
      aria-label={marker.accessibilityLabel}
      style={{ ...styles.marker, ...position, transform, zIndex: marker.isSelected ? 1 : 0 }}
      onClick={() => onPress?.(marker.id)}
    >
      {marker.view}
    </button>
  );
}

function FakeCircle({ circle, position, radiusPx }) {
  const style = {
    width: radiusPx * 2,
    height: radiusPx * 2,
    border: `2px solid ${circle.strokeColor}`,
    background: circle.fillColor,
  };
  return <div style={{ ...styles.circle, ...position, ...style }} />;
}

function ZoomButton({ label, symbol, onClick }) {
  return (
    <button type="button" aria-label={label} style={styles.zoomButton} onClick={onClick}>
      {symbol}
    </button>
  );
}

/** Implements the props of `src/platform/MapView.jsx` on generated terrain. */
export default function FakeMapView({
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
  const canvas = useRef(null);
  const dragStart = useRef(null);
  const [size, setSize] = useState(null);
  const [region, setRegion] = useState(initialRegion);
  const [movedCamera, setMovedCamera] = useState(null);
  const camera = movedCamera ?? (size && createCamera(region, size));

  const drawMap = useEffectEvent(() => drawTerrain(canvas.current, camera));
  useEffect(() => {
    if (size && canLoadTiles()) {
      drawMap();
    }
  }, [size, region, movedCamera]);

  useImperativeHandle(ref, () => ({
    moveToRegion(nextRegion) {
      setRegion(nextRegion);
      setMovedCamera(null);
      onRegionChangeComplete?.(nextRegion, { isGesture: false });
    },
  }));

  function handleLayout({ nativeEvent: { layout } }) {
    // A screen that another one covers has no size.
    if (layout.width > 0 && layout.height > 0) {
      setSize({ width: Math.ceil(layout.width), height: Math.ceil(layout.height) });
      if (canLoadTiles()) onLoad?.();
    }
  }

  function finishGesture(nextCamera) {
    setMovedCamera(nextCamera);
    onRegionChangeComplete?.(getVisibleRegion(nextCamera, size), { isGesture: true });
  }

  function getDragOffset({ clientX, clientY }) {
    return { deltaX: clientX - dragStart.current.x, deltaY: clientY - dragStart.current.y };
  }

  function handlePointerDown(event) {
    event.currentTarget.setPointerCapture(event.pointerId);
    dragStart.current = { x: event.clientX, y: event.clientY, camera };
  }

  function handlePointerMove(event) {
    if (dragStart.current && isInteractive) {
      setMovedCamera(panCamera(dragStart.current.camera, getDragOffset(event)));
    }
  }

  function handlePointerUp(event) {
    if (!dragStart.current) {
      return;
    }
    const offset = getDragOffset(event);
    if (Math.hypot(offset.deltaX, offset.deltaY) <= TAP_TOLERANCE_PX) {
      const { offsetX, offsetY } = event.nativeEvent;
      onPress?.(getCoordinateAt(camera, size, { left: offsetX, top: offsetY }));
    } else if (isInteractive) {
      finishGesture(panCamera(dragStart.current.camera, offset));
    }
    dragStart.current = null;
  }

  return (
    <View style={[{ overflow: 'hidden' }, style]} onLayout={handleLayout} testID="map">
      {size && (
        <>
          <canvas
            ref={canvas}
            role="img"
            aria-label={accessibilityLabel ?? 'Map'}
            width={size.width}
            height={size.height}
            style={styles.canvas}
            onPointerDown={handlePointerDown}
            onPointerMove={handlePointerMove}
            onPointerUp={handlePointerUp}
          />
          {circle && (
            <FakeCircle
              circle={circle}
              position={projectToScreen(camera, size, circle)}
              radiusPx={getRadiusPx(camera, circle)}
            />
          )}
          {markers.map((marker) => (
            <FakeMarker
              key={marker.id}
              marker={marker}
              position={projectToScreen(camera, size, marker)}
              onPress={onMarkerPress}
            />
          ))}
          {isInteractive && (
            <div style={styles.zoomControls}>
              <ZoomButton
                label="Zoom in"
                symbol="+"
                onClick={() => finishGesture(zoomCamera(camera, 2))}
              />
              <ZoomButton
                label="Zoom out"
                symbol="−"
                onClick={() => finishGesture(zoomCamera(camera, 0.5))}
              />
            </div>
          )}
        </>
      )}
    </View>
  );
}
