import { BottomSheetBackdrop, BottomSheetModal } from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { View, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useSheetModal } from '../../hooks/ui/useSheetModal';
import { styles } from '../../styles/components/sheets/Sheet.styles';
import { colors, spacing } from '../../styles/theme';
import Text from '../ui/Text';
import IconButton from '../ui/controls/IconButton';
import { SheetContext } from './SheetContext';
import SheetScrollView from './SheetScrollView';

const ANIMATION_CONFIG = { duration: 250 };

// The library's handle and background are announced as sliders, but a Sheet has one position.
function SheetHandle() {
  return <View style={styles.handle} />;
}

function SheetBackground({ style }) {
  return <View style={[style, styles.background]} />;
}

/**
 * A modal bottom sheet as tall as its content, which scrolls when it exceeds the screen.
 * The children mount on each opening and render in a portal, outside the screen's own contexts
 * (route, FormProvider), so they take those values as props. The portal delivers props one render
 * late, so a text input's state belongs in a child component or in a FormField.
 * @param {object} props
 * @param {boolean} props.isOpen
 * @param {Function} props.onClose Called when the user dismisses the sheet; it must clear `isOpen`.
 * @param {string} props.title
 * @param {string} [props.subtitle]
 * @param {boolean} [props.isDismissible] Pass false while a request is in flight.
 */
export default function Sheet({
  isOpen,
  onClose,
  title,
  subtitle,
  isDismissible = true,
  children,
}) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const modalProps = useSheetModal({ isOpen, onClose, isDismissible });
  const topInset = insets.top + spacing.md;

  const renderBackdrop = useCallback(
    (backdropProps) => (
      <BottomSheetBackdrop
        {...backdropProps}
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        opacity={0.55}
        pressBehavior={isDismissible ? 'close' : 'none'}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        style={[backdropProps.style, styles.backdrop]}
      />
    ),
    [isDismissible],
  );

  return (
    <BottomSheetModal
      {...modalProps}
      stackBehavior="push"
      topInset={topInset}
      maxDynamicContentSize={windowHeight - topInset}
      animationConfigs={ANIMATION_CONFIG}
      enablePanDownToClose={isDismissible}
      enableBlurKeyboardOnGesture
      keyboardBlurBehavior="restore"
      backdropComponent={renderBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
    >
      <SheetScrollView topInset={topInset}>
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={isDismissible ? onClose : undefined}
          style={[styles.content, { paddingBottom: Math.max(insets.bottom, spacing.lg) }]}
        >
          <View style={styles.header}>
            <View style={styles.titles}>
              <Text role="heading" aria-level={2} variant="title">
                {title}
              </Text>
              {subtitle ? <Text variant="secondary">{subtitle}</Text> : null}
            </View>
            <IconButton
              variant="plain"
              icon={X}
              color={colors.placeholder}
              label={t('actions.close')}
              disabled={!isDismissible}
              onPress={() => onClose()}
              style={styles.closeButton}
            />
          </View>
          <SheetContext value>{children}</SheetContext>
        </View>
      </SheetScrollView>
    </BottomSheetModal>
  );
}
