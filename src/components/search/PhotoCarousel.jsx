import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Pressable } from 'react-native-gesture-handler';
import { Carousel } from 'react-native-reanimated-carousel';

import { styles } from '../../styles/components/search/PhotoCarousel.styles';
import Badge from '../Badge';
import CoverImage from '../CoverImage';

const SWIPE_THRESHOLD = 10;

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
  const [photoIndex, setPhotoIndex] = useState(initialIndex);
  const total = photos.length;
  const contentFit = isUncropped ? 'contain' : 'cover';

  function renderPhoto({ item: photo, index }) {
    const label = t('detail.photoLabel', { number: index + 1, total });
    const image = (
      <CoverImage
        photoUrl={photo.full_url ?? photo.card_url}
        placeholder={{ uri: photo.card_url }}
        contentFit={contentFit}
        placeholderContentFit={contentFit}
        category={category}
        label={onPressPhoto ? '' : label}
        style={[size, isUncropped && styles.uncropped]}
      />
    );
    if (!onPressPhoto) return image;
    // Unlike React Native's Pressable, this one is cancelled by the carousel's swipe.
    return (
      <Pressable
        accessibilityRole="button"
        accessibilityLabel={label}
        accessibilityHint={t('detail.photoHint')}
        onPress={() => onPressPhoto(index)}
      >
        {image}
      </Pressable>
    );
  }

  if (total === 0) return <CoverImage category={category} style={size} />;
  if (total === 1) return renderPhoto({ item: photos[0], index: 0 });
  return (
    <View style={size}>
      <Carousel
        data={photos}
        renderItem={renderPhoto}
        defaultIndex={initialIndex}
        loop={false}
        itemSize={size.width}
        renderWindowSize={3}
        onSnapToItem={setPhotoIndex}
        onConfigurePanGesture={configurePanGesture}
        style={size}
      />
      <Badge
        tone="dark"
        label={t('detail.photoCounter', { number: photoIndex + 1, total })}
        style={styles.counter}
      />
    </View>
  );
}
