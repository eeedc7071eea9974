import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { styles } from '../../styles/components/sheets/ConfirmSheet.styles';
import Text from '../ui/Text';
import Button from '../ui/controls/Button';
import ErrorBanner from '../ui/states/ErrorBanner';
import Sheet from './Sheet';

/**
 * Asks before an action. `message` or `children` state its effect.
 * Props: `isOpen`, `onClose`, `title`, `message`, `confirmLabel`, `onConfirm`, `cancelLabel`,
 * `isDestructive`, `isLoading`, `requiresNetwork`, and the `mutation` that `onConfirm` starts, whose
 * progress and failure it shows.
 */
export default function ConfirmSheet({
  message,
  confirmLabel,
  onConfirm,
  cancelLabel,
  isDestructive = false,
  mutation,
  isLoading = Boolean(mutation?.isPending),
  requiresNetwork = Boolean(mutation),
  onClose,
  children,
  ...sheetProps
}) {
  const { t } = useTranslation();
  const { isOpen } = sheetProps;

  const clearEarlierError = useEffectEvent(() => {
    if (mutation?.isError) mutation.reset();
  });
  useEffect(() => {
    if (isOpen) clearEarlierError();
  }, [isOpen]);

  return (
    <Sheet onClose={onClose} isDismissible={!isLoading} {...sheetProps}>
      {message ? <Text>{message}</Text> : null}
      {children}
      <ErrorBanner error={mutation?.error} />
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
