import { View } from 'react-native';
import { Icon } from '../../../components/ui';
import { themedStyles } from '../../../theme';

const WINDOW = 26;
const GAP = 6;
const PADDING = 8;
const ROOF = 22;

// Floors from the top. A 1 is a room that holds someone's box.
const HOUSES = [
  [[0, 1]],
  [
    [0, 0],
    [1, 0],
  ],
  [
    [0, 1, 0],
    [1, 0, 1],
  ],
  [[1], [0]],
];

function House({ floors }) {
  const styles = useStyles();
  const halfWidth = (floors[0].length * (WINDOW + GAP) - GAP) / 2 + PADDING;
  return (
    <View>
      <View style={[styles.roof, { borderLeftWidth: halfWidth, borderRightWidth: halfWidth }]} />
      <View style={styles.walls}>
        {floors.map((rooms, floor) => (
          <View key={floor} style={styles.floor}>
            {rooms.map((isLet, room) => (
              <View key={room} style={[styles.window, isLet === 1 && styles.letRoom]}>
                {isLet === 1 && <Icon name="cube" size={15} tone="onFill" />}
              </View>
            ))}
          </View>
        ))}
      </View>
    </View>
  );
}

export function Street() {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.street}>
      {HOUSES.map((floors, index) => (
        <House key={index} floors={floors} />
      ))}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  street: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'center',
    gap: 10,
    overflow: 'hidden',
    borderBottomWidth: 2,
    borderBottomColor: colors.outline,
  },
  roof: { borderBottomWidth: ROOF, borderColor: 'transparent', borderBottomColor: colors.accent },
  walls: { gap: GAP, padding: PADDING, backgroundColor: colors.accentTint },
  floor: { flexDirection: 'row', gap: GAP },
  window: {
    width: WINDOW,
    height: WINDOW,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 6,
    backgroundColor: colors.page,
  },
  letRoom: { backgroundColor: colors.accentFill },
}));
