import { memo } from 'react';
import { View } from 'react-native';

import { styles } from '../../styles/components/reviews/DirectoryGuideRow.styles';
import Avatar from '../Avatar';
import Card from '../Card';
import Rating from '../Rating';
import Text from '../Text';
import Touchable from '../Touchable';
import EndorseButton from './EndorseButton';

/** A guide with the Endorse toggle. Props: `guide`, `isSaving`, `onOpen(guide)`, `onEndorsementChange`. */
function DirectoryGuideRow({ guide, isSaving, onOpen, onEndorsementChange }) {
  return (
    <Card style={styles.card}>
      <Touchable onPress={() => onOpen(guide)} style={styles.guide}>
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
