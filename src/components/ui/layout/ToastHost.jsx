import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';

import { styles } from '../../../styles/components/ui/layout/ToastHost.styles';
import { colors, sizes, spacing } from '../../../styles/theme';
import Text from '../Text';

// A toast appears below the header's title and back button.
const TITLE_ROW_CLEARANCE = spacing.card + sizes.touchTarget + spacing.xs;

function ToastCard({ icon: Icon, color, toast }) {
  if (!toast.text1) return null;

  return (
    <View aria-hidden={!toast.isVisible} style={styles.toast}>
      <Icon size={sizes.iconLarge} color={color} />
      <View style={styles.text}>
        <Text variant="bodyStrong">{toast.text1}</Text>
        {toast.text2 ? <Text variant="secondary">{toast.text2}</Text> : null}
      </View>
    </View>
  );
}

const TOAST_CONFIG = {
  success: (toast) => <ToastCard icon={CircleCheck} color={colors.success} toast={toast} />,
  error: (toast) => <ToastCard icon={CircleAlert} color={colors.danger} toast={toast} />,
  info: (toast) => <ToastCard icon={Info} color={colors.info} toast={toast} />,
};

/** Draws the messages of `showToast`. It is rendered once, as the last child of the app. */
export default function ToastHost() {
  const insets = useSafeAreaInsets();
  return <Toast config={TOAST_CONFIG} topOffset={insets.top + TITLE_ROW_CLEARANCE} />;
}
