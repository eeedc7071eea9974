import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { describeHandover, describeRefund } from '../../lib/bookings/handoverText';
import { formatOptions } from '../../lib/bookings/priceText';
import { styles } from '../../styles/components/handovers/HandoverDetails.styles';
import TimeLeftBadge from '../requests/TimeLeftBadge';
import SectionHeader from '../ui/layout/SectionHeader';
import Text from '../ui/Text';
import HandoverTrip from './HandoverTrip';

/** Where a handover stands, and both of its trips. `onOpenPackage` receives a package's id. */
export default function HandoverDetails({ handover, onOpenPackage }) {
  const { t } = useTranslation('handover');
  const { original_trip: originalTrip, proposed_trip: proposedTrip } = handover;
  const { title, message } = describeHandover(handover);
  const createOpener = (trip, guide) =>
    guide.slug ? () => onOpenPackage(trip.package_id) : undefined;

  return (
    <>
      <View aria-live="polite" style={styles.status}>
        <Text role="heading" aria-level={2} variant="title">
          {title}
        </Text>
        <Text>{message}</Text>
        {handover.allowed_actions.length > 0 ? (
          <TimeLeftBadge deadline={handover.expires_at} />
        ) : null}
      </View>
      {proposedTrip ? (
        <>
          <SectionHeader title={t('trips.proposed')} />
          <HandoverTrip
            trip={proposedTrip}
            guide={handover.receiver}
            partySize={handover.party_size}
            onPress={createOpener(proposedTrip, handover.receiver)}
          />
        </>
      ) : null}
      <SectionHeader title={t('trips.original')} />
      <HandoverTrip
        trip={originalTrip}
        guide={handover.sender}
        partySize={handover.party_size}
        options={formatOptions(handover.items)}
        note={handover.refund && describeRefund(handover)}
        onPress={createOpener(originalTrip, handover.sender)}
      />
    </>
  );
}
