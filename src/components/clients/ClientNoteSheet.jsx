import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useFormSubmit } from '../../hooks/forms/useFormSubmit';
import { MAX_CLIENT_NOTE_LENGTH } from '../../lib/limits';
import NoteField from '../forms/NoteField';
import SubmitRow from '../forms/SubmitRow';
import Sheet from '../sheets/Sheet';

/** Props: `note`, `onSubmit({ note })`, and Sheet's. Unsaved text is kept for the next opening. */
export default function ClientNoteSheet({ note, onSubmit, ...sheetProps }) {
  const { t } = useTranslation('clients');
  const form = useForm({ values: { note } });
  const submit = useFormSubmit(form, onSubmit);

  return (
    <Sheet title={t('client.note')} subtitle={t('client.noteHint')} {...sheetProps}>
      <NoteField
        control={form.control}
        name="note"
        label={t('client.note')}
        isLabelHidden
        maxLength={MAX_CLIENT_NOTE_LENGTH}
      />
      <SubmitRow control={form.control} label={t('actions.save')} onPress={submit} />
    </Sheet>
  );
}
