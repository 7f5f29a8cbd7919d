import { fonts, radii, themedStyles } from '../../theme';

export const TILE_SIZE = 64;

export const useStyles = themedStyles(({ colors }) => ({
  // It takes the focus only so that reading and tabbing start from it.
  question: { outlineStyle: 'solid', outlineWidth: 0 },
  fields: { gap: 20 },
  amount: { fontFamily: fonts.semibold, fontSize: 22 },
  item: { padding: 12 },
  pickedItem: { borderColor: colors.accent, backgroundColor: colors.accentTint },
  reviewCard: { paddingTop: 4, gap: 8 },
  edgeButton: { marginRight: -12 },
  quantityField: { flexGrow: 1, flexBasis: 112 },
  amountField: { flexGrow: 4, flexBasis: 160 },
  photoName: { flexGrow: 1, flexBasis: 140 },
  cameraTile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.accent,
    backgroundColor: colors.accentTint,
  },
  listingPhoto: { width: 56, height: 56, borderRadius: radii.control },
  shortcut: { alignSelf: 'flex-start' },
  mainAction: { flex: 1 },
}));
