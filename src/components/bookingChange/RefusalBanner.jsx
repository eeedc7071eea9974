import { useTranslation } from 'react-i18next';

import { getErrorMessage, getFieldErrorMessage } from '../../lib/api/errors';
import Banner from '../ui/Banner';

/** Says why a change or its preview failed. `error` is an ApiError or null. */
export default function RefusalBanner({ error }) {
  const { t } = useTranslation('booking');
  if (!error) return null;

  const [fieldError] = Object.values(error.fields);
  const defaultValue = fieldError ? getFieldErrorMessage(fieldError) : getErrorMessage(error);
  // The general wording of some codes is about paying at Checkout.
  const message = t(`change.errors.${error.code}`, { ...error.details, defaultValue });
  return <Banner tone="error" message={message} />;
}
