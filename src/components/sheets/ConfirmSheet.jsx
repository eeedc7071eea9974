import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { styles } from '../../styles/components/sheets/ConfirmSheet.styles';
import Banner from '../ui/Banner';
import Text from '../ui/Text';
import Button from '../ui/controls/Button';
import Sheet from './Sheet';

/**
 * Asks before an action. `message` or `children` state its effect.
 * Props: `isOpen`, `onClose`, `title`, `message`, `confirmLabel`, `onConfirm`, `cancelLabel`,
 * `isDestructive`, `isLoading`, `requiresNetwork`, `error` (the text of a failed attempt).
 */
export default function ConfirmSheet({
  message,
  confirmLabel,
  onConfirm,
  cancelLabel,
  isDestructive = false,
  isLoading = false,
  requiresNetwork = false,
  error,
  onClose,
  children,
  ...sheetProps
}) {
  const { t } = useTranslation();

  return (
    <Sheet onClose={onClose} isDismissible={!isLoading} {...sheetProps}>
      {message ? <Text>{message}</Text> : null}
      {children}
      {error ? <Banner tone="error" message={error} /> : null}
      <View style={styles.actions}>
        <Button
          variant={isDestructive ? 'danger' : 'primary'}
          label={confirmLabel}
          isLoading={isLoading}
          requiresNetwork={requiresNetwork}
          onPress={() => onConfirm()}
        />
        <Button
          variant="outline"
          label={cancelLabel ?? t('actions.goBack')}
          disabled={isLoading}
          onPress={() => onClose()}
        />
      </View>
    </Sheet>
  );
}
