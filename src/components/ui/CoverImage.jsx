import { Image } from 'expo-image';
import { useState } from 'react';

import { getCategoryCover } from '../../lib/catalog/categories';
import { styles } from '../../styles/components/ui/CoverImage.styles';

/**
 * A package's photo, or its category's cover when the photo is absent or fails to load.
 * Props: `photoUrl`, `category`, and `style` for the size.
 */
export default function CoverImage({ photoUrl, category, style, ...imageProps }) {
  const [failedUrl, setFailedUrl] = useState(null);
  const hasPhoto = Boolean(photoUrl) && photoUrl !== failedUrl;

  return (
    <Image
      source={hasPhoto ? { uri: photoUrl } : getCategoryCover(category)}
      contentFit="cover"
      transition={hasPhoto ? 150 : 0}
      accessible={false}
      accessibilityLabel=""
      onError={() => setFailedUrl(photoUrl)}
      style={[styles.image, style]}
      {...imageProps}
    />
  );
}
