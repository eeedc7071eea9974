import Ban from 'lucide-react-native/icons/ban';
import Compass from 'lucide-react-native/icons/compass';
import Flag from 'lucide-react-native/icons/flag';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../hooks/device/useIsOnline';
import OptionSheet from '../sheets/OptionSheet';

/**
 * `onSelect` receives 'profile', 'package', 'report', 'block' or 'unblock'.
 * Props: `conversation`, `canReport`, and OptionSheet's.
 */
export default function ConversationMenu({ conversation, canReport, ...sheetProps }) {
  const { t } = useTranslation('messages');
  const isOnline = useIsOnline();
  const { other_party: otherParty, closed_reason: closedReason } = conversation;
  const name = otherParty.display_name;
  const isBlocked = closedReason === 'blocked';

  const options = [
    otherParty.slug && !closedReason && { value: 'profile', icon: UserRound },
    conversation.package_id &&
      !closedReason && { value: 'package', icon: Compass, description: conversation.package_title },
    canReport && { value: 'report', icon: Flag, isDestructive: true },
    { value: isBlocked ? 'unblock' : 'block', icon: Ban, isDestructive: !isBlocked },
  ]
    .filter(Boolean)
    .map((option) => ({
      ...option,
      label: t(`menu.${option.value}`, { name }),
      disabled: !isOnline,
    }));

  return <OptionSheet title={name} options={options} {...sheetProps} />;
}
