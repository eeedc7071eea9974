import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Carousel } from 'react-native-reanimated-carousel';

import { styles } from '../../styles/components/packageDetail/PhotoCarousel.styles';
import Badge from '../ui/Badge';
import CoverImage from '../ui/CoverImage';

const SWIPE_THRESHOLD = 10;
// The snap target is the offset at release plus the velocity multiplied by this duration.
const SNAP_MOMENTUM_SECONDS = 0.12;
const SCREEN_READER_ACTIONS = [{ name: 'activate' }, { name: 'increment' }, { name: 'decrement' }];

/** Leaves vertical drags to the screen's scroll view. */
function configurePanGesture(gesture) {
  gesture.activeOffsetX([-SWIPE_THRESHOLD, SWIPE_THRESHOLD]);
}

/**
 * `photos` are `{ card_url, full_url? }`; the card image shows until the full one has loaded.
 * Props: `category` (for the cover without photos), `size`, `initialIndex`, `isUncropped`, and
 * `onPressPhoto(index)`.
 */
export default function PhotoCarousel({
  photos,
  category,
  size,
  initialIndex = 0,
  isUncropped = false,
  onPressPhoto,
}) {
  const { t } = useTranslation('search');
  const carousel = useRef(null);
  const [photoIndex, setPhotoIndex] = useState(initialIndex);
  const total = photos.length;
  const contentFit = isUncropped ? 'contain' : 'cover';

  if (total === 0) return <CoverImage category={category} style={size} />;

  const pressPhoto = () => onPressPhoto?.(photoIndex);
  // A Pressable would take the swipe from the carousel, whereas a tap fails once the finger moves.
  const tap = Gesture.Tap().maxDistance(SWIPE_THRESHOLD).runOnJS(true).onStart(pressPhoto);

  function handleScreenReaderAction({ nativeEvent: { actionName } }) {
    if (actionName === 'activate') pressPhoto();
    if (actionName === 'increment') carousel.current?.next();
    if (actionName === 'decrement') carousel.current?.prev();
  }

  function renderPhoto({ item: photo }) {
    return (
      <CoverImage
        photoUrl={photo.full_url ?? photo.card_url}
        placeholder={{ uri: photo.card_url }}
        contentFit={contentFit}
        placeholderContentFit={contentFit}
        category={category}
        style={[size, styles.photo, isUncropped && styles.uncropped]}
      />
    );
  }

  return (
    <GestureDetector gesture={tap}>
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={t('detail.photos')}
        aria-valuemin={1}
        aria-valuemax={total}
        aria-valuenow={photoIndex + 1}
        aria-valuetext={t('detail.photoLabel', { number: photoIndex + 1, total })}
        accessibilityActions={SCREEN_READER_ACTIONS}
        onAccessibilityAction={handleScreenReaderAction}
        style={size}
      >
        {total === 1 ? (
          renderPhoto({ item: photos[0] })
        ) : (
          <>
            <Carousel
              ref={carousel}
              data={photos}
              renderItem={renderPhoto}
              defaultIndex={initialIndex}
              loop={false}
              overscrollEnabled={false}
              itemSize={size.width}
              renderWindowSize={3}
              // The default snapMode restores the current photo when the release velocity is 0.
              snapMode="nearest"
              snapMomentum={SNAP_MOMENTUM_SECONDS}
              onSnapToItem={setPhotoIndex}
              onConfigurePanGesture={configurePanGesture}
              style={size}
            />
            <Badge
              tone="dark"
              label={t('detail.photoCounter', { number: photoIndex + 1, total })}
              style={styles.counter}
            />
          </>
        )}
      </View>
    </GestureDetector>
  );
}
