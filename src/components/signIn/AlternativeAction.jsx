import { View } from 'react-native';

import Text from '../ui/Text';
import Button from '../ui/controls/Button';

/** A `question` above the link that answers it, below a sign-in form. Other props go to Button. */
export default function AlternativeAction({ question, ...buttonProps }) {
  return (
    <View>
      <Text variant="secondary" align="center">
        {question}
      </Text>
      <Button variant="link" {...buttonProps} />
    </View>
  );
}
