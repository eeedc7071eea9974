import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_HEIGHT = 700;

export function useIsShortScreen() {
  return useWindowDimensions().height < MIN_REGULAR_HEIGHT;
}
