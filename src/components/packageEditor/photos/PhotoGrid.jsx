import ImagePlus from 'lucide-react-native/icons/image-plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import Sortable from 'react-native-sortables';

import { styles } from '../../../styles/components/packageEditor/photos/PhotoGrid.styles';
import { colors, spacing } from '../../../styles/theme';
import Text from '../../ui/Text';
import Touchable from '../../ui/controls/Touchable';
import SectionHeader from '../../ui/layout/SectionHeader';
import PhotoActionSheet from './PhotoActionSheet';
import PhotoTile, { DRAG_DELAY_MS } from './PhotoTile';

const COLUMN_COUNT = 4;
const ADD_ITEM = { id: 'add' };

function AddTile({ isWide = false, isPicking, onPress }) {
  const { t } = useTranslation('catalog');
  return (
    <Touchable
      aria-label={t('photos.add')}
      disabled={isPicking}
      onPress={onPress}
      style={[styles.addTile, isWide ? styles.wide : styles.square]}
    >
      {isPicking ? (
        <ActivityIndicator aria-hidden color={colors.textSecondary} />
      ) : (
        <ImagePlus size={24} color={colors.textSecondary} />
      )}
      {isWide ? <Text variant="control">{t('photos.add')}</Text> : null}
    </Touchable>
  );
}

/** A package's photos, then its uploads. It takes the `gridProps` of `usePackagePhotos`. */
export default function PhotoGrid({ photos, uploads, maxCount, isPicking, onAdd, ...handlers }) {
  const { t } = useTranslation('catalog');
  const [selectedPhoto, setSelectedPhoto] = useState(ADD_ITEM);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const count = photos.length + uploads.length;
  const items = [...photos, ...uploads, ...(count < maxCount ? [ADD_ITEM] : [])];
  const isSortable = (item) => item.id !== ADD_ITEM.id && !item.status;

  function openActions(photo) {
    setSelectedPhoto(photo);
    setIsSheetOpen(true);
  }

  function handleDragEnd({ data, fromIndex, toIndex }) {
    if (fromIndex !== toIndex) handlers.onReorder(data.filter(isSortable));
  }

  function renderItem({ item, index }) {
    return (
      <Sortable.Handle mode={isSortable(item) ? 'draggable' : 'fixed-order'}>
        {item.id === ADD_ITEM.id ? (
          <AddTile isPicking={isPicking} onPress={onAdd} />
        ) : (
          <PhotoTile photo={item} index={index} onPress={() => openActions(item)} />
        )}
      </Sortable.Handle>
    );
  }

  const countKey = photos.length > 1 ? 'photos.countWithHint' : 'photos.count';
  return (
    <View style={styles.section}>
      <SectionHeader
        title={t('photos.title')}
        detail={t(count === 0 ? 'photos.emptyDetail' : countKey, { count, limit: maxCount })}
      />
      {count === 0 ? (
        <AddTile isWide isPicking={isPicking} onPress={onAdd} />
      ) : (
        <Sortable.Grid
          customHandle
          columns={COLUMN_COUNT}
          columnGap={spacing.sm}
          rowGap={spacing.sm}
          dragActivationDelay={DRAG_DELAY_MS}
          data={items}
          renderItem={renderItem}
          onDragEnd={handleDragEnd}
        />
      )}
      <PhotoActionSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        photo={selectedPhoto}
        photos={photos}
        {...handlers}
      />
    </View>
  );
}
