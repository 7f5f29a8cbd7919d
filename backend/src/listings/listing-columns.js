import tzLookup from '@photostructure/tz-lookup';
import { snapPoint } from '@storage/rules';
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

/** The columns to write for checked `changes`, with those that follow from them. */
export function columnsFor(changes, listing, gazetteer) {
  const columns = { ...changes };
  for (const field of ['title', 'description', 'address']) {
    if (field in changes) columns[field] = (changes[field] ?? '').trim();
  }
  for (const field of ['facilities', 'mediaUrls']) {
    if (field in changes) columns[field] = [...new Set(changes[field])];
  }
  return {
    ...columns,
    ...('lat' in changes && placeColumns(changes, gazetteer)),
    traits: traitsOf({ ...listing, ...columns }),
  };
}
