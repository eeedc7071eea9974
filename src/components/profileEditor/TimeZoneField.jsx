import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { filterTimeZones, formatTimeZone } from '../../lib/catalog/timeZones';
import { styles } from '../../styles/components/profileEditor/TimeZoneField.styles';
import { colors } from '../../styles/theme';
import ListRow from '../ui/lists/ListRow';
import PickerField from '../forms/PickerField';
import QueryState from '../ui/states/QueryState';
import SearchField from '../forms/SearchField';
import Sheet from '../sheets/Sheet';
import Skeleton from '../ui/states/Skeleton';
import Text from '../ui/Text';

const MAX_VISIBLE_ZONE_COUNT = 4;

function TimeZoneSearch({ timeZoneList, selectedTimeZone, onSelect }) {
  const { t } = useTranslation('catalog');
  const [searchText, setSearchText] = useState('');
  const matches = filterTimeZones(timeZoneList, searchText, selectedTimeZone);
  const isComplete = searchText !== '' && matches.length <= MAX_VISIBLE_ZONE_COUNT;

  return (
    <>
      <SearchField
        label={t('timeZone.search')}
        placeholder={t('timeZone.search')}
        onSearch={setSearchText}
      />
      <View style={styles.results}>
        {matches.slice(0, MAX_VISIBLE_ZONE_COUNT).map((timeZone) => (
          <ListRow
            key={timeZone}
            role="radio"
            aria-checked={timeZone === selectedTimeZone}
            title={formatTimeZone(timeZone)}
            subtitle={timeZoneList.descriptions[timeZone]?.label}
            hasChevron={false}
            trailing={
              timeZone === selectedTimeZone ? <Check size={20} color={colors.success} /> : null
            }
            onPress={() => onSelect(timeZone)}
          />
        ))}
        {isComplete && matches.length > 0 ? null : (
          <Text variant="secondary" style={styles.prompt}>
            {t(isComplete ? 'timeZone.noMatch' : 'timeZone.moreMatches')}
          </Text>
        )}
      </View>
    </>
  );
}

/**
 * Shows the zone that the guide picked (`value`), and otherwise `pinTimeZone`. `query` lists the
 * zones while the sheet is open.
 */
export default function TimeZoneField({
  value,
  onChange,
  error,
  pinTimeZone,
  storedTimeZone,
  query,
  isOpen,
  onOpenChange,
}) {
  const { t } = useTranslation('catalog');
  const timeZone = value ?? pinTimeZone ?? storedTimeZone;
  const isChanged = storedTimeZone !== undefined && timeZone !== storedTimeZone;

  function selectTimeZone(nextTimeZone) {
    onOpenChange(false);
    onChange(nextTimeZone);
  }

  return (
    <>
      <PickerField
        label={t('timeZone.label')}
        valueText={timeZone && formatTimeZone(timeZone)}
        placeholder={t('timeZone.placeholder')}
        hint={t(isChanged ? 'timeZone.changeHint' : 'timeZone.hint')}
        error={error}
        onPress={() => onOpenChange(true)}
      />
      <Sheet isOpen={isOpen} onClose={() => onOpenChange(false)} title={t('timeZone.label')}>
        <QueryState query={query} isCompact skeleton={<Skeleton height={260} />}>
          {(timeZoneList) => (
            <TimeZoneSearch
              timeZoneList={timeZoneList}
              selectedTimeZone={timeZone}
              onSelect={selectTimeZone}
            />
          )}
        </QueryState>
      </Sheet>
    </>
  );
}
