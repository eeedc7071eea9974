import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { styles } from '../../styles/components/forms/FormSkeleton.styles';
import { layout, radius, sizes } from '../../styles/theme';
import Skeleton from '../ui/states/Skeleton';

const FIELD_LABEL_WIDTHS = ['20%', '35%', '28%', '40%'];

/** The loading state of a form. With `hasPicture`, a picture precedes its fields. */
export default function FormSkeleton({ hasPicture = false }) {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('states.loading')} style={layout.content}>
      {hasPicture ? <Skeleton width={84} height={84} borderRadius={radius.input} /> : null}
      {FIELD_LABEL_WIDTHS.map((width) => (
        <View key={width} style={styles.field}>
          <Skeleton width={width} />
          <Skeleton height={sizes.input} borderRadius={radius.input} />
        </View>
      ))}
    </View>
  );
}
