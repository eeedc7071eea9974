import Camera from 'lucide-react-native/icons/camera';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { usePickPhotos } from '../../hooks/device/usePickPhotos';
import { styles } from '../../styles/components/profileEditor/ProfilePhotoField.styles';
import FieldFrame from '../forms/FieldFrame';
import Avatar from '../ui/Avatar';
import Text from '../ui/Text';
import Button from '../ui/controls/Button';

/** Its value is `{ uri }` for the stored photo, `{ uri, file }` for a picked one, or null. */
export default function ProfilePhotoField({ value, onChange, error, displayName }) {
  const { t } = useTranslation('catalog');
  const { pickPhotos, isPicking } = usePickPhotos();

  async function choosePhoto() {
    const [photo] = await pickPhotos(1);
    if (photo) onChange(photo);
  }

  return (
    <FieldFrame error={error}>
      <View style={styles.row}>
        <Avatar name={displayName} photoUrl={value?.uri} size={80} />
        <View style={styles.details}>
          <View style={styles.actions}>
            <Button
              variant="outline"
              isSmall
              icon={Camera}
              label={t(value ? 'profileForm.changePhoto' : 'profileForm.addPhoto')}
              isLoading={isPicking}
              onPress={choosePhoto}
            />
            {value ? (
              <Button
                variant="link"
                isSmall
                label={t('actions.remove')}
                onPress={() => onChange(null)}
              />
            ) : null}
          </View>
          <Text variant="secondary">{t('profileForm.photoHint')}</Text>
        </View>
      </View>
    </FieldFrame>
  );
}
