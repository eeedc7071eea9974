import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_CAPACITY } from '../../lib/limits';
import Stepper from '../forms/Stepper';
import Sheet from '../sheets/Sheet';
import Button from '../ui/controls/Button';

const DEFAULT_PARTY_SIZE = 2;

function PartySizeForm({ value, onSubmit }) {
  const { t } = useTranslation('search');
  const [partySize, setPartySize] = useState(value ?? DEFAULT_PARTY_SIZE);

  return (
    <>
      <Stepper
        label={t('filters.partySizeLabel')}
        hint={t('filters.partySizeHint')}
        value={partySize}
        onChange={setPartySize}
        max={MAX_CAPACITY}
      />
      <Button label={t('filters.showTrips')} onPress={() => onSubmit(partySize)} />
      {value ? (
        <Button variant="outline" label={t('actions.clear')} onPress={() => onSubmit(undefined)} />
      ) : null}
    </>
  );
}

/** `onSelect` receives undefined when the filter is cleared. */
export default function PartySizeSheet({ isOpen, onClose, value, onSelect }) {
  const { t } = useTranslation('search');

  function selectPartySize(partySize) {
    onClose();
    onSelect(partySize);
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('filters.partySizeTitle')}
      subtitle={t('filters.partySizeSubtitle')}
    >
      <PartySizeForm value={value} onSubmit={selectPartySize} />
    </Sheet>
  );
}
