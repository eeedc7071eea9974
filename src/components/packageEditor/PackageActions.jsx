import Copy from 'lucide-react-native/icons/copy';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDeletePackage, useDuplicatePackage } from '../../hooks/queries/catalog/packages';
import { showTitledErrorToast } from '../../lib/errorToast';
import ConfirmSheet from '../sheets/ConfirmSheet';
import Button from '../ui/controls/Button';

/** Duplicates a saved package, or deletes one that was never booked. */
export default function PackageActions({ tripPackage, onDuplicated, onDeleted }) {
  const { t } = useTranslation('catalog');
  const [isDeleteSheetOpen, setIsDeleteSheetOpen] = useState(false);
  const duplication = useDuplicatePackage();
  const deletion = useDeletePackage();

  function duplicatePackage() {
    duplication.mutate(tripPackage.id, {
      onSuccess: onDuplicated,
      onError: (error) => showTitledErrorToast(t('editor.duplicateFailed'), error),
    });
  }

  return (
    <>
      <Button
        variant="outline"
        icon={Copy}
        label={t('editor.duplicate')}
        isLoading={duplication.isPending}
        requiresNetwork
        onPress={duplicatePackage}
      />
      {tripPackage.is_deletable ? (
        <Button
          variant="destructive"
          icon={Trash}
          label={t('editor.delete')}
          requiresNetwork
          onPress={() => setIsDeleteSheetOpen(true)}
        />
      ) : null}
      <ConfirmSheet
        isOpen={isDeleteSheetOpen}
        onClose={() => setIsDeleteSheetOpen(false)}
        isDestructive
        title={t('editor.deleteTitle')}
        message={t('editor.deleteMessage', { title: tripPackage.title })}
        confirmLabel={t('editor.deleteConfirm')}
        mutation={deletion}
        onConfirm={() => deletion.mutate(tripPackage.id, { onSuccess: onDeleted })}
      />
    </>
  );
}
