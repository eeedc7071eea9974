import { useTranslation } from 'react-i18next';

import { MAX_ANSWER_LENGTH } from '../../lib/limits';
import FormField from '../forms/FormField';
import SelectField from '../forms/SelectField';

/** A field for each of `questions`, under the form's `answers.<id>`. */
export default function QuestionFields({ control, questions }) {
  const { t } = useTranslation('waivers');

  function getInputProps({ kind, choices, is_required: isRequired }) {
    if (kind !== 'choice') return { maxLength: MAX_ANSWER_LENGTH, returnKeyType: 'done' };
    const options = choices.map((choice) => ({ value: choice, label: choice }));
    const emptyOptions = isRequired ? [] : [{ value: '', label: t('checkout.noAnswer') }];
    return { component: SelectField, options: [...options, ...emptyOptions] };
  }

  return questions.map((question) => {
    const { id, label, is_required: isRequired } = question;
    const validate = (value = '') => !isRequired || value.trim() !== '' || t('checkout.required');
    return (
      <FormField
        key={id}
        control={control}
        name={`answers.${id}`}
        rules={{ validate }}
        label={isRequired ? label : t('checkout.optional', { label })}
        {...getInputProps(question)}
      />
    );
  });
}
