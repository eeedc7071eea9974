import { LinearGradient } from 'expo-linear-gradient';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { styles } from '../../styles/components/packageDetail/DetailLayout.styles';
import { colors, radius, sizes, spacing } from '../../styles/theme';
import IconButton from '../ui/controls/IconButton';
import GradientHeader from '../ui/layout/GradientHeader';
import HeaderButton from '../ui/layout/HeaderButton';
import PullToRefresh from '../ui/lists/PullToRefresh';
import Skeleton from '../ui/states/Skeleton';
import PhotoCarousel from './PhotoCarousel';
import PhotoViewer from './PhotoViewer';

const PHOTO_ASPECT_RATIO = 1.6;
const STATUS_BAR_SCRIM = [colors.scrim, 'rgba(15, 23, 42, 0)'];

/**
 * Photos above a sheet of content. The buttons float over the photos, and become a header once the
 * photos have scrolled away. Without `category` the photos are a skeleton.
 */
export default function DetailLayout({
  title,
  photos,
  category,
  onBack,
  onShare,
  onRefresh,
  children,
}) {
  const { t } = useTranslation('search');
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const [isHeaderShown, setIsHeaderShown] = useState(false);
  const [viewedPhotoIndex, setViewedPhotoIndex] = useState(null);
  const photoHeight = Math.round(width / PHOTO_ASPECT_RATIO) + insets.top;
  const buttonTop = Math.max(insets.top + spacing.xs, spacing.card);
  const headerOffset = photoHeight - radius.sheet - buttonTop - sizes.touchTarget;
  const shareProps = { icon: Share, label: t('detail.share'), onPress: onShare };

  return (
    <View style={styles.container}>
      <ScrollView
        refreshControl={<PullToRefresh onRefresh={onRefresh} progressViewOffset={insets.top} />}
        onScroll={({ nativeEvent }) => setIsHeaderShown(nativeEvent.contentOffset.y > headerOffset)}
        scrollEventThrottle={32}
        contentContainerStyle={styles.scrollContent}
      >
        {category ? (
          <PhotoCarousel
            photos={photos}
            category={category}
            size={{ width, height: photoHeight }}
            onPressPhoto={setViewedPhotoIndex}
          />
        ) : (
          <Skeleton height={photoHeight} borderRadius={0} />
        )}
        <View style={styles.sheet}>{children}</View>
      </ScrollView>
      {viewedPhotoIndex === null ? null : (
        <PhotoViewer
          photos={photos}
          category={category}
          initialIndex={viewedPhotoIndex}
          onClose={() => setViewedPhotoIndex(null)}
        />
      )}
      {isHeaderShown ? (
        <GradientHeader
          title={title}
          onBack={onBack}
          actions={onShare ? <HeaderButton isIconOnly {...shareProps} /> : null}
          style={styles.overlay}
        />
      ) : (
        <>
          <LinearGradient
            colors={STATUS_BAR_SCRIM}
            style={[styles.overlay, { height: insets.top }]}
          />
          <IconButton
            variant="floating"
            icon={ChevronLeft}
            label={t('actions.back')}
            onPress={onBack}
            style={[styles.backButton, { top: buttonTop }]}
          />
          {onShare ? (
            <IconButton
              variant="floating"
              {...shareProps}
              style={[styles.shareButton, { top: buttonTop }]}
            />
          ) : null}
        </>
      )}
    </View>
  );
}
