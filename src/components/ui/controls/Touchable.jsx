import { Pressable } from 'react-native';

import { feedback } from '../../../styles/theme';

/** A Pressable with the button role that dims while it is pressed. */
export default function Touchable({ style, ...pressableProps }) {
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [style, pressed && feedback.pressed]}
      {...pressableProps}
    />
  );
}
