import {
  CLAIM_STATUSES,
  choiceCheck,
  claimChecks,
  decisionChecks,
  evidenceChecks,
  idCheck,
  optional,
  textCheck,
} from '@storage/rules';
import { roleFilterCheck } from '../../bookings/dto/booking.dto';
import { defineDto } from '../../http/input';
import { pageChecks } from '../../http/paging';
import { agentCheck } from '../../support/support-log';

const listChecks = { ...pageChecks, bookingId: optional(idCheck('Booking')) };

export const ClaimDto = defineDto('Claim', claimChecks, { checkedByService: true });
export const EvidenceDto = defineDto('Evidence', evidenceChecks, { checkedByService: true });
export const ClaimListDto = defineDto('ClaimList', { ...listChecks, role: roleFilterCheck });
export const DecisionDto = defineDto('Decision', { agent: agentCheck, ...decisionChecks });

export const SupportClaimListDto = defineDto('SupportClaimList', {
  ...listChecks,
  status: optional(choiceCheck('Status', CLAIM_STATUSES)),
  reference: optional(textCheck('Reference', { max: 40 })),
});
