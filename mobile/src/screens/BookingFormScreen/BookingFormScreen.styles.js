import { StyleSheet } from 'react-native';
import { FIELD_MIN_HEIGHT, fonts, radii } from '../../theme';

export const styles = StyleSheet.create({
  photo: { width: 64, height: 64, borderRadius: radii.control },
  step: { width: FIELD_MIN_HEIGHT, height: FIELD_MIN_HEIGHT, borderRadius: radii.control },
  area: { fontFamily: fonts.bold, fontSize: 22, textAlign: 'center' },
});
