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
import ChoiceField from '../forms/ChoiceField';
import Sheet from '../sheets/Sheet';
import Badge from '../ui/Badge';
import Text from '../ui/Text';
import Button from '../ui/controls/Button';

function PartyCodes({ bookings }) {
  const { t } = useTranslation('waivers');
  const { share } = useServices();
  const isShortScreen = useIsShortScreen();
  const [selectedId, setSelectedId] = useState(
    () => bookings.find(({ guest_form: guestForm }) => !guestForm.is_complete)?.id,
  );
  const booking = bookings.find(({ id }) => id === selectedId) ?? bookings[0];
  const name = booking.client_name;
  const options = bookings.map((party) => ({
    value: party.id,
    label: party.client_name,
    description: getGuestFormBadge(party).label,
  }));

  return (
    <>
      {bookings.length > 1 ? (
        <ChoiceField
          label={t('form.party')}
          options={options}
          value={booking.id}
          onChange={setSelectedId}
        />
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
