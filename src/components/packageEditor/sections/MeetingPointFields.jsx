import { useTranslation } from 'react-i18next';

import { MAX_MEETING_POINT_NAME_LENGTH } from '../../../lib/limits';
import FormField from '../../forms/FormField';
import NoteField from '../../forms/NoteField';
import PinField from '../../forms/PinField';

export default function MeetingPointFields({ form: { control } }) {
  const { t } = useTranslation('catalog');

  return (
    <>
      <FormField
        control={control}
        name="meeting_point_name"
        label={t('editor.meetingName')}
        placeholder={t('editor.meetingNamePlaceholder')}
        maxLength={MAX_MEETING_POINT_NAME_LENGTH}
      />
      <FormField
        control={control}
        name="pin"
        component={PinField}
        label={t('editor.meetingPin')}
        hint={t('editor.meetingPinHint')}
      />
      <NoteField
        control={control}
        name="meeting_point_directions"
        label={t('editor.directions')}
        placeholder={t('editor.directionsPlaceholder')}
      />
    </>
  );
}
