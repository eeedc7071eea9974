import Eye from 'lucide-react-native/icons/eye';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import FormSkeleton from '../../../components/forms/FormSkeleton';
import SubmitBar from '../../../components/forms/SubmitBar';
import SetupPrompt from '../../../components/guideSetup/SetupPrompt';
import PackageActions from '../../../components/packageEditor/PackageActions';
import PackageEditorPages from '../../../components/packageEditor/PackageEditorPages';
import PackageOverviewForm from '../../../components/packageEditor/PackageOverviewForm';
import PackageSaveSheets from '../../../components/packageEditor/PackageSaveSheets';
import ConfirmSheet from '../../../components/sheets/ConfirmSheet';
import DiscardSheet from '../../../components/sheets/DiscardSheet';
import GradientHeader from '../../../components/ui/layout/GradientHeader';
import HeaderButton from '../../../components/ui/layout/HeaderButton';
import Screen from '../../../components/ui/layout/Screen';
import OfflineBanner from '../../../components/ui/states/OfflineBanner';
import QueryState from '../../../components/ui/states/QueryState';
import SkeletonStack from '../../../components/ui/states/SkeletonStack';
import { useOfflineStatus } from '../../../hooks/device/useOfflineStatus';
import { useDiscardGuard } from '../../../hooks/forms/useDiscardGuard';
import { useFormSubmit } from '../../../hooks/forms/useFormSubmit';
import { usePackageEditor } from '../../../hooks/forms/usePackageEditor';
import { useCurrentUser } from '../../../hooks/queries/accounts/session';
import { useOwnGuideProfile } from '../../../hooks/queries/catalog/guideProfile';
import { useCurrencies, useEditedPackage } from '../../../hooks/queries/catalog/packages';
import { useSuccessFeedback } from '../../../hooks/ui/useSuccessFeedback';
import { PACKAGE_FIELD_NAMES } from '../../../lib/catalog/packageForm';

const OVERVIEW_SKELETON = <SkeletonStack blocks={[196, 292]} />;

/** `tripPackage` is null for a new package. */
function PackageEditor({ navigation, title, tripPackage, profile, currencyCodes }) {
  const { t } = useTranslation('catalog');
  const confirmSuccess = useSuccessFeedback();
  const editor = usePackageEditor({ tripPackage, profile, currencyCodes });
  const { form, hasEdits, photoGridProps } = editor;
  const [isPreviewSheetOpen, setIsPreviewSheetOpen] = useState(false);
  const { allowLeave, sheetProps } = useDiscardGuard(hasEdits);
  const offlineStatus = useOfflineStatus();
  const fieldsProps = { form, tripPackage, profile, currencyCodes, photoGridProps };

  const openPreview = () => navigation.navigate('PackageDetail', { packageId: tripPackage.id });

  function closeEditor(message, leave) {
    confirmSuccess(message);
    allowLeave();
    leave();
  }

  async function saveAndClose(values) {
    if (await editor.savePackage(values)) closeEditor(t('editor.saved'), navigation.pop);
  }

  async function saveAndPreview(values) {
    if (await editor.savePackage(values)) openPreview();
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
    if (hasEdits) navigation.push('PackageEditor', { packageId });
    else navigation.replace('PackageEditor', { packageId });
  }

  const previewButton = (
    <HeaderButton
      icon={Eye}
      label={t('editor.preview')}
      requiresNetwork
      onPress={hasEdits ? () => setIsPreviewSheetOpen(true) : openPreview}
    />
  );

  const renderOverview = (openSection) => (
    <Screen>
      <GradientHeader
        title={title}
        onBack={navigation.goBack}
        actions={tripPackage ? previewButton : null}
      />
      <OfflineBanner {...offlineStatus} />
      <PackageOverviewForm
        {...fieldsProps}
        onOpenSection={openSection}
        onOpenPayouts={() => navigation.navigate('Payouts')}
      >
        {tripPackage ? (
          <PackageActions
            tripPackage={tripPackage}
            onDuplicated={openCopy}
            // The screen underneath may be the deleted package's own page.
            onDeleted={() => closeEditor(t('editor.deleted'), navigation.popToTop)}
          />
        ) : null}
      </PackageOverviewForm>
      <SubmitBar
        control={form.control}
        variant="primary"
        label={t('editor.save')}
        onPress={submit}
      />
    </Screen>
  );

  return (
    <>
      <PackageEditorPages renderOverview={renderOverview} fieldsProps={fieldsProps} />
      <ConfirmSheet
        isOpen={isPreviewSheetOpen}
        onClose={() => setIsPreviewSheetOpen(false)}
        title={t('editor.previewUnsavedTitle')}
        message={t('editor.previewUnsavedMessage')}
        confirmLabel={t('editor.saveAndPreview')}
        cancelLabel={t('discard.cancel')}
        onConfirm={confirmPreview}
      />
      <PackageSaveSheets editor={editor} />
      <DiscardSheet {...sheetProps} />
    </>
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
          <QueryState
            query={unloadedQuery}
            skeleton={packageId ? OVERVIEW_SKELETON : <FormSkeleton hasPicture />}
          />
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
