import { StyleSheet } from 'react-native';

import { sizes, spacing } from '../../theme';

export const styles = StyleSheet.create({
  input: { minHeight: sizes.input + spacing.lg },
});
