import { useEffect, useEffectEvent } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useScrollToError } from '../../hooks/forms/useScrollToError';
import FormField from '../forms/FormField';
import FormScrollView from '../forms/FormScrollView';
import FormSection from '../forms/FormSection';
import SwitchRow from '../forms/SwitchRow';
import Banner from '../ui/Banner';
import Card from '../ui/Card';
import {
  BasePriceFields,
  BookingModeField,
  DescriptionFields,
  SizeFields,
  TitleFields,
} from './fields/BasicFields';
import WeeklyScheduleFields from './fields/WeeklyScheduleFields';
import PhotoGrid from './photos/PhotoGrid';
import SectionList from './SectionList';
import { findFieldSection } from './sections';
import UnbookableBanner from './UnbookableBanner';

const BASIC_FIELD_NAMES = ['title', 'category', 'price', 'currency', 'capacity'];
const NEW_PACKAGE_FIELD_NAMES = [...BASIC_FIELD_NAMES, 'schedule', 'keywords'];

/** A plain package is published from these fields, without opening a section. */
function NewPackageFields({ form, profile, currencyCodes, photoGridProps, trackSection }) {
  const { t } = useTranslation('catalog');
  const { control } = form;

  return (
    <>
      <PhotoGrid {...photoGridProps} />
      <FormSection onLayout={trackSection(...BASIC_FIELD_NAMES)}>
        <TitleFields control={control} />
        <BasePriceFields control={control} currencyCodes={currencyCodes} />
        <SizeFields control={control} />
        <BookingModeField control={control} />
      </FormSection>
      <FormSection onLayout={trackSection('schedule')}>
        <WeeklyScheduleFields isNew form={form} profile={profile} />
      </FormSection>
      <FormSection title={t('editor.aboutSection')} onLayout={trackSection('keywords')}>
        <DescriptionFields control={control} />
      </FormSection>
    </>
  );
}

/** After a refused save, opens the page of the first invalid field, unless one shows in place. */
function useOpenInvalidSection(form, inPlaceFieldNames, onOpenSection) {
  const { submitCount, errors } = form.formState;
  const openInvalidSection = useEffectEvent(() => {
    const fieldNames = Object.keys(errors);
    const section = fieldNames.map(findFieldSection).find(Boolean);
    const isShown = fieldNames.some((name) => inPlaceFieldNames.includes(name));
    if (section && !isShown) onOpenSection(section.name);
  });
  useEffect(() => {
    if (submitCount > 0) openInvalidSection();
  }, [submitCount]);
}

/** The scrolling content of the Package Editor's first page. `children` follow the last field. */
export default function PackageOverviewForm({ onOpenSection, onOpenPayouts, children, ...props }) {
  const { t } = useTranslation('catalog');
  const { form, tripPackage, profile, photoGridProps } = props;
  const { control } = form;
  const isNew = tripPackage === null;
  const isActive = useWatch({ control, name: 'active' });
  const { scrollRef, trackSection } = useScrollToError(form);
  const failedUploadCount = photoGridProps.uploads.filter(
    ({ status }) => status === 'failed',
  ).length;
  useOpenInvalidSection(form, isNew ? NEW_PACKAGE_FIELD_NAMES : [], onOpenSection);

  return (
    <FormScrollView ref={scrollRef}>
      <UnbookableBanner
        reason={tripPackage?.unbookable_reason}
        isActive={isActive}
        onActivate={() => form.setValue('active', true, { shouldDirty: true })}
        onOpenPayouts={onOpenPayouts}
        onOpenSchedule={() => onOpenSection('schedule')}
      />
      {failedUploadCount > 0 ? (
        <Banner
          tone="warning"
          message={t('packages.uploadFailed', { count: failedUploadCount })}
          actionLabel={t('photos.title')}
          onAction={() => onOpenSection('details')}
        />
      ) : null}
      {isNew ? <NewPackageFields {...props} trackSection={trackSection} /> : null}
      <SectionList
        control={control}
        isNew={isNew}
        profile={profile}
        photos={photoGridProps.photos}
        onOpen={onOpenSection}
      />
      <Card variant="list">
        <FormField
          control={control}
          name="active"
          component={SwitchRow}
          label={t('editor.active')}
          hint={t(isActive ? 'editor.activeHint' : 'editor.inactiveHint')}
        />
      </Card>
      {children}
    </FormScrollView>
  );
}
