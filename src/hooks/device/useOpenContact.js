import { useTranslation } from 'react-i18next';

import { formatPhone } from '../../lib/format/phone';
import { showToast } from '../../lib/toast';
import { useServices } from './services';

/** Returns `openContact(scheme, address)`, which starts a call (`tel`), a text (`sms`) or an email. */
export function useOpenContact() {
  const { t } = useTranslation();
  const { links } = useServices();

  return async function openContact(scheme, address) {
    try {
      await links.openUrl(`${scheme}:${address}`);
    } catch {
      const message =
        scheme === 'mailto' ? address : t('contact.number', { phone: formatPhone(address) });
      showToast({ type: 'error', title: t('contact.unavailable'), message });
    }
  };
}
