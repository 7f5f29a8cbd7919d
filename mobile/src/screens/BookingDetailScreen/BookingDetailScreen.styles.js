import { StyleSheet } from 'react-native';
import { radii } from '../../theme';

export const styles = StyleSheet.create({
  photo: { width: 72, height: 72, borderRadius: radii.control },
  itemPhotos: { maxWidth: 184 },
  tasks: { marginTop: 6 },
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 16,
    paddingVertical: 8,
  },
  foldBody: { paddingHorizontal: 16, paddingBottom: 16 },
});
