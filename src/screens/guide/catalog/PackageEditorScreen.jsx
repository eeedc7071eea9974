import Copy from 'lucide-react-native/icons/copy';
import Eye from 'lucide-react-native/icons/eye';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '../../../components/ui/Button';
import SubmitBar from '../../../components/forms/SubmitBar';
import FormSkeleton from '../../../components/forms/FormSkeleton';
import PackageForm from '../../../components/packageEditor/PackageForm';
import SetupPrompt from '../../../components/guideSetup/SetupPrompt';
import ConfirmSheet from '../../../components/sheets/ConfirmSheet';
import DiscardSheet from '../../../components/sheets/DiscardSheet';
import GradientHeader from '../../../components/ui/layout/GradientHeader';
import HeaderButton from '../../../components/ui/layout/HeaderButton';
import OfflineBanner from '../../../components/ui/states/OfflineBanner';
import QueryState from '../../../components/ui/states/QueryState';
import Screen from '../../../components/ui/layout/Screen';
import { useOwnGuideProfile } from '../../../hooks/queries/catalog/guideProfile';
import {
  useCurrencies,
  useDuplicatePackage,
  useEditedPackage,
  useSavePackage,
} from '../../../hooks/queries/catalog/packages';
import { useCurrentUser } from '../../../hooks/queries/accounts/session';
import { useDiscardGuard } from '../../../hooks/forms/useDiscardGuard';
import { useFormSubmit } from '../../../hooks/forms/useFormSubmit';
import { useOfflineStatus } from '../../../hooks/device/useOfflineStatus';
import { usePackageForm } from '../../../hooks/forms/usePackageForm';
import { usePackagePhotos } from '../../../hooks/forms/usePackagePhotos';
import { useSuccessFeedback } from '../../../hooks/ui/useSuccessFeedback';
import { showTitledErrorToast } from '../../../lib/errorToast';
import { createPackageInput, PACKAGE_FIELD_NAMES } from '../../../lib/catalog/packageForm';

/** `tripPackage` is null for a new package. */
function PackageEditor({ navigation, title, tripPackage, profile, currencyCodes }) {
  const { t } = useTranslation('catalog');
  const confirmSuccess = useSuccessFeedback();
  const form = usePackageForm({ tripPackage, profile, currencyCodes });
  const { isDirty } = form.formState;
  const [isPreviewSheetOpen, setIsPreviewSheetOpen] = useState(false);
  const savePackage = useSavePackage(tripPackage?.id);
  const duplication = useDuplicatePackage();
  const photos = usePackagePhotos(tripPackage);
  const { allowLeave, sheetProps } = useDiscardGuard(isDirty || photos.hasDrafts);
  const offlineStatus = useOfflineStatus();

  const openPreview = () => navigation.navigate('PackageDetail', { packageId: tripPackage.id });

  async function saveAndClose(values) {
    const savedPackage = await savePackage.mutateAsync(createPackageInput(values));
    photos.uploadDrafts(savedPackage.id);
    confirmSuccess(t('editor.saved'));
    allowLeave();
    navigation.goBack();
  }

  async function saveAndPreview(values) {
    await savePackage.mutateAsync(createPackageInput(values));
    form.reset(values);
    openPreview();
  }

  const submit = useFormSubmit(form, saveAndClose, PACKAGE_FIELD_NAMES);
  const submitForPreview = useFormSubmit(form, saveAndPreview, PACKAGE_FIELD_NAMES);

  function confirmPreview() {
    setIsPreviewSheetOpen(false);
    submitForPreview();
  }

  function openCopy({ id: packageId }) {
    confirmSuccess(t('editor.duplicated'), t('editor.duplicatedMessage'));
    // Unsaved edits stay in this editor, underneath the copy's.
    if (isDirty) navigation.push('PackageEditor', { packageId });
    else navigation.replace('PackageEditor', { packageId });
  }

  function duplicatePackage() {
    duplication.mutate(tripPackage.id, {
      onSuccess: openCopy,
      onError: (error) => showTitledErrorToast(t('editor.duplicateFailed'), error),
    });
  }

  const previewButton = (
    <HeaderButton
      icon={Eye}
      label={t('editor.preview')}
      requiresNetwork
      onPress={isDirty ? () => setIsPreviewSheetOpen(true) : openPreview}
    />
  );

  return (
    <Screen>
      <GradientHeader
        title={title}
        onBack={navigation.goBack}
        actions={tripPackage ? previewButton : null}
      />
      <OfflineBanner {...offlineStatus} />
      <PackageForm
        form={form}
        profile={profile}
        currencyCodes={currencyCodes}
        photoGridProps={photos.gridProps}
        unbookableReason={tripPackage?.unbookable_reason}
        onOpenPayouts={() => navigation.navigate('Payouts')}
      >
        {tripPackage ? (
          <Button
            variant="outline"
            icon={Copy}
            label={t('editor.duplicate')}
            isLoading={duplication.isPending}
            requiresNetwork
            onPress={duplicatePackage}
          />
        ) : null}
      </PackageForm>
      <SubmitBar
        control={form.control}
        variant="primary"
        label={t('editor.save')}
        onPress={submit}
      />
      <ConfirmSheet
        isOpen={isPreviewSheetOpen}
        onClose={() => setIsPreviewSheetOpen(false)}
        title={t('editor.previewUnsavedTitle')}
        message={t('editor.previewUnsavedMessage')}
        confirmLabel={t('editor.saveAndPreview')}
        cancelLabel={t('discard.cancel')}
        onConfirm={confirmPreview}
      />
      <DiscardSheet {...sheetProps} />
    </Screen>
  );
}

export default function PackageEditorScreen({ navigation, route }) {
  const { t } = useTranslation('catalog');
  const packageId = route.params?.packageId;
  const hasProfile = useCurrentUser().has_guide_profile;
  const profileQuery = useOwnGuideProfile();
  const currenciesQuery = useCurrencies();
  const packageQuery = useEditedPackage(packageId);
  const title = t(packageId ? 'editor.editTitle' : 'editor.newTitle');
  const queries = [profileQuery, currenciesQuery, packageQuery];
  const unloadedQuery = queries.find((query) => query.data === undefined);

  if (unloadedQuery) {
    return (
      <Screen>
        <GradientHeader title={title} onBack={navigation.goBack} />
        {hasProfile ? (
          <QueryState query={unloadedQuery} skeleton={<FormSkeleton />} />
        ) : (
          <SetupPrompt onStart={() => navigation.replace('GuideSetup')} />
        )}
      </Screen>
    );
  }
  return (
    <PackageEditor
      key={packageId}
      navigation={navigation}
      title={title}
      tripPackage={packageQuery.data}
      profile={profileQuery.data}
      currencyCodes={currenciesQuery.data.items.map(({ code }) => code)}
    />
  );
}
