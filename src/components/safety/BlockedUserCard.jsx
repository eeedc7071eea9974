import { useTranslation } from 'react-i18next';

import { formatShortDate, toLocalDate } from '../../lib/format/dates';
import Avatar from '../ui/Avatar';
import Card from '../ui/Card';
import Button from '../ui/controls/Button';
import ListRow from '../ui/lists/ListRow';

export default function BlockedUserCard({ user, isUnblocking, onUnblock }) {
  const { t } = useTranslation('safety');
  const date = formatShortDate(toLocalDate(user.blocked_at));

  return (
    <Card variant="list">
      <ListRow
        leading={<Avatar name={user.display_name} />}
        title={user.display_name}
        subtitle={t('blocked.since', { date })}
        trailing={
          <Button
            variant="outline"
            isSmall
            requiresNetwork
            label={t('blocked.unblock')}
            aria-label={t('blocked.unblockName', { name: user.display_name })}
            isLoading={isUnblocking}
            onPress={onUnblock}
          />
        }
      />
    </Card>
  );
}
