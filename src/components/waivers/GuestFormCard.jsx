import Share from 'lucide-react-native/icons/share';
import Signature from 'lucide-react-native/icons/signature';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useServices } from '../../hooks/device/services';
import { useIsNarrowScreen } from '../../hooks/ui/useIsNarrowScreen';
import { createGuestFormShare, getGuestFormBadge } from '../../lib/waivers/guestForms';
import { styles } from '../../styles/components/waivers/GuestFormCard.styles';
import Badge from '../ui/Badge';
import Card from '../ui/Card';
import Button from '../ui/controls/Button';
import ListRow from '../ui/lists/ListRow';

/**
 * Leads the client to the guest form, and nothing for a `booking` that has none open. `onReturn` is
 * called when they close its page.
 */
export default function GuestFormCard({ booking, onReturn }) {
  const { t } = useTranslation('waivers');
  const { browser, share } = useServices();
  const isNarrow = useIsNarrowScreen();
  if (!booking.guest_form?.url) return null;

  const { kind, url, is_complete: isComplete } = booking.guest_form;
  const isShareable = kind !== 'booking_questions' && booking.party_size > 1;
  const requestKey = booking.guest_form.needs_name_check
    ? 'form.checkNames'
    : `form.${kind}.request`;
  const badge = <Badge {...getGuestFormBadge(booking)} />;

  async function openForm() {
    await browser.openPage(url);
    onReturn();
  }

  return (
    <Card>
      <ListRow
        icon={Signature}
        tone={isComplete ? 'success' : 'warning'}
        title={t(`form.${kind}.title`)}
        subtitle={t(isComplete ? 'form.complete' : requestKey)}
        trailing={isNarrow ? null : badge}
        style={styles.row}
      />
      {isNarrow ? <View style={styles.badgeRow}>{badge}</View> : null}
      {isComplete ? null : (
        <View style={styles.actions}>
          <Button
            isSmall
            requiresNetwork
            label={t(`form.${kind}.open`)}
            onPress={openForm}
            style={styles.action}
          />
          {isShareable ? (
            <Button
              isSmall
              variant="outline"
              icon={Share}
              label={t('form.shareLink')}
              onPress={() => share.shareText(createGuestFormShare(booking))}
              style={styles.action}
            />
          ) : null}
        </View>
      )}
    </Card>
  );
}
