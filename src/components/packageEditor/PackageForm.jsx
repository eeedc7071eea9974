import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useScrollToError } from '../../hooks/forms/useScrollToError';
import { findScheduleViolation } from '../../lib/schedule/scheduleGroups';
import Banner from '../ui/Banner';
import Card from '../ui/Card';
import FormField from '../forms/FormField';
import FormScrollView from '../forms/FormScrollView';
import SwitchRow from '../forms/SwitchRow';
import FormSection from '../forms/FormSection';
import PackageBasicFields from './PackageBasicFields';
import PackageExtras from './PackageExtras';
import PackageTextFields from './PackageTextFields';
import PhotoGrid from './PhotoGrid';
import ScheduleField from './ScheduleField';

const BASIC_FIELD_NAMES = ['title', 'category', 'price', 'currency', 'duration_min', 'capacity'];

/** Says why the saved package cannot be booked, with the action that fixes it. */
function UnbookableBanner({ reason, isActive, onActivate, onOpenPayouts }) {
  const { t } = useTranslation('catalog');
  if (!reason) return null;
  if (reason === 'inactive' && isActive) return <Banner message={t('editor.activeAfterSave')} />;

  const actionsByReason = {
    inactive: { actionLabel: t('editor.activate'), onAction: onActivate },
    payouts_disabled: { actionLabel: t('payouts.title'), onAction: onOpenPayouts },
  };
  return (
    <Banner
      tone="warning"
      message={t(`editor.unbookable.${reason}`)}
      {...actionsByReason[reason]}
    />
  );
}

/** The scrolling content of the Package Editor. `children` follow the last field. */
export default function PackageForm({
  form,
  profile,
  currencyCodes,
  photoGridProps,
  unbookableReason,
  onOpenPayouts,
  children,
}) {
  const { t } = useTranslation('catalog');
  const { control } = form;
  const isActive = useWatch({ control, name: 'active' });
  const { scrollRef, trackSection } = useScrollToError(form);

  function validateSchedule(groups) {
    const violation = findScheduleViolation(groups);
    return violation === null || t(`schedule.${violation.code}`, { limit: violation.limit });
  }

  return (
    <FormScrollView ref={scrollRef}>
      <UnbookableBanner
        reason={unbookableReason}
        isActive={isActive}
        onActivate={() => form.setValue('active', true, { shouldDirty: true })}
        onOpenPayouts={onOpenPayouts}
      />
      <PhotoGrid {...photoGridProps} />
      <FormSection onLayout={trackSection(...BASIC_FIELD_NAMES)}>
        <PackageBasicFields control={control} currencyCodes={currencyCodes} />
      </FormSection>
      <FormSection onLayout={trackSection('schedule')}>
        <FormField
          control={control}
          name="schedule"
          rules={{ validate: validateSchedule }}
          component={ScheduleField}
          timeZone={profile.time_zone}
        />
      </FormSection>
      <FormSection title={t('editor.aboutSection')} onLayout={trackSection('keywords')}>
        <PackageTextFields control={control} />
      </FormSection>
      <FormSection title={t('editor.extrasSection')} detail={t('profileForm.optional')}>
        <PackageExtras control={control} profile={profile} />
        <Card variant="list">
          <FormField
            control={control}
            name="active"
            component={SwitchRow}
            label={t('editor.active')}
            hint={t(isActive ? 'editor.activeHint' : 'editor.inactiveHint')}
          />
        </Card>
      </FormSection>
      {children}
    </FormScrollView>
  );
}
