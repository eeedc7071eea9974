import { View } from 'react-native';

import { styles } from '../../../styles/components/ui/layout/Screen.styles';

/** The root of a screen. Its children are usually GradientHeader, the content and BottomBar. */
export default function Screen({ style, ...viewProps }) {
  return <View style={[styles.screen, style]} {...viewProps} />;
}
