import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { useDebounce } from 'use-debounce';

import { useMatchingClients } from '../../hooks/queries/clients/clients';
import { getClientValues } from '../../lib/bookings/outsideBookingForm';
import { formatContact, formatTrips } from '../../lib/clients/clientText';
import { styles } from '../../styles/components/clients/ClientSuggestions.styles';
import Avatar from '../ui/Avatar';
import ListRow from '../ui/lists/ListRow';

const DEBOUNCE_MS = 250;

/** Completes the name that is being typed in a new outside booking's `form` from the client list. */
export default function ClientSuggestions({ form }) {
  const { t } = useTranslation('clients');
  const [name, recordId] = useWatch({
    control: form.control,
    name: ['client_name', 'client_record_id'],
  });
  const [searchText] = useDebounce(recordId ? '' : name.trim(), DEBOUNCE_MS);
  const clients = useMatchingClients(searchText);
  if (recordId || clients.length === 0) return null;

  function selectClient(client) {
    Keyboard.dismiss();
    for (const [field, value] of Object.entries(getClientValues(client))) {
      if (value) form.setValue(field, value, { shouldDirty: true, shouldValidate: true });
    }
  }

  return (
    <View role="group" aria-label={t('suggestions.label')} style={styles.list}>
      {clients.map((client) => (
        <ListRow
          key={client.id}
          leading={<Avatar name={client.name} size={32} />}
          title={client.name}
          subtitle={formatContact(client) || formatTrips(client)}
          hasChevron={false}
          onPress={() => selectClient(client)}
          style={styles.row}
        />
      ))}
    </View>
  );
}
