import CircleCheck from 'lucide-react-native/icons/circle-check';
import Copy from 'lucide-react-native/icons/copy';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { useIsShortScreen } from '../../hooks/ui/useIsShortScreen';
import { getWordingValues } from '../../lib/bookings/bookingText';
import { styles } from '../../styles/components/payments/PaymentLinkSheet.styles';
import { colors } from '../../styles/theme';
import Sheet from '../sheets/Sheet';
import Banner from '../ui/Banner';
import Text from '../ui/Text';
import Button from '../ui/controls/Button';

function LinkContent({ link, values, onShare, onCopy }) {
  const { t } = useTranslation('payments');
  const isShort = useIsShortScreen();

  return (
    <>
      {link.is_client_notified ? <Banner tone="success" message={t('link.sent', values)} /> : null}
      <View accessible role="img" aria-label={t('link.qrLabel', values)} style={styles.picture}>
        <QRCode value={link.url} size={isShort ? 160 : 220} color={colors.primary} />
      </View>
      <View style={styles.buttons}>
        <Button icon={Share} label={t('link.share')} onPress={onShare} style={styles.button} />
        <Button
          variant="outline"
          icon={Copy}
          label={t('link.copy')}
          onPress={onCopy}
          style={styles.button}
        />
      </View>
    </>
  );
}

function PaidContent({ booking, values, onClose }) {
  const { t } = useTranslation('payments');
  const context = booking.due_cents > 0 ? 'due' : undefined;

  return (
    <>
      <View aria-live="polite" style={styles.picture}>
        <CircleCheck size={72} color={colors.success} />
        <Text align="center">
          {t('link.paidMessage', { ...values, dueCents: booking.due_cents, context })}
        </Text>
      </View>
      <Button label={t('link.done')} onPress={() => onClose()} />
    </>
  );
}

/**
 * A payment `link` as a QR code, until it `isPaid`. `link` is null before the first one is made.
 * Other props: `booking`, `onShare`, `onCopy`, and Sheet's.
 */
export default function PaymentLinkSheet({
  booking,
  link,
  isPaid,
  onShare,
  onCopy,
  ...sheetProps
}) {
  const { t } = useTranslation('payments');
  const values = { ...getWordingValues(booking), amountCents: link?.amount_cents ?? 0 };

  return (
    <Sheet
      title={t(isPaid ? 'link.paidTitle' : 'link.title', values)}
      subtitle={isPaid ? undefined : t('link.subtitle', values)}
      {...sheetProps}
    >
      {isPaid ? (
        <PaidContent booking={booking} values={values} onClose={sheetProps.onClose} />
      ) : (
        link && <LinkContent link={link} values={values} onShare={onShare} onCopy={onCopy} />
      )}
    </Sheet>
  );
}
