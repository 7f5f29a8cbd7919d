import { Bind, Controller, Dependencies, Get, Patch } from '@nestjs/common';
import { ApiTags } from '@nestjs/swagger';
import { SupportOnly } from '../http/access';
import { IdParam, Sender, ValidBody, ValidQuery } from '../http/input';
import { Described, pageOf } from '../http/replies';
import { DecisionDto, SupportClaimListDto } from './dto/claim.dto';
import { ClaimForSupport, ClaimSummary } from './dto/claim.reply';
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
  @Described('Find claims', pageOf(ClaimSummary))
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
  @Described('Review, approve or reject a claim', ClaimForSupport)
  @Bind(Sender(), IdParam(), ValidBody(DecisionDto))
  decide(sender, id, body) {
    return this.claims.decide(sender, id, body);
  }
}
