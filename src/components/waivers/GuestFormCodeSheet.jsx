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
import SelectField from '../forms/SelectField';
import Sheet from '../sheets/Sheet';
import Badge from '../ui/Badge';
import Text from '../ui/Text';
import Button from '../ui/controls/Button';
import Chip from '../ui/controls/Chip';

// More chips than this would push the code off a small screen.
const MAX_CHIP_COUNT = 4;

function PartyChoice({ bookings, value, onChange }) {
  const { t } = useTranslation('waivers');

  if (bookings.length > MAX_CHIP_COUNT) {
    const options = bookings.map((booking) => ({
      value: booking.id,
      label: booking.client_name,
      description: getGuestFormBadge(booking).label,
    }));
    return (
      <SelectField label={t('form.party')} options={options} value={value} onChange={onChange} />
    );
  }
  return (
    <View role="radiogroup" aria-label={t('form.party')} style={styles.parties}>
      {bookings.map(({ id, client_name: name }) => (
        <Chip key={id} label={name} isSelected={id === value} onPress={() => onChange(id)} />
      ))}
    </View>
  );
}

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
        <PartyChoice bookings={bookings} value={booking.id} onChange={setSelectedId} />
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
