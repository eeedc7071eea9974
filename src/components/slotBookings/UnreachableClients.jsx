import { useTranslation } from 'react-i18next';

import { formatPhone } from '../../lib/format/phone';
import ContactButtons from '../ui/controls/ContactButtons';
import ListSection from '../ui/lists/ListSection';

/** The `clients` who get no notification, with Call and Text; nothing when there are none. */
export default function UnreachableClients({ clients }) {
  const { t } = useTranslation('calendar');

  return (
    <ListSection
      title={t('unreachable.title')}
      hint={t('unreachable.hint')}
      rows={clients.map(({ client_name: name, client_phone: phone }) => ({
        title: name,
        subtitle: phone ? formatPhone(phone) : t('unreachable.noPhone'),
        trailing: <ContactButtons phone={phone} name={name} />,
      }))}
    />
  );
}
