import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Star from 'lucide-react-native/icons/star';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import OptionSheet from '../../sheets/OptionSheet';

/** The menu of one photo or failed upload. It also lets a guide reorder without dragging. */
export default function PhotoActionSheet({
  isOpen,
  onClose,
  photo,
  photos,
  onReorder,
  onDelete,
  onRetryUpload,
  onRemoveUpload,
}) {
  const { t } = useTranslation('catalog');
  const index = photos.findIndex(({ id }) => id === photo.id);
  const isFailed = photo.status === 'failed';

  function movePhoto(targetIndex) {
    const orderedPhotos = photos.filter(({ id }) => id !== photo.id);
    orderedPhotos.splice(targetIndex, 0, photo);
    onReorder(orderedPhotos);
  }

  const isLast = index === photos.length - 1;
  const actions = [
    isFailed && { value: 'retry', icon: RotateCw, run: () => onRetryUpload(photo) },
    index > 0 && { value: 'makeCover', icon: Star, run: () => movePhoto(0) },
    index > 1 && { value: 'moveEarlier', icon: ArrowLeft, run: () => movePhoto(index - 1) },
    !isFailed &&
      !isLast && { value: 'moveLater', icon: ArrowRight, run: () => movePhoto(index + 1) },
    {
      value: 'delete',
      icon: Trash,
      isDestructive: true,
      run: () => (isFailed ? onRemoveUpload(photo) : onDelete(photo)),
    },
  ].filter(Boolean);

  return (
    <OptionSheet
      isOpen={isOpen}
      onClose={onClose}
      title={t(isFailed ? 'photos.failedTitle' : 'photos.menuTitle')}
      subtitle={photo.errorMessage}
      options={actions.map((action) => ({ ...action, label: t(`photos.${action.value}`) }))}
      onSelect={(value) => actions.find((action) => action.value === value).run()}
    />
  );
}
