import UserRound from 'lucide-react-native/icons/user-round';
import UserRoundCheck from 'lucide-react-native/icons/user-round-check';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../hooks/device/useIsOnline';
import { colors } from '../../styles/theme';
import IconButton from '../ui/controls/IconButton';
import ListCard from '../ui/lists/ListCard';

/**
 * A booking's answers, then what each guest sent; nothing when it has neither. With `onRemoveGuest`,
 * each guest has a remove button.
 */
export default function PartyAnswers({ booking, onRemoveGuest }) {
  const { t } = useTranslation('waivers');
  const isOnline = useIsOnline();

  function describeSignature({ is_signed: isSigned, guardian_name: name }) {
    if (isSigned) return t(name ? 'party.signedBy' : 'party.signed', { name });
    return booking.guest_form?.kind === 'waiver' && t('party.unsigned');
  }

  function createGuestRow(guest) {
    const answerLines = guest.answers.map(({ label, value }) => `${label}: ${value}`);
    return {
      icon: guest.is_signed ? UserRoundCheck : UserRound,
      tone: guest.is_signed ? 'success' : 'neutral',
      title: guest.guest_name,
      subtitle: [describeSignature(guest), ...answerLines].filter(Boolean).join('\n'),
      trailing: onRemoveGuest && (
        <IconButton
          variant="plain"
          icon={X}
          color={colors.placeholder}
          label={t('party.remove', { name: guest.guest_name })}
          disabled={!isOnline}
          onPress={() => onRemoveGuest(guest)}
        />
      ),
    };
  }

  const rows = [
    ...booking.answers.map(({ label, value }) => ({ title: label, subtitle: value })),
    ...booking.guests.map(createGuestRow),
  ];
  return rows.length > 0 ? <ListCard rows={rows} /> : null;
}
