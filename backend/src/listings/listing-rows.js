import { notFound } from '../http/refusals';
import { presentOwnListing } from './listing.presenter';

/** Holds the row until the transaction ends, so that no booking or edit slips past a check. */
export async function lockListing(tx, id) {
  await tx.$executeRaw`SELECT FROM "Listing" WHERE id = ${id}::uuid FOR NO KEY UPDATE`;
  const listing = await tx.listing.findUnique({ where: { id }, include: { host: true } });
  if (!listing || listing.state === 'deleted') throw notFound('Listing');
  return listing;
}

export async function saveListing(tx, { id, host }, data) {
  return presentOwnListing({ ...(await tx.listing.update({ where: { id }, data })), host });
}
