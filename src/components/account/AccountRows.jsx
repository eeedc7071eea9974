import KeyRound from 'lucide-react-native/icons/key-round';
import UserRoundPen from 'lucide-react-native/icons/user-round-pen';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { useTranslation } from 'react-i18next';

import ListCard from '../ui/lists/ListCard';

/** The settings of a signed-in `user`. `onOpen` receives a route name. */
export default function AccountRows({ user, onOpen }) {
  const { t } = useTranslation('account');

  const rows = [
    {
      icon: UserRoundPen,
      title: t('rows.details'),
      subtitle: t('rows.detailsHint'),
      onPress: () => onOpen('EditAccount'),
    },
    {
      icon: KeyRound,
      title: t('rows.password'),
      subtitle: t(user.has_password ? 'rows.passwordSet' : 'rows.passwordUnset'),
      onPress: () => onOpen('SetPassword'),
    },
    { icon: UserRoundX, title: t('rows.blockedUsers'), onPress: () => onOpen('BlockedUsers') },
  ];

  return <ListCard rows={rows} />;
}
