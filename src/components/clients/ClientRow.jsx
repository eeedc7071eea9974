import { memo } from 'react';

import { formatTrips } from '../../lib/clients/clientText';
import { formatPhone } from '../../lib/format/phone';
import Avatar from '../ui/Avatar';
import CardSegment from '../ui/CardSegment';
import ListRow from '../ui/lists/ListRow';

/** Props: `client`, `onPress(client)`, and CardSegment's `isFirst` and `isLast`. */
function ClientRow({ client, onPress, ...segmentProps }) {
  return (
    <CardSegment {...segmentProps}>
      <ListRow
        leading={<Avatar name={client.name} />}
        title={client.name}
        subtitle={[formatPhone(client.phone) || client.email, formatTrips(client)]
          .filter(Boolean)
          .join('\n')}
        onPress={() => onPress(client)}
      />
    </CardSegment>
  );
}

export default memo(ClientRow);
