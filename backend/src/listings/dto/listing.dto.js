import { idCheck, listingChecks, optional, searchChecks, textCheck } from '@storage/rules';
import { defineDto } from '../../http/input';
import { pageChecks } from '../../http/paging';
import { agentCheck } from '../../support/support-log';

export const ListingChangesDto = defineDto('ListingChanges', listingChecks, {
  partial: true,
  checkedByService: true,
});

export const ListingSearchDto = defineDto('ListingSearch', {
  ...searchChecks,
  limit: pageChecks.limit,
  cursor: optional(textCheck('Cursor', { max: 300 })),
});

export const ListingFilterDto = defineDto('ListingFilter', {
  ...pageChecks,
  hostId: optional(idCheck('Host')),
  title: optional(listingChecks.title),
});

export const ListingSuspensionDto = defineDto('ListingSuspension', { agent: agentCheck });
