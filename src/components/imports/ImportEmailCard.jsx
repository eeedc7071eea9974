import BellOff from 'lucide-react-native/icons/bell-off';
import { useTranslation } from 'react-i18next';

import { styles } from '../../styles/components/imports/ImportOverview.styles';
import SwitchRow from '../forms/SwitchRow';
import Card from '../ui/Card';
import Divider from '../ui/Divider';
import ListRow from '../ui/lists/ListRow';

/** What the commit sends. Props: `canRemind`, `sendsReminders`, `onChangeReminders`. */
export default function ImportEmailCard({ canRemind, sendsReminders, onChangeReminders }) {
  const { t } = useTranslation('clients');

  return (
    <Card variant="list" style={styles.emailCard}>
      <ListRow
        icon={BellOff}
        title={t('preview.noEmailTitle')}
        subtitle={t('preview.noEmailMessage')}
      />
      {canRemind ? (
        <>
          <Divider />
          <SwitchRow
            label={t('preview.reminders')}
            hint={t('preview.remindersHint')}
            value={sendsReminders}
            onChange={onChangeReminders}
          />
        </>
      ) : null}
    </Card>
  );
}
