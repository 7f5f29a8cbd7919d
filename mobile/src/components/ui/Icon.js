import Ionicons from '@expo/vector-icons/Ionicons';
import { View } from 'react-native';
import { radii, useTheme } from '../../theme';

export function Icon({ name, size = 20, tone = 'text', style }) {
  const { colors } = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={colors[tone]} style={style} />;
}

export function IconTile({ icon, tone = 'accent', size = 44, round = false }) {
  const { colors } = useTheme();
  return (
    <View
      style={{
        width: size,
        height: size,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: round ? radii.round : radii.control,
        backgroundColor: colors[`${tone}Tint`],
      }}
    >
      <Icon name={icon} size={Math.round(size / 2)} tone={tone} />
    </View>
  );
}
