import { StyleSheet } from 'react-native';
import { GUTTER, radii } from '../../theme';

export const PHOTO_SIZE = 100;

export const styles = StyleSheet.create({
  list: { gap: 12, paddingHorizontal: GUTTER, paddingTop: 8, paddingBottom: GUTTER },
  gridRow: { marginHorizontal: -6 },
  tile: { paddingHorizontal: 6 },
  square: { width: '100%', aspectRatio: 1, borderRadius: radii.control },
  newPhoto: { width: 72, height: 72, borderRadius: radii.control },
  earlier: { width: PHOTO_SIZE },
  inHeading: { margin: -10, marginLeft: 0 },
  lastLink: { marginTop: -4, marginBottom: -8 },
  shortNote: { minHeight: 84 },
  wide: { flexGrow: 2 },
  narrow: { flexGrow: 1 },
});
