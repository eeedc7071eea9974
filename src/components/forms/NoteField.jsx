import { MAX_NOTE_LENGTH } from '../../lib/limits';
import { styles } from '../../styles/components/forms/NoteField.styles';
import FormField from './FormField';

/** A short multiline FormField for the API's `Note`. */
export default function NoteField(fieldProps) {
  return (
    <FormField multiline maxLength={MAX_NOTE_LENGTH} inputStyle={styles.input} {...fieldProps} />
  );
}
