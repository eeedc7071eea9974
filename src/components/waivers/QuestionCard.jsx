import Trash from 'lucide-react-native/icons/trash';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MAX_QUESTION_LENGTH } from '../../lib/limits';
import { styles } from '../../styles/components/waivers/QuestionCard.styles';
import { colors } from '../../styles/theme';
import FormField from '../forms/FormField';
import SwitchRow from '../forms/SwitchRow';
import Card from '../ui/Card';
import Text from '../ui/Text';
import IconButton from '../ui/controls/IconButton';
import SegmentedControl from '../ui/controls/SegmentedControl';

const KINDS = ['text', 'choice'];
const SCOPES = ['booking', 'guest'];

/** Edits the row at `index` of the package form's `questions`. */
export default function QuestionCard({ control, index, onRemove }) {
  const { t } = useTranslation('waivers');
  const path = `questions.${index}`;
  const [kind, scope] = useWatch({ control, name: [`${path}.kind`, `${path}.scope`] });
  const title = t('editor.question', { number: index + 1 });

  return (
    <Card>
      <View style={styles.header}>
        <Text variant="subheading">{title}</Text>
        <IconButton
          variant="plain"
          icon={Trash}
          color={colors.placeholder}
          label={t('editor.remove', { number: index + 1 })}
          onPress={onRemove}
        />
      </View>
      <FormField
        control={control}
        name={`${path}.label`}
        isLabelHidden
        label={title}
        placeholder={t('editor.questionPlaceholder')}
        maxLength={MAX_QUESTION_LENGTH}
      />
      <FormField
        control={control}
        name={`${path}.kind`}
        component={SegmentedControl}
        options={KINDS.map((value) => ({ value, label: t(`editor.kinds.${value}`) }))}
        label={t('editor.kind')}
      />
      {kind === 'choice' ? (
        <FormField
          control={control}
          name={`${path}.choices`}
          label={t('editor.choices')}
          placeholder={t('editor.choicesPlaceholder')}
          multiline
          inputStyle={styles.choices}
        />
      ) : null}
      <FormField
        control={control}
        name={`${path}.scope`}
        component={SegmentedControl}
        options={SCOPES.map((value) => ({ value, label: t(`editor.scopes.${value}`) }))}
        label={t('editor.scope')}
        hint={t(`editor.scopeHints.${scope}`)}
      />
      <FormField
        control={control}
        name={`${path}.is_required`}
        component={SwitchRow}
        label={t('editor.required')}
        style={styles.switchRow}
      />
    </Card>
  );
}
