import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { useServices } from '../../hooks/device/services';
import { useIsShortScreen } from '../../hooks/ui/useIsShortScreen';
import { createGuestFormShare, getGuestFormBadge } from '../../lib/waivers/guestForms';
import { styles } from '../../styles/components/waivers/GuestFormCodeSheet.styles';
import { colors } from '../../styles/theme';
import Sheet from '../sheets/Sheet';
import Badge from '../ui/Badge';
import Button from '../ui/Button';
import Chip from '../ui/Chip';
import Text from '../ui/Text';

function PartyCodes({ bookings }) {
  const { t } = useTranslation('waivers');
  const { share } = useServices();
  const isShortScreen = useIsShortScreen();
  const [selectedId, setSelectedId] = useState(
    () => bookings.find(({ guest_form: guestForm }) => !guestForm.is_complete)?.id,
  );
  const booking = bookings.find(({ id }) => id === selectedId) ?? bookings[0];
  const name = booking.client_name;

  return (
    <>
      {bookings.length > 1 ? (
        <View role="radiogroup" aria-label={t('form.party')} style={styles.parties}>
          {bookings.map(({ id, client_name: clientName }) => (
            <Chip
              key={id}
              label={clientName}
              isSelected={id === booking.id}
              onPress={() => setSelectedId(id)}
            />
          ))}
        </View>
      ) : null}
      <View accessible role="img" aria-label={t('form.codeLabel', { name })} style={styles.code}>
        <QRCode
          value={booking.guest_form.url}
          size={isShortScreen ? 150 : 210}
          color={colors.primary}
        />
      </View>
      <Badge {...getGuestFormBadge(booking)} style={styles.badge} />
      <Text variant="secondary" align="center">
        {t('form.codeHint', { name })}
      </Text>
      <Button
        variant="outline"
        icon={Share}
        label={t('form.shareLink')}
        onPress={() => share.shareText(createGuestFormShare(booking))}
      />
    </>
  );
}

/** The QR code of each party's guest form. `bookings` is not empty, and each has an open form. */
export default function GuestFormCodeSheet({ bookings, ...sheetProps }) {
  return (
    <Sheet {...sheetProps}>
      <PartyCodes bookings={bookings} />
    </Sheet>
  );
}
