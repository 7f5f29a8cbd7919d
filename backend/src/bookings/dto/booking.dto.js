import {
  amountCheck,
  BOOKING_STATES,
  bookingReferenceCheck,
  bookingRequestChecks,
  choiceCheck,
  confirmationChecks,
  currencyCheck,
  declaredValueCheck,
  listCheck,
  noticeChecks,
  optional,
  proposalChecks,
  ratingChecks,
  ROLES,
  sendBackChecks,
  submissionChecks,
  textCheck,
} from '@storage/rules';
import { defineDto } from '../../http/input';
import { pageChecks } from '../../http/paging';
import { agentCheck } from '../../support/support-log';

export const roleFilterCheck = optional(choiceCheck('Role', ROLES));

/** What the tenant was shown. If the listing now says otherwise, no booking is made. */
export const expectedPriceChecks = {
  expectedMonthlyPrice: optional(amountCheck('Expected price', { max: Number.MAX_SAFE_INTEGER })),
  expectedCurrency: optional(currencyCheck),
};

export const BookingRequestDto = defineDto(
  'BookingRequest',
  { ...bookingRequestChecks, ...expectedPriceChecks },
  { checkedByService: true },
);

export const BookingListDto = defineDto('BookingList', {
  ...pageChecks,
  role: roleFilterCheck,
  state: optional(
    listCheck('States', choiceCheck('State', BOOKING_STATES), { max: BOOKING_STATES.length }),
  ),
});

export const BookingSearchDto = defineDto('BookingSearch', {
  ...pageChecks,
  email: optional(textCheck('Email', { max: 254 })),
  reference: optional(bookingReferenceCheck),
  state: BookingListDto.checks.state,
});

export const CheckDto = defineDto(
  'Check',
  { ...submissionChecks, ...confirmationChecks },
  { checkedByService: true, partial: true },
);

export const DeclaredValueDto = defineDto('DeclaredValue', { declaredValue: declaredValueCheck });
export const NoticeDto = defineDto('Notice', noticeChecks);
export const ProposalDto = defineDto('Proposal', proposalChecks, { checkedByService: true });
export const SendBackDto = defineDto('SendBack', sendBackChecks);
export const RatingDto = defineDto('Rating', ratingChecks);
export const SupportNoteDto = defineDto('SupportNote', { agent: agentCheck, ...sendBackChecks });
