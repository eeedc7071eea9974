import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { formatPin, parsePin } from '../../lib/catalog/pins';
import Sheet from '../sheets/Sheet';
import Button from '../ui/controls/Button';
import FormField from './FormField';

function CoordinatesForm({ pin, onSelect }) {
  const { t } = useTranslation('catalog');
  const form = useForm({ defaultValues: { coordinates: pin ? formatPin(pin) : '' } });
  const submit = form.handleSubmit(({ coordinates }) => onSelect(parsePin(coordinates)));

  return (
    <>
      <FormField
        control={form.control}
        name="coordinates"
        rules={{ validate: (text) => parsePin(text) !== null || t('pin.coordinatesInvalid') }}
        label={t('pin.coordinates')}
        placeholder={t('pin.coordinatesPlaceholder')}
        hint={t('pin.coordinatesHint')}
        keyboardType="numbers-and-punctuation"
        autoCorrect={false}
        returnKeyType="done"
        onSubmitEditing={() => submit()}
      />
      <Button label={t('pin.setPin')} onPress={() => submit()} />
    </>
  );
}

/** Sets a pin without the map. Props: `isOpen`, `onClose`, `pin`, `onSelect`. */
export default function CoordinatesSheet({ isOpen, onClose, pin, onSelect }) {
  const { t } = useTranslation('catalog');

  function selectPin(nextPin) {
    onClose();
    onSelect(nextPin);
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('pin.enterCoordinates')}>
      <CoordinatesForm pin={pin} onSelect={selectPin} />
    </Sheet>
  );
}
