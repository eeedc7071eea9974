import { View } from 'react-native';

import Button from '../ui/Button';
import Text from '../ui/Text';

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
