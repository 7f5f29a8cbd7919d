import { applyDecorators, Bind, Controller, Dependencies, HttpCode, Post } from '@nestjs/common';
import { ApiTags } from '@nestjs/swagger';
import { IdParam, Sender } from '../http/input';
import { Described } from '../http/replies';
import { BookingAction } from './booking-actions.controller';
import { BookingActionsService } from './booking-actions.service';
import { ProposalDto } from './dto/booking.dto';
import { Booking } from './dto/booking.reply';

const ProposalAnswer = (summary) =>
  applyDecorators(
    Described(summary, Booking),
    HttpCode(200),
    Bind(Sender(), IdParam(), IdParam('proposalId')),
  );

@ApiTags('Bookings')
@Controller('bookings/:id/proposals')
@Dependencies(BookingActionsService)
export class ProposalsController {
  constructor(actions) {
    this.actions = actions;
  }

  @Post()
  @BookingAction('Propose dates, an area or a visit, in place of any open proposal', ProposalDto)
  propose(...call) {
    return this.actions.perform('propose', ...call);
  }

  @Post(':proposalId/accept')
  @ProposalAnswer("Accept the other side's proposal")
  accept(sender, id, proposalId) {
    return this.actions.perform('accept-proposal', sender, id, { proposalId });
  }

  @Post(':proposalId/decline')
  @ProposalAnswer("Decline the other side's proposal")
  decline(sender, id, proposalId) {
    return this.actions.perform('decline-proposal', sender, id, { proposalId });
  }

  @Post(':proposalId/withdraw')
  @ProposalAnswer('Withdraw your own proposal')
  withdraw(sender, id, proposalId) {
    return this.actions.perform('withdraw-proposal', sender, id, { proposalId });
  }
}
