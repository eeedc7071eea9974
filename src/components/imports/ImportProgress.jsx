import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { styles } from '../../styles/components/imports/ImportProgress.styles';
import Text from '../ui/Text';

/** Props: `fileName`, and `progress` from 0 to 1. At 1 the server is reading the file. */
export default function ImportProgress({ fileName, progress }) {
  const { t } = useTranslation('clients');
  const percent = Math.round(progress * 100);
  const label = progress < 1 ? t('import.uploading', { percent }) : t('import.reading');

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuenow={percent}
      style={styles.progress}
    >
      <Text variant="bodyStrong" numberOfLines={1}>
        {fileName}
      </Text>
      <View style={styles.track}>
        <View style={[styles.bar, { width: `${percent}%` }]} />
      </View>
      <Text variant="secondary">{label}</Text>
    </View>
  );
}
