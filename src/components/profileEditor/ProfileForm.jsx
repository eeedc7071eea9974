import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useScrollToError } from '../../hooks/forms/useScrollToError';
import { LINK_FIELDS } from '../../lib/catalog/profileForm';
import { MAX_BIO_LENGTH, MAX_LINK_LENGTH } from '../../lib/limits';
import NameField from '../account/NameField';
import FormField from '../forms/FormField';
import FormScrollView from '../forms/FormScrollView';
import FormSection from '../forms/FormSection';
import PhoneField from '../forms/PhoneField';
import SubmitBar from '../forms/SubmitBar';
import ConfirmSheet from '../sheets/ConfirmSheet';
import DiscardSheet from '../sheets/DiscardSheet';
import EditConflictSheet from '../sheets/EditConflictSheet';
import Text from '../ui/Text';
import ProfileAreaFields from './ProfileAreaFields';
import ProfilePhotoField from './ProfilePhotoField';
import SlugField from './SlugField';

function IdentityFields({ control }) {
  const { t } = useTranslation('catalog');
  const displayName = useWatch({ control, name: 'display_name' });

  return (
    <>
      <FormField
        control={control}
        name="photo"
        component={ProfilePhotoField}
        displayName={displayName}
      />
      <NameField control={control} />
      <FormField
        control={control}
        name="bio"
        label={t('profileForm.bio')}
        placeholder={t('profileForm.bioPlaceholder')}
        multiline
        maxLength={MAX_BIO_LENGTH}
      />
      <FormField
        control={control}
        name="phone"
        component={PhoneField}
        label={t('profileForm.phone')}
        hint={t('profileForm.phoneHint')}
      />
    </>
  );
}

function AreaMoveSheet({ isOpen, onClose, onAnswer, effects = [] }) {
  const { t } = useTranslation('catalog');

  return (
    <ConfirmSheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('areaMove.title')}
      confirmLabel={t('areaMove.confirm')}
      cancelLabel={t('discard.cancel')}
      onConfirm={() => onAnswer(true)}
    >
      {effects.map((effect) => (
        <Text key={effect}>{effect}</Text>
      ))}
    </ConfirmSheet>
  );
}

/**
 * The form of Guide Setup and Edit Profile, with its bottom bar.
 * Props: `editor` (the result of `useProfileEditor`), `submitLabel`, and `children` for its end.
 */
export default function ProfileForm({ editor, submitLabel, children }) {
  const { t } = useTranslation('catalog');
  const { form, slugProps, timeZoneProps } = editor;
  const { control } = form;
  const { scrollRef, trackSection } = useScrollToError(form);

  return (
    <>
      <FormScrollView ref={scrollRef}>
        <FormSection onLayout={trackSection('photo', 'display_name')}>
          <IdentityFields control={control} />
        </FormSection>
        <FormSection
          title={t('profileForm.areaSection')}
          onLayout={trackSection('pin', 'time_zone')}
        >
          <ProfileAreaFields control={control} timeZoneProps={timeZoneProps} />
        </FormSection>
        <FormSection title={t('profileForm.slugSection')} onLayout={trackSection('slug')}>
          <FormField
            control={control}
            name="slug"
            rules={{ validate: (slug) => slug.trim() !== '' || t('profileForm.slugRequired') }}
            component={SlugField}
            {...slugProps}
          />
        </FormSection>
        <FormSection title={t('profileForm.linksSection')} detail={t('profileForm.optional')}>
          {LINK_FIELDS.map((name) => (
            <FormField
              key={name}
              control={control}
              name={name}
              label={t(`profileForm.${name}.label`)}
              placeholder={t(`profileForm.${name}.placeholder`)}
              maxLength={MAX_LINK_LENGTH}
              inputMode="url"
              autoCapitalize="none"
              autoCorrect={false}
            />
          ))}
        </FormSection>
        {children}
      </FormScrollView>
      <SubmitBar control={control} label={submitLabel} onPress={editor.submit} />
      <EditConflictSheet
        {...editor.conflictSheetProps}
        getFieldLabel={(name) => t(`conflict.profileFields.${name}`)}
      />
      <AreaMoveSheet {...editor.areaMoveSheetProps} />
      <DiscardSheet {...editor.discardSheetProps} />
    </>
  );
}
