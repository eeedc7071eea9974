import { View } from 'react-native';

import { renderScreen } from './renderScreen';

test('fails a screen that renders a string outside Text', async () => {
  const InvalidScreen = () => <View>{0}</View>;

  await expect(renderScreen(InvalidScreen)).rejects.toThrow('must be rendered within a <Text>');
});
