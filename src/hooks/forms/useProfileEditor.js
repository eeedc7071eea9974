import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  createProfileInput,
  createProfileValues,
  PROFILE_FIELD_NAMES,
} from '../../lib/catalog/profileForm';
import {
  usePinTimeZone,
  useSaveGuideProfile,
  useSaveProfilePhoto,
  useSlugCheck,
  useTimeZones,
} from '../queries/catalog/guideProfile';
import { getUploadErrorMessage } from '../queries/catalog/photoUploads';
import { useCurrentUser } from '../queries/accounts/session';
import { useDiscardGuard } from './useDiscardGuard';
import { useFormSubmit } from './useFormSubmit';

/** The state behind ProfileForm. `profile` is undefined for a new guide. */
export function useProfileEditor({ profile, onSaved }) {
  const { t } = useTranslation('catalog');
  const user = useCurrentUser();
  const form = useForm({ defaultValues: createProfileValues(user, profile) });
  const [slug, pin] = useWatch({ control: form.control, name: ['slug', 'pin'] });
  const [isTimeZoneSheetOpen, setIsTimeZoneSheetOpen] = useState(false);
  const slugCheck = useSlugCheck(slug.trim());
  const pinTimeZone = usePinTimeZone(pin);
  const timeZonesQuery = useTimeZones({ enabled: isTimeZoneSheetOpen });
  const saveProfile = useSaveGuideProfile();
  const savePhoto = useSaveProfilePhoto();
  const { allowLeave, sheetProps } = useDiscardGuard(form.formState.isDirty);

  /** Returns false after showing a failure beside the photo. */
  async function saveChangedPhoto(photo) {
    if (photo?.uri === form.formState.defaultValues.photo?.uri) return true;
    try {
      await savePhoto.mutateAsync(photo);
      return true;
    } catch (error) {
      const reason = getUploadErrorMessage(error);
      form.setError('photo', { message: t('profileForm.photoFailed', { reason }) });
      return false;
    }
  }

  async function saveValues(values) {
    await saveProfile.mutateAsync(createProfileInput(values));
    if (await saveChangedPhoto(values.photo)) {
      allowLeave();
      onSaved();
    }
  }

  return {
    form,
    submit: useFormSubmit(form, saveValues, PROFILE_FIELD_NAMES),
    discardSheetProps: sheetProps,
    slugProps: { ...slugCheck, storedSlug: profile?.slug },
    timeZoneProps: {
      pinTimeZone,
      storedTimeZone: profile?.time_zone,
      query: timeZonesQuery,
      isOpen: isTimeZoneSheetOpen,
      onOpenChange: setIsTimeZoneSheetOpen,
    },
  };
}
