import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { Modal, useWindowDimensions } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { styles } from '../../styles/components/packageDetail/PhotoViewer.styles';
import { spacing } from '../../styles/theme';
import IconButton from '../ui/controls/IconButton';
import PhotoCarousel from './PhotoCarousel';

/** The photos full screen and uncropped. Other props go to PhotoCarousel. */
export default function PhotoViewer({ onClose, ...carouselProps }) {
  const { t } = useTranslation('search');
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();

  return (
    <Modal
      aria-label={t('detail.photoViewer')}
      animationType="fade"
      statusBarTranslucent
      onRequestClose={onClose}
    >
      <GestureHandlerRootView style={styles.viewer}>
        <PhotoCarousel
          isUncropped
          size={{ width, height: height - insets.bottom }}
          {...carouselProps}
        />
        <IconButton
          variant="floating"
          icon={X}
          label={t('actions.close')}
          onPress={onClose}
          style={[styles.closeButton, { top: insets.top + spacing.card }]}
        />
      </GestureHandlerRootView>
    </Modal>
  );
}
