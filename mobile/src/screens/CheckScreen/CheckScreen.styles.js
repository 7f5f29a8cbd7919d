import { StyleSheet } from 'react-native';
import { GUTTER } from '../../theme';

export const PHOTO_SIZE = 100;

export const styles = StyleSheet.create({
  list: { gap: 12, paddingHorizontal: GUTTER, paddingTop: 8, paddingBottom: GUTTER },
  earlier: { width: PHOTO_SIZE },
  inHeading: { margin: -10, marginLeft: 0 },
  lastLink: { marginTop: -4, marginBottom: -8 },
  shortNote: { minHeight: 84 },
  wide: { flexGrow: 2 },
  narrow: { flexGrow: 1 },
});
