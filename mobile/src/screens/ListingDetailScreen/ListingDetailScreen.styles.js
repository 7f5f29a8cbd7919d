import { GUTTER, radii, themedStyles } from '../../theme';

export const useStyles = themedStyles(({ colors }) => ({
  fill: { flex: 1 },
  back: { position: 'absolute', left: 12 },
  hero: { aspectRatio: 4 / 3, backgroundColor: colors.neutralTint },
  heroBar: {
    position: 'absolute',
    right: GUTTER,
    bottom: 12,
    left: GUTTER,
    pointerEvents: 'box-none',
  },
  counter: {
    marginLeft: 'auto',
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderRadius: radii.round,
    backgroundColor: colors.scrim,
  },
  body: { paddingHorizontal: GUTTER },
  facility: { minWidth: '45%', flexGrow: 1, flexBasis: 0 },
  hostLink: { flexDirection: 'row', alignItems: 'center', gap: 12 },
}));
