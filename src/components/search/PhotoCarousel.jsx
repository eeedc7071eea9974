import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Carousel } from 'react-native-reanimated-carousel';

import { styles } from '../../styles/components/search/PhotoCarousel.styles';
import Badge from '../Badge';
import CoverImage from '../CoverImage';

const SWIPE_THRESHOLD = 10;

/** Leaves vertical drags to the screen's scroll view. */
function configurePanGesture(gesture) {
  gesture.activeOffsetX([-SWIPE_THRESHOLD, SWIPE_THRESHOLD]);
}

/** `photos` are `{ card_url, full_url? }`. The card image shows until the full one has loaded. */
export default function PhotoCarousel({ photos, category, width, height }) {
  const { t } = useTranslation('search');
  const [photoIndex, setPhotoIndex] = useState(0);
  const size = { width, height };
  const total = photos.length;

  function renderPhoto({ item: photo, index }) {
    return (
      <CoverImage
        photoUrl={photo?.full_url ?? photo?.card_url}
        placeholder={photo?.full_url && { uri: photo.card_url }}
        placeholderContentFit="cover"
        category={category}
        label={photo && t('detail.photoLabel', { number: index + 1, total })}
        style={size}
      />
    );
  }

  if (total <= 1) return renderPhoto({ item: photos[0], index: 0 });
  return (
    <View testID="photo-carousel" style={size}>
      <Carousel
        data={photos}
        renderItem={renderPhoto}
        loop={false}
        itemSize={width}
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
