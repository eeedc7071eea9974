import { getPackage } from '../../lib/api/resources/packages';
import { createPackageInput, createPackageValues } from '../../lib/catalog/packageForm';
import { useCreatePackage, useUpdatePackage } from '../queries/catalog/packages';
import { usePrompt } from '../ui/usePrompt';
import { useEditMerge } from './useEditMerge';
import { usePackageForm } from './usePackageForm';
import { usePackagePhotos } from './usePackagePhotos';

const MEETING_POINT_FIELDS = ['lat', 'lng', 'meeting_point_name', 'meeting_point_directions'];

/** An amount has a meaning only with its currency and pricing unit. */
const PRICE_LIST_FIELDS = [
  'currency',
  'pricing_unit',
  'price_cents',
  'price_options',
  'included_guest_count',
  'extra_guest_cents',
];

/**
 * The state of the Package Editor. `tripPackage` is null for a new package. `savePackage(values)`
 * resolves to false when the guide backs out of one of its two sheets.
 */
export function usePackageEditor({ tripPackage, profile, currencyCodes }) {
  const form = usePackageForm({ tripPackage, profile, currencyCodes });
  const photos = usePackagePhotos(tripPackage);
  const creation = useCreatePackage();
  const update = useUpdatePackage();
  const editMerge = useEditMerge();
  const meetingPointPrompt = usePrompt();

  async function confirmMeetingPoint(changes, { upcoming_booking_count: bookingCount }) {
    const isChanged = MEETING_POINT_FIELDS.some((name) => name in changes);
    return !isChanged || bookingCount === 0 || meetingPointPrompt.askUser({ bookingCount });
  }

  async function saveChanges(values) {
    const latestPackage = await getPackage(tripPackage.id);
    const changes = await editMerge.selectChanges({
      base: createPackageInput(form.formState.defaultValues),
      edited: createPackageInput(values),
      latest: createPackageInput(createPackageValues(latestPackage)),
      linkedNames: PRICE_LIST_FIELDS,
    });
    if (!changes || !(await confirmMeetingPoint(changes, latestPackage))) return null;
    return update.mutateAsync({ packageId: tripPackage.id, changes });
  }

  async function savePackage(values) {
    const savedPackage = tripPackage
      ? await saveChanges(values)
      : await creation.mutateAsync(createPackageInput(values));
    if (!savedPackage) return false;
    await photos.savePhotos(savedPackage.id);
    form.reset(createPackageValues(savedPackage));
    return true;
  }

  return {
    form,
    hasEdits: form.formState.isDirty || photos.hasEdits,
    photoGridProps: photos.gridProps,
    savePackage,
    conflictSheetProps: editMerge.sheetProps,
    meetingPointSheetProps: meetingPointPrompt.sheetProps,
  };
}
