import { StyleSheet } from 'react-native';

import { layout } from '../../../theme';

export const styles = StyleSheet.create({
  list: { paddingBottom: layout.floatingButtonClearance },
});
