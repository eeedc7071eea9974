import { useFormState } from 'react-hook-form';

import Button from '../ui/controls/Button';
import FormErrorBanner from './FormErrorBanner';

/** The server's error and the submit button of a form. Props: `control`, and Button's. */
export default function SubmitRow({ control, ...buttonProps }) {
  const { isSubmitting } = useFormState({ control });

  return (
    <>
      <FormErrorBanner control={control} />
      <Button requiresNetwork isLoading={isSubmitting} {...buttonProps} />
    </>
  );
}
