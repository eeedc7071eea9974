import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../hooks/device/useIsOnline';
import { styles } from '../../styles/components/endorsements/EndorserRow.styles';
import Avatar from '../ui/Avatar';
import Card from '../ui/Card';
import IconButton from '../ui/controls/IconButton';
import ListRow from '../ui/lists/ListRow';

/** Props: `endorser`, `onOpen`, and the optional `onRemove`. */
export default function EndorserRow({ endorser, onOpen, onRemove }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const name = endorser.display_name;

  return (
    <Card variant="list" style={styles.card}>
      <ListRow
        leading={<Avatar name={name} photoUrl={endorser.photo_url} />}
        title={name}
        subtitle={endorser.area_name}
        hasChevron={!onRemove}
        onPress={onOpen}
        style={styles.endorser}
      />
      {onRemove ? (
        <IconButton
          icon={X}
          label={t('actions.removeItem', { label: name })}
          disabled={!isOnline}
          onPress={onRemove}
        />
      ) : null}
    </Card>
  );
}
