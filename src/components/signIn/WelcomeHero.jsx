import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import { View } from 'react-native';

import heroImage from '../../../assets/welcome-hero.webp';
import { styles } from '../../styles/components/signIn/WelcomeHero.styles';
import { gradients } from '../../styles/theme';

/** The artwork that takes Welcome's free height and fades into its background. */
export default function WelcomeHero() {
  return (
    <View aria-hidden style={styles.hero}>
      <Image
        source={heroImage}
        accessibilityLabel=""
        contentPosition={{ top: '70%', left: '50%' }}
        style={styles.image}
      />
      <LinearGradient colors={gradients.heroFade} style={styles.fade} />
    </View>
  );
}
