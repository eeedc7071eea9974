import { useTranslation } from 'react-i18next';

import { PACKAGE_FIELD_NAMES } from '../../lib/catalog/packageForm';
import ConfirmSheet from '../sheets/ConfirmSheet';
import EditConflictSheet from '../sheets/EditConflictSheet';
import { findFieldSection } from './sections';

/** The questions that saving a package can raise. `editor` is the result of `usePackageEditor`. */
export default function PackageSaveSheets({ editor }) {
  const { t } = useTranslation('catalog');
  const { isOpen, onClose, onAnswer, bookingCount = 0 } = editor.meetingPointSheetProps;

  function getSectionTitle(apiName) {
    const section = findFieldSection(PACKAGE_FIELD_NAMES[apiName] ?? apiName);
    return t(section ? `editor.sections.${section.name}` : 'editor.active');
  }

  return (
    <>
      <EditConflictSheet {...editor.conflictSheetProps} getFieldLabel={getSectionTitle} />
      <ConfirmSheet
        isOpen={isOpen}
        onClose={onClose}
        title={t('editor.meetingChangeTitle')}
        message={t('editor.meetingChangeMessage', { count: bookingCount })}
        confirmLabel={t('editor.meetingChangeConfirm')}
        cancelLabel={t('discard.cancel')}
        onConfirm={() => onAnswer(true)}
      />
    </>
  );
}
