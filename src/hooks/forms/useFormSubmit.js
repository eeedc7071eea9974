import { applyFormErrors } from '../../lib/api/errors';

/**
 * Returns the submit handler of a react-hook-form `form`. It validates, awaits `saveValues(values)`
 * and shows a rejection with `applyFormErrors`. It ignores calls while a submission is running.
 */
export function useFormSubmit(form, saveValues, fieldNames) {
  const { isSubmitting } = form.formState;

  const validateAndSave = form.handleSubmit(async (values) => {
    try {
      await saveValues(values);
    } catch (error) {
      applyFormErrors(form, error, fieldNames);
    }
  });

  return () => (isSubmitting ? undefined : validateAndSave());
}
