import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatDate, formatTime, toLocalDate, toLocalTime } from '../../../lib/format/dates';
import { styles } from '../../../styles/components/ui/states/OfflineBanner.styles';
import { colors } from '../../../styles/theme';
import Text from '../Text';

function getMessage(savedAt, t) {
  if (!savedAt) return t('offline.banner');
  const savedDate = toLocalDate(savedAt);
  return savedDate === toLocalDate()
    ? t('offline.savedAt', { time: formatTime(toLocalTime(savedAt)) })
    : t('offline.savedOn', { date: formatDate(savedDate, 'dayMonth') });
}

/** The strip below the header: `<OfflineBanner {...useOfflineStatus(query)} />`. */
export default function OfflineBanner({ isOffline, savedAt }) {
  const { t } = useTranslation();
  if (!isOffline) return null;

  return (
    <View role="status" aria-live="polite" style={styles.banner}>
      <WifiOff size={16} color={colors.white} />
      <Text variant="secondary" tone="onHeader" style={styles.message}>
        {getMessage(savedAt, t)}
      </Text>
    </View>
  );
}
