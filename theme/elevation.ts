import { StyleSheet } from 'react-native';

export const ELEVATION = StyleSheet.create({
  low: { boxShadow: '0 2px 8px rgba(28, 21, 18, 0.06)' },
  high: { boxShadow: '0 4px 20px rgba(28, 21, 18, 0.16)' },
});
