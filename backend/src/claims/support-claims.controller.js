import { Bind, Controller, Dependencies, Get, HttpCode, Patch, Post } from '@nestjs/common';
import { ApiTags } from '@nestjs/swagger';
import { SupportOnly } from '../http/access';
import { IdParam, Sender, ValidBody, ValidQuery } from '../http/input';
import { Described, pageOf } from '../http/replies';
import { ClaimPaymentDto, DecisionDto, QuestionDto, SupportClaimListDto } from './dto/claim.dto';
import { ClaimForSupport, ClaimSummaryForSupport } from './dto/claim.reply';
import { SupportClaimsService } from './support-claims.service';

@ApiTags('Support')
@SupportOnly()
@Controller('support/claims')
@Dependencies(SupportClaimsService)
export class SupportClaimsController {
  constructor(claims) {
    this.claims = claims;
  }

  @Get()
  @Described('Find claims', pageOf(ClaimSummaryForSupport))
  @Bind(ValidQuery(SupportClaimListDto))
  list(query) {
    return this.claims.list(query);
  }

  @Get(':id')
  @Described('A claim with the check-in copy of the inventory', ClaimForSupport)
  @Bind(IdParam())
  get(id) {
    return this.claims.get(id);
  }

  @Patch(':id')
  @Described(
    'Review, approve or reject a claim, answer its appeal, or correct a decision',
    ClaimForSupport,
  )
  @Bind(Sender(), IdParam(), ValidBody(DecisionDto))
  decide(sender, id, body) {
    return this.claims.decide(sender, id, body);
  }

  @Post(':id/questions')
  @Described('Ask the tenant a question', ClaimForSupport)
  @HttpCode(200)
  @Bind(Sender(), IdParam(), ValidBody(QuestionDto))
  ask(sender, id, body) {
    return this.claims.ask(sender, id, body);
  }

  @Post(':id/payments')
  @Described('Record a payment that was made on an approved claim', ClaimForSupport)
  @HttpCode(200)
  @Bind(Sender(), IdParam(), ValidBody(ClaimPaymentDto))
  recordPayment(sender, id, body) {
    return this.claims.recordPayment(sender, id, body);
  }
}
