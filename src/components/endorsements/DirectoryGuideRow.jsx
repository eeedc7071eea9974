import { memo } from 'react';
import { View } from 'react-native';

import { useIsNarrowScreen } from '../../hooks/ui/useIsNarrowScreen';
import { styles } from '../../styles/components/endorsements/DirectoryGuideRow.styles';
import Avatar from '../ui/Avatar';
import Card from '../ui/Card';
import Rating from '../ui/Rating';
import Text from '../ui/Text';
import Touchable from '../ui/controls/Touchable';
import EndorseButton from './EndorseButton';

/** A guide with the Endorse toggle. Props: `guide`, `isSaving`, `onOpen(guide)`, `onEndorsementChange`. */
function DirectoryGuideRow({ guide, isSaving, onOpen, onEndorsementChange }) {
  const isNarrowScreen = useIsNarrowScreen();

  return (
    <Card style={styles.card}>
      <Touchable
        onPress={() => onOpen(guide)}
        style={[styles.guide, isNarrowScreen && styles.fullWidth]}
      >
        <Avatar name={guide.display_name} photoUrl={guide.photo_url} />
        <View style={styles.text}>
          <Text variant="subheading" numberOfLines={2}>
            {guide.display_name}
          </Text>
          {guide.area_name ? (
            <Text variant="secondary" numberOfLines={1}>
              {guide.area_name}
            </Text>
          ) : null}
          <Rating average={guide.rating_avg} count={guide.rating_count} />
        </View>
      </Touchable>
      <EndorseButton
        guide={guide}
        isLoading={isSaving}
        onChange={onEndorsementChange}
        style={styles.button}
      />
    </Card>
  );
}

export default memo(DirectoryGuideRow);
