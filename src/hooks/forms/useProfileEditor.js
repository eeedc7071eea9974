import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getOwnGuideProfile } from '../../lib/api/resources/guideProfile';
import { listOwnPackages } from '../../lib/api/resources/packages';
import { describeAreaMove } from '../../lib/catalog/areaMoves';
import { isSamePin } from '../../lib/catalog/pins';
import {
  createProfileInput,
  createProfileValues,
  PROFILE_FIELD_NAMES,
} from '../../lib/catalog/profileForm';
import { useCurrentUser } from '../queries/accounts/session';
import {
  usePinTimeZone,
  useSaveGuideProfile,
  useSaveProfilePhoto,
  useSlugCheck,
  useTimeZones,
} from '../queries/catalog/guideProfile';
import { getUploadErrorMessage } from '../queries/catalog/photoUploads';
import { usePrompt } from '../ui/usePrompt';
import { useDiscardGuard } from './useDiscardGuard';
import { useEditMerge } from './useEditMerge';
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
  const editMerge = useEditMerge();
  const areaMovePrompt = usePrompt();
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

  async function confirmAreaMove(storedProfile, input) {
    if (isSamePin(input, storedProfile)) return true;
    const { items: packages } = await listOwnPackages();
    const effects = describeAreaMove(storedProfile, packages, input.time_zone ?? pinTimeZone);
    return effects.length === 0 || areaMovePrompt.askUser({ effects });
  }

  /** Returns the latest profile with the guide's changes, or null when the guide backs out. */
  async function mergeWithLatestProfile(values) {
    const latestProfile = await getOwnGuideProfile();
    const latest = createProfileInput(createProfileValues(latestProfile, latestProfile));
    const changes = await editMerge.selectChanges({
      base: createProfileInput(form.formState.defaultValues),
      edited: createProfileInput(values),
      latest,
    });
    const input = changes && { ...latest, ...changes };
    return input && (await confirmAreaMove(latestProfile, input)) ? input : null;
  }

  async function saveValues(values) {
    const input = profile ? await mergeWithLatestProfile(values) : createProfileInput(values);
    if (!input) return;
    await saveProfile.mutateAsync(input);
    if (await saveChangedPhoto(values.photo)) {
      allowLeave();
      onSaved();
    }
  }

  return {
    form,
    submit: useFormSubmit(form, saveValues, PROFILE_FIELD_NAMES),
    discardSheetProps: sheetProps,
    conflictSheetProps: editMerge.sheetProps,
    areaMoveSheetProps: areaMovePrompt.sheetProps,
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
