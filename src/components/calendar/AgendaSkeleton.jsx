import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  styles as rowStyles,
  TIME_COLUMN_WIDTH,
} from '../../styles/components/calendar/AgendaRow.styles';
import { layout } from '../../styles/theme';
import Card from '../ui/Card';
import Skeleton from '../ui/states/Skeleton';

const ROW_COUNT = 3;

export default function AgendaSkeleton() {
  const { t } = useTranslation();

  return (
    <View accessible role="progressbar" aria-label={t('states.loading')} style={layout.content}>
      <Skeleton width="40%" height={20} />
      {Array.from({ length: ROW_COUNT }, (_, index) => (
        <View key={index} style={rowStyles.row}>
          <View style={rowStyles.times}>
            <Skeleton width={TIME_COLUMN_WIDTH} />
          </View>
          <Card style={rowStyles.content}>
            <Skeleton width="70%" height={16} />
            <Skeleton height={6} />
            <Skeleton width="50%" />
            <Skeleton width="40%" />
          </Card>
        </View>
      ))}
    </View>
  );
}
