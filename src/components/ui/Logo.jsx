import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { styles } from '../../styles/components/ui/Logo.styles';
import { colors } from '../../styles/theme';
import Text from './Text';

/** The mark and the wordmark, for dark backgrounds. Props: `size` of the mark. */
export default function Logo({ size = 32 }) {
  const { t } = useTranslation();

  return (
    <View accessible role="img" aria-label={t('appName')} style={styles.logo}>
      <Svg
        width={size}
        height={size}
        viewBox="0 0 32 32"
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <Rect
          x={1}
          y={1}
          width={30}
          height={30}
          rx={9}
          fill={colors.primary}
          stroke={colors.accent}
          strokeWidth={1.6}
        />
        <Path
          d="M8 24.5h11.5a3.25 3.25 0 0 0 0-6.5h-7a3.25 3.25 0 0 1 0-6.5H16"
          fill="none"
          stroke={colors.white}
          strokeWidth={2.6}
        />
        <Path
          d="M20.5 13V5.8l6 2.5-6 2.5"
          fill={colors.accent}
          stroke={colors.accent}
          strokeWidth={1.5}
        />
      </Svg>
      <Text
        allowFontScaling={false}
        style={[styles.wordmark, { fontSize: size * 0.625, lineHeight: size }]}
      >
        <Text
          allowFontScaling={false}
          style={[styles.wordmark, styles.accent, { fontSize: size * 0.625, lineHeight: size }]}
        >
          {t('wordmark.start')}
        </Text>
        {t('wordmark.end')}
      </Text>
    </View>
  );
}
