import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatForeignTimeZone } from '../../../lib/format/dates';
import { createScheduleGroup } from '../../../lib/schedule/scheduleGroups';
import { styles } from '../../../styles/components/packageEditor/fields/ScheduleField.styles';
import FieldFrame from '../../forms/FieldFrame';
import Button from '../../ui/controls/Button';
import ScheduleGroupCard from './ScheduleGroupCard';

/** Edits a list of ScheduleGroups. Props: `value`, `onChange`, `error`, `timeZone`, `isNew`. */
export default function ScheduleField({ value: groups, onChange, error, timeZone, isNew }) {
  const { t } = useTranslation('catalog');
  const zone = formatForeignTimeZone(timeZone);
  const hint = [zone && t('schedule.zoneHint', { zone }), !isNew && t('schedule.hint')].filter(
    Boolean,
  );

  function replaceGroup(index, nextGroup) {
    onChange(groups.map((group, groupIndex) => (groupIndex === index ? nextGroup : group)));
  }

  function removeGroup(index) {
    onChange(groups.filter((group, groupIndex) => groupIndex !== index));
  }

  function addGroup() {
    const { validFrom, validTo, repeatsYearly } = groups.at(-1);
    onChange([...groups, createScheduleGroup({ validFrom, validTo, repeatsYearly })]);
  }

  return (
    <View style={styles.groups}>
      <FieldFrame hint={hint.join(' ')} error={error}>
        <View style={styles.groups}>
          {groups.map((group, index) => (
            <ScheduleGroupCard
              key={index}
              title={t(index === 0 ? 'schedule.title' : 'schedule.extraTitle')}
              group={group}
              onChange={(nextGroup) => replaceGroup(index, nextGroup)}
              onRemove={groups.length > 1 ? () => removeGroup(index) : undefined}
            />
          ))}
        </View>
      </FieldFrame>
      <Button
        variant="outline"
        isSmall
        icon={Plus}
        label={t('schedule.addGroup')}
        onPress={addGroup}
      />
    </View>
  );
}
