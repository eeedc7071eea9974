import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import FormScrollView from '../forms/FormScrollView';
import Button from '../ui/controls/Button';
import BottomBar from '../ui/layout/BottomBar';
import GradientHeader from '../ui/layout/GradientHeader';
import Screen from '../ui/layout/Screen';

/** The page of one PackageSection. Its edits stay in the form until the overview saves them. */
export default function SectionPage({ section, onClose, ...fieldsProps }) {
  const { t } = useTranslation('catalog');

  async function closeIfValid() {
    Keyboard.dismiss();
    if (await fieldsProps.form.trigger(section.fieldNames, { shouldFocus: true })) onClose();
  }

  return (
    <Screen>
      <GradientHeader title={t(`editor.sections.${section.name}`)} onBack={onClose} />
      <FormScrollView>
        <section.Fields {...fieldsProps} />
      </FormScrollView>
      <BottomBar>
        <Button label={t('editor.done')} onPress={closeIfValid} />
      </BottomBar>
    </Screen>
  );
}
