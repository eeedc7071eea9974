import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { useIsShortScreen } from '../../hooks/ui/useIsShortScreen';
import { styles } from '../../styles/components/shareLink/ProfileQrCard.styles';
import { colors } from '../../styles/theme';
import Avatar from '../ui/Avatar';
import Card from '../ui/Card';
import CoverImage from '../ui/CoverImage';
import Rating from '../ui/Rating';
import Text from '../ui/Text';

/** A guide's card with the QR code of their link. `coverPackage` is undefined without packages. */
export default function ProfileQrCard({ profile, coverPackage }) {
  const { t } = useTranslation('reviews');
  const isShort = useIsShortScreen();
  const name = profile.display_name;

  return (
    <Card variant="flush">
      <CoverImage
        photoUrl={coverPackage?.photo_url}
        category={coverPackage?.category ?? 'other'}
        style={isShort ? styles.shortCover : styles.cover}
      />
      <View style={styles.content}>
        <Avatar name={name} photoUrl={profile.photo_url} size={68} style={styles.avatar} />
        <Text variant="heading" align="center">
          {name}
        </Text>
        <View style={styles.details}>
          <Rating average={profile.rating_avg} />
          {profile.area_name ? (
            <Text variant="secondary" align="center">
              {profile.area_name}
            </Text>
          ) : null}
        </View>
        <View accessible role="img" aria-label={t('share.qrLabel')} style={styles.qrCode}>
          <QRCode value={profile.profile_url} size={isShort ? 120 : 190} color={colors.primary} />
        </View>
        <Text variant="secondary" align="center">
          {t('share.scan')}
        </Text>
      </View>
    </Card>
  );
}
