import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatDateTime } from '../../lib/format/dates';
import { styles } from '../../styles/components/waitlist/WaitlistEntries.styles';
import Card from '../ui/Card';
import CoverImage from '../ui/CoverImage';
import Button from '../ui/controls/Button';
import SectionHeader from '../ui/layout/SectionHeader';
import ListRow from '../ui/lists/ListRow';

/** The client's waitlist `entries` on My Trips. Props: `onOpen(entry)`, `onBook(entry)`. */
export default function WaitlistEntries({ entries, onOpen, onBook }) {
  const { t } = useTranslation('waitlist');

  return (
    <View style={styles.section}>
      <SectionHeader title={t('entries.title')} />
      {entries.map((entry) => (
        <Card key={entry.slot.id} variant="list">
          <ListRow
            requiresNetwork
            leading={
              <CoverImage
                photoUrl={entry.cover_url}
                category={entry.category}
                style={styles.cover}
              />
            }
            title={entry.package_title}
            subtitle={[
              formatDateTime(entry.slot.local_date, entry.slot.local_time),
              t('people', { count: entry.party_size }),
            ].join('\n')}
            onPress={() => onOpen(entry)}
          />
          {entry.has_seats ? (
            <Button
              isSmall
              requiresNetwork
              variant="approve"
              label={t('entries.book')}
              onPress={() => onBook(entry)}
              style={styles.book}
            />
          ) : null}
        </Card>
      ))}
    </View>
  );
}
