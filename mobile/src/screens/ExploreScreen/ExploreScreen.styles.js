import { fonts, GUTTER, radii, themedStyles } from '../../theme';

/** The search pill and the chips, which float over this much of the map. */
export const CONTROLS_HEIGHT = 116;

export const useStyles = themedStyles(({ colors }) => ({
  controls: { zIndex: 1, gap: 8, paddingBottom: 12, pointerEvents: 'box-none' },
  search: { gap: 8, paddingHorizontal: GUTTER },
  pill: {
    minHeight: 52,
    paddingLeft: 16,
    paddingRight: 4,
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  pillFocused: { borderColor: colors.accent, boxShadow: `0 0 0 1px ${colors.accent}` },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 50,
    fontFamily: fonts.medium,
    fontSize: 16,
    color: colors.text,
    // The pill shows the focus instead.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  spinner: { width: 44 },
  chips: { gap: 8, paddingHorizontal: GUTTER },
  banner: { marginHorizontal: GUTTER },
  mapHint: {
    alignSelf: 'center',
    paddingHorizontal: 8,
    borderRadius: 8,
    backgroundColor: colors.page,
  },
  credit: { justifyContent: 'center', alignSelf: 'flex-start' },
  page: { flexGrow: 1, paddingHorizontal: GUTTER },
  cities: { alignItems: 'center', marginTop: 16 },
  centred: { justifyContent: 'center' },

  photo: { aspectRatio: 2 },
  cardBody: { padding: 16, paddingBottom: 12 },
  // A long price moves below the title instead of squeezing it.
  headline: { columnGap: 12 },
  title: { flexGrow: 1, flexShrink: 1, flexBasis: 140 },
  price: { alignItems: 'flex-end', marginLeft: 'auto' },
  amount: { fontFamily: fonts.bold, fontSize: 18 },
  host: { flexGrow: 1, flexShrink: 1, flexBasis: 170 },
  cardFooter: { paddingHorizontal: 16, paddingVertical: 10 },

  mapArea: { flex: 1 },
  map: { position: 'absolute', top: -CONTROLS_HEIGHT, right: 0, bottom: 0, left: 0 },
  overMap: {
    position: 'absolute',
    inset: 0,
    justifyContent: 'space-between',
    paddingHorizontal: GUTTER,
    pointerEvents: 'box-none',
  },
  passThrough: { pointerEvents: 'box-none' },
  more: { alignSelf: 'center' },
  previews: { flexGrow: 0, maxHeight: 250 },
  previewList: { gap: 8 },
  preview: { flexDirection: 'row', alignItems: 'center', padding: 12 },
  previewPhoto: { width: 84, height: 84, borderRadius: radii.control },
}));
