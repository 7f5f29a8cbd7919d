import tzLookup from '@photostructure/tz-lookup';
import { isAbsent, snapPoint } from '@storage/rules';
import { cellOf, stripOf } from './search/grid';
import { traitsOf } from './search/traits';

function placeColumns(point, gazetteer) {
  const snapped = snapPoint(point);
  return {
    publicLat: snapped.lat,
    publicLon: snapped.lon,
    cell: cellOf(snapped),
    strip: stripOf(snapped.lat),
    town: gazetteer.townAt(snapped).name,
    timeZone: tzLookup(point.lat, point.lon),
  };
}

/** A large town's centre never passes as exact, whatever the caller says. */
const isPinApproximate = (changes, point, gazetteer) =>
  Boolean(changes.isPinApproximate) ||
  (!isAbsent(point.lat) && gazetteer.isCentreOfLargeTown(point));

/** The columns to write for checked `changes`, with those that follow from them. */
export function columnsFor(changes, listing, gazetteer) {
  const columns = { ...changes };
  for (const field of ['title', 'description', 'address']) {
    if (field in changes) columns[field] = (changes[field] ?? '').trim();
  }
  for (const field of ['facilities', 'mediaUrls']) {
    if (field in changes) columns[field] = [...new Set(changes[field])];
  }
  if ('lat' in changes || 'isPinApproximate' in changes) {
    columns.isPinApproximate = isPinApproximate(changes, { ...listing, ...changes }, gazetteer);
  }
  return {
    ...columns,
    ...('lat' in changes && placeColumns(changes, gazetteer)),
    traits: traitsOf({ ...listing, ...columns }),
  };
}
