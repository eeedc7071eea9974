import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { styles } from '../../styles/components/clients/ClientList.styles';
import SectionHeader from '../ui/layout/SectionHeader';
import ClientRow from './ClientRow';

/** The clients that a search found, above its bookings. Props: `clients`, `hasBookings`, `onSelect`. */
export default function ClientMatches({ clients, hasBookings, onSelect }) {
  const { t } = useTranslation('clients');

  return (
    <View style={styles.matches}>
      <SectionHeader title={t('list.title')} />
      <View>
        {clients.map((client, index) => (
          <ClientRow
            key={client.id}
            client={client}
            isFirst={index === 0}
            isLast={index === clients.length - 1}
            onPress={onSelect}
          />
        ))}
      </View>
      {hasBookings ? <SectionHeader title={t('list.bookings')} /> : null}
    </View>
  );
}
