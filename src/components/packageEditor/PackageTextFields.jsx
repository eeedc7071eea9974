import { useTranslation } from 'react-i18next';

import { parseKeywords } from '../../lib/catalog/packageForm';
import FormField from '../forms/FormField';

const KEYWORD_LIMITS = { maxCount: 20, maxLength: 50 };

/** The package form's description and keywords. Props: `control`. */
export default function PackageTextFields({ control }) {
  const { t } = useTranslation('catalog');

  function validateKeywords(text) {
    const keywords = parseKeywords(text);
    const isValid =
      keywords.length <= KEYWORD_LIMITS.maxCount &&
      keywords.every((keyword) => keyword.length <= KEYWORD_LIMITS.maxLength);
    return isValid || t('editor.keywordsInvalid', KEYWORD_LIMITS);
  }

  return (
    <>
      <FormField
        control={control}
        name="description"
        label={t('editor.description')}
        placeholder={t('editor.descriptionPlaceholder')}
        multiline
        maxLength={5000}
      />
      <FormField
        control={control}
        name="keywords"
        rules={{ validate: validateKeywords }}
        label={t('editor.keywords')}
        placeholder={t('editor.keywordsPlaceholder')}
        hint={t('editor.keywordsHint')}
        autoCapitalize="none"
        returnKeyType="done"
      />
    </>
  );
}
