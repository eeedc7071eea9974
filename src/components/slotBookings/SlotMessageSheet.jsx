import Send from 'lucide-react-native/icons/send';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useFormSubmit } from '../../hooks/forms/useFormSubmit';
import SubmitRow from '../forms/SubmitRow';
import NoteField from '../forms/NoteField';
import Sheet from '../sheets/Sheet';
import UnreachableClients from './UnreachableClients';

/**
 * Writes to everyone on a slot. An unsent message stays when the sheet is closed.
 * Props: `recipients`, `onSubmit(message)` (returns a promise), and Sheet's.
 */
export default function SlotMessageSheet({ recipients, onSubmit, ...sheetProps }) {
  const { t } = useTranslation('calendar');
  const form = useForm({ defaultValues: { message: '' } });
  const { reachable_count: reachableCount, unreachable } = recipients;

  const submit = useFormSubmit(form, async ({ message }) => {
    await onSubmit(message);
    form.resetField('message');
  });

  return (
    <Sheet
      title={t('message.title')}
      subtitle={t('message.subtitle', { count: reachableCount })}
      {...sheetProps}
    >
      {reachableCount > 0 ? (
        <>
          <NoteField
            control={form.control}
            name="message"
            rules={{ validate: (message) => message.trim() !== '' || t('message.required') }}
            label={t('message.label')}
            placeholder={t('message.placeholder')}
          />
          <SubmitRow
            control={form.control}
            icon={Send}
            label={t('message.submit')}
            onPress={submit}
          />
        </>
      ) : null}
      <UnreachableClients clients={unreachable} />
    </Sheet>
  );
}
