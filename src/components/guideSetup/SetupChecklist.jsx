import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { styles } from '../../styles/components/guideSetup/SetupChecklist.styles';
import { colors } from '../../styles/theme';
import Card from '../ui/Card';
import Button from '../ui/controls/Button';
import Divider from '../ui/Divider';
import ListRow from '../ui/lists/ListRow';
import SectionHeader from '../ui/layout/SectionHeader';
import Text from '../ui/Text';

function StepRow({ step, number, onOpen }) {
  const { t } = useTranslation('catalog');
  const title = t(`checklist.${step.name}.title`);

  if (step.isDone) {
    const marker = (
      <View
        accessible
        role="img"
        aria-label={t('checklist.done')}
        style={[styles.marker, styles.doneMarker]}
      >
        <Check size={16} strokeWidth={3} color={colors.white} />
      </View>
    );
    return <ListRow title={title} leading={marker} />;
  }
  return (
    <ListRow
      title={title}
      subtitle={t(`checklist.${step.name}.hint`)}
      leading={
        <View aria-hidden style={styles.marker}>
          <Text variant="captionStrong" allowFontScaling={false}>
            {number}
          </Text>
        </View>
      }
      disabled={step.isDisabled}
      requiresNetwork
      onPress={() => onOpen(step)}
    />
  );
}

/** A new guide's first steps. It takes the result of `useSetupChecklist`. */
export default function SetupChecklist({ isVisible, steps, onOpenStep, onImport }) {
  const { t } = useTranslation('catalog');
  if (!isVisible) return null;
  const doneCount = steps.filter((step) => step.isDone).length;

  return (
    <Card variant="list">
      <SectionHeader
        title={t('checklist.title')}
        detail={t('checklist.progress', { doneCount, stepCount: steps.length })}
        style={styles.header}
      />
      <View style={styles.progress}>
        {steps.map((step, index) => (
          <View key={step.name} style={[styles.segment, index < doneCount && styles.doneSegment]} />
        ))}
      </View>
      {steps.map((step, index) => (
        <View key={step.name}>
          {index > 0 ? <Divider /> : null}
          <StepRow step={step} number={index + 1} onOpen={onOpenStep} />
        </View>
      ))}
      {onImport ? (
        <Button
          variant="link"
          isSmall
          requiresNetwork
          color={colors.textSecondary}
          label={t('clients:checklist.import')}
          onPress={onImport}
        />
      ) : null}
    </Card>
  );
}
