import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { styles } from '../../styles/components/packageEditor/SectionList.styles';
import FormSection from '../forms/FormSection';
import Card from '../ui/Card';
import CoverImage from '../ui/CoverImage';
import ListCard from '../ui/lists/ListCard';
import ListRow from '../ui/lists/ListRow';
import { PACKAGE_SECTIONS } from './sections';

/**
 * The rows that open the editor's pages. A new package (`isNew`) shows its details in place, and
 * has no cover card.
 */
export default function SectionList({ control, isNew, profile, photos, onOpen }) {
  const { t } = useTranslation('catalog');
  const values = useWatch({ control });
  const { errors } = useFormState({ control });

  function createRow({ name, icon, fieldNames, summarize }) {
    const hasError = fieldNames.some((fieldName) => errors[fieldName]);
    return {
      icon,
      tone: hasError ? 'danger' : 'success',
      title: t(`editor.sections.${name}`),
      subtitle: hasError
        ? t('editor.sectionInvalid')
        : summarize(values, { profile, photoCount: photos.length }),
      onPress: () => onOpen(name),
    };
  }

  const listRows = (group) =>
    PACKAGE_SECTIONS.filter((section) => section.group === group).map(createRow);
  const moreProps = { title: t('editor.more'), detail: t('profileForm.optional') };

  if (isNew) {
    return (
      <FormSection {...moreProps}>
        <ListCard rows={[...listRows('main'), ...listRows('optional')]} />
      </FormSection>
    );
  }

  const [details] = listRows('cover');
  return (
    <>
      <Card variant="flush" onPress={details.onPress}>
        <CoverImage photoUrl={photos[0]?.uri} category={values.category} style={styles.cover} />
        <ListRow
          title={values.title.trim() || details.title}
          subtitle={details.subtitle}
          hasChevron
          style={styles.coverRow}
        />
      </Card>
      <ListCard rows={listRows('main')} />
      <FormSection {...moreProps}>
        <ListCard rows={listRows('optional')} />
      </FormSection>
    </>
  );
}
