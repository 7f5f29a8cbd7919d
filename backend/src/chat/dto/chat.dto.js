import { idCheck, messageChecks, optional } from '@storage/rules';
import { defineDto } from '../../http/input';

export const NewThreadDto = defineDto('NewThread', {
  listingId: idCheck('Listing'),
  tenantId: optional(idCheck('Tenant')),
});

export const NewMessageDto = defineDto('NewMessage', messageChecks, { checkedByService: true });
