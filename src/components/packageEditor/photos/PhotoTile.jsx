import { Image } from 'expo-image';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatNumber } from '../../../lib/format/locale';
import { styles } from '../../../styles/components/packageEditor/photos/PhotoTile.styles';
import { colors, fontScaleLimits } from '../../../styles/theme';
import Badge from '../../ui/Badge';
import Text from '../../ui/Text';
import Touchable from '../../ui/controls/Touchable';

export const DRAG_DELAY_MS = 250;

const LABEL_KEYS = { uploading: 'photos.uploadingLabel', failed: 'photos.failedLabel' };

// A Pressable with a long-press handler skips onPress after a hold, which here starts a drag.
function ignoreLongPress() {}

function OverlayText({ children }) {
  return (
    <Text variant="captionStrong" tone="onHeader" maxFontSizeMultiplier={fontScaleLimits.compact}>
      {children}
    </Text>
  );
}

/** One square of PhotoGrid. `photo` has a `uri`; an upload also has `status` and `progress`. */
export default function PhotoTile({ photo, index, onPress }) {
  const { t } = useTranslation('catalog');
  const { status, progress } = photo;

  return (
    <Touchable
      aria-label={t(LABEL_KEYS[status] ?? 'photos.photoLabel', { number: index + 1 })}
      disabled={status === 'uploading'}
      delayLongPress={DRAG_DELAY_MS}
      onLongPress={ignoreLongPress}
      onPress={onPress}
      style={styles.tile}
    >
      <Image source={{ uri: photo.uri }} accessibilityLabel="" style={styles.image} />
      {index === 0 && !status ? (
        <Badge tone="dark" label={t('photos.cover')} style={styles.coverBadge} />
      ) : null}
      {status === 'uploading' ? (
        <View style={[styles.overlay, styles.uploading]}>
          <OverlayText>{formatNumber(progress, { style: 'percent' })}</OverlayText>
          <View style={styles.track}>
            <View style={[styles.progress, { width: `${progress * 100}%` }]} />
          </View>
        </View>
      ) : null}
      {status === 'failed' ? (
        <View style={[styles.overlay, styles.failed]}>
          <RotateCw size={20} color={colors.white} />
          <OverlayText>{t('actions.retry')}</OverlayText>
        </View>
      ) : null}
    </Touchable>
  );
}
