import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { styles } from '../../styles/components/sheets/ConfirmSheet.styles';
import Text from '../ui/Text';
import Button from '../ui/controls/Button';
import Sheet from './Sheet';

/** Takes the `sheetProps` of `useEditMerge`, and `getFieldLabel(name)` to name each conflict. */
export default function EditConflictSheet({
  isOpen,
  onClose,
  onAnswer,
  conflictNames = [],
  getFieldLabel,
}) {
  const { t } = useTranslation('catalog');
  const labels = [...new Set(conflictNames.map(getFieldLabel))];

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('conflict.title')}>
      <Text>{t('conflict.message', { labels: labels.join(', ') })}</Text>
      <View style={styles.actions}>
        <Button label={t('conflict.keepEdited')} onPress={() => onAnswer('edited')} />
        <Button
          variant="outline"
          label={t('conflict.keepLatest')}
          onPress={() => onAnswer('latest')}
        />
      </View>
    </Sheet>
  );
}
