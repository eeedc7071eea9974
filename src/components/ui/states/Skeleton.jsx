import { LinearGradient } from 'expo-linear-gradient';
import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  cancelAnimation,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { styles } from '../../../styles/components/ui/states/Skeleton.styles';
import { gradients, radius } from '../../../styles/theme';

const SHIMMER_DURATION_MS = 1400;

/** A shimmering placeholder block. Props: `width`, `height`, `borderRadius`. */
export default function Skeleton({ width = '100%', height = 14, borderRadius = radius.sm, style }) {
  const offsetPercent = useSharedValue(-100);
  const shimmerStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: `${offsetPercent.value}%` }],
  }));

  useEffect(() => {
    offsetPercent.value = withRepeat(withTiming(100, { duration: SHIMMER_DURATION_MS }), -1);
    return () => cancelAnimation(offsetPercent);
  }, [offsetPercent]);

  return (
    <View aria-hidden style={[styles.block, { width, height, borderRadius }, style]}>
      <Animated.View style={[styles.shimmer, shimmerStyle]}>
        <LinearGradient
          colors={gradients.shimmer}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 0 }}
          style={styles.shimmer}
        />
      </Animated.View>
    </View>
  );
}
