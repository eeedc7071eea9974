import { useEffect, useEffectEvent } from 'react';
import { useForm } from 'react-hook-form';

import { createNewPackageValues, createPackageValues } from '../../lib/catalog/packageForm';
import { resolvePackageForm } from '../../lib/catalog/packageValidation';

/**
 * The form of the Package Editor. `tripPackage` is null for a new package. It may be a cached copy,
 * so the form follows each refetch until the guide edits a field.
 */
export function usePackageForm({ tripPackage, profile, currencyCodes }) {
  const form = useForm({
    defaultValues: tripPackage
      ? createPackageValues(tripPackage)
      : createNewPackageValues(profile, currencyCodes),
    resolver: resolvePackageForm,
    mode: 'onChange',
    // The invalid field may be on a page that is not open.
    shouldFocusError: false,
  });
  const { isDirty } = form.formState;

  const resetUneditedForm = useEffectEvent((storedPackage) => {
    if (!isDirty) form.reset(createPackageValues(storedPackage));
  });
  useEffect(() => {
    if (tripPackage) resetUneditedForm(tripPackage);
  }, [tripPackage]);

  return form;
}
