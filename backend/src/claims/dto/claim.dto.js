import {
  appealChecks,
  CLAIM_STATUSES,
  choiceCheck,
  claimChecks,
  claimPaymentChecks,
  decisionChecks,
  evidenceChecks,
  idCheck,
  listCheck,
  MAX_PAGE_SIZE,
  optional,
  questionChecks,
  textCheck,
} from '@storage/rules';
import { roleFilterCheck } from '../../bookings/dto/booking.dto';
import { defineDto } from '../../http/input';
import { pageChecks } from '../../http/paging';
import { agentCheck } from '../../support/support-log';

const listChecks = { ...pageChecks, bookingId: optional(idCheck('Booking')) };

export const ClaimDto = defineDto('Claim', claimChecks, { checkedByService: true });
export const EvidenceDto = defineDto('Evidence', evidenceChecks, { checkedByService: true });
export const AppealDto = defineDto('Appeal', appealChecks, { checkedByService: true });
export const ClaimListDto = defineDto('ClaimList', { ...listChecks, role: roleFilterCheck });
export const DecisionDto = defineDto('Decision', { agent: agentCheck, ...decisionChecks });
export const QuestionDto = defineDto('Question', { agent: agentCheck, ...questionChecks });
export const ClaimPaymentDto = defineDto('ClaimPayment', {
  agent: agentCheck,
  ...claimPaymentChecks,
});

export const SupportClaimListDto = defineDto('SupportClaimList', {
  ...listChecks,
  status: optional(choiceCheck('Status', CLAIM_STATUSES)),
  ids: optional(listCheck('Ids', idCheck('An id'), { max: MAX_PAGE_SIZE })),
  reference: optional(textCheck('Reference', { max: 40 })),
});
