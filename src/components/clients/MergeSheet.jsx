import { useTranslation } from 'react-i18next';

import { formatContact, formatTrips } from '../../lib/clients/clientText';
import ConfirmSheet from '../sheets/ConfirmSheet';
import Avatar from '../ui/Avatar';
import ListCard from '../ui/lists/ListCard';

/** Props: `client`, `duplicate`, `mutation` (from useMergeClients), `onMerged`, and Sheet's. */
export default function MergeSheet({ client, duplicate, mutation, onMerged, ...sheetProps }) {
  const { t } = useTranslation('clients');
  const rows = [client, duplicate].filter(Boolean).map((person) => ({
    leading: <Avatar name={person.name} />,
    title: person.name,
    subtitle: formatContact(person) || formatTrips(person),
  }));

  return (
    <ConfirmSheet
      title={t('merge.confirmTitle')}
      message={t('merge.confirmMessage', { name: client.name, duplicate: duplicate?.name })}
      confirmLabel={t('merge.confirm')}
      mutation={mutation}
      onConfirm={() => mutation.mutate(duplicate.id, { onSuccess: onMerged })}
      {...sheetProps}
    >
      <ListCard rows={rows} />
    </ConfirmSheet>
  );
}
