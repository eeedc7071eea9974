import { useFormState } from 'react-hook-form';

import Banner from '../ui/Banner';

/** Shows the failure that `applyFormErrors` could not attach to a field. Props: `control`. */
export default function FormErrorBanner({ control }) {
  const message = useFormState({ control }).errors.root?.server?.message;
  return message ? <Banner tone="error" message={message} /> : null;
}
