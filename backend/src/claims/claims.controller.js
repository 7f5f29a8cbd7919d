import { Bind, Controller, Dependencies, Get, HttpCode, Post } from '@nestjs/common';
import { ApiTags } from '@nestjs/swagger';
import { CurrentUser } from '../http/access';
import { IdParam, Sender, ValidBody, ValidQuery } from '../http/input';
import { Described, pageOf } from '../http/replies';
import { ClaimsService } from './claims.service';
import { AppealDto, ClaimDto, ClaimListDto, EvidenceDto } from './dto/claim.dto';
import { Claim, ClaimFacts, ClaimSummary } from './dto/claim.reply';
import { TenantClaimsService } from './tenant-claims.service';

@ApiTags('Claims')
@Controller()
@Dependencies(ClaimsService, TenantClaimsService)
export class ClaimsController {
  constructor(claims, tenantClaims) {
    this.claims = claims;
    this.tenantClaims = tenantClaims;
  }

  @Post('bookings/:id/claims')
  @Described('Tenant: file a claim', Claim)
  @Bind(Sender(), IdParam(), ValidBody(ClaimDto))
  file(user, bookingId, body) {
    return this.tenantClaims.file(user, bookingId, body);
  }

  @Get('bookings/:id/claim-facts')
  @Described("Tenant: the items and earlier claims that a new claim's checks rest on", ClaimFacts)
  @Bind(CurrentUser(), IdParam())
  facts(user, bookingId) {
    return this.tenantClaims.facts(user, bookingId);
  }

  @Get('claims')
  @Described('List the claims on your bookings', pageOf(ClaimSummary))
  @Bind(CurrentUser(), ValidQuery(ClaimListDto))
  list(user, query) {
    return this.claims.list(user, query);
  }

  @Get('claims/:id')
  @Described('A claim. The host gets neither its description nor its evidence', Claim)
  @Bind(CurrentUser(), IdParam())
  get(user, id) {
    return this.claims.get(user, id);
  }

  @Post('claims/:id/evidence')
  @Described('Tenant: add evidence, or answer a question, while a decision is awaited', Claim)
  @HttpCode(200)
  @Bind(Sender(), IdParam(), ValidBody(EvidenceDto))
  addEvidence(user, id, body) {
    return this.tenantClaims.addEvidence(user, id, body);
  }

  @Post('claims/:id/appeal')
  @Described('Tenant: appeal a rejection or partial approval, once', Claim)
  @HttpCode(200)
  @Bind(Sender(), IdParam(), ValidBody(AppealDto))
  appeal(user, id, body) {
    return this.tenantClaims.appeal(user, id, body);
  }

  @Post('claims/:id/withdraw')
  @Described('Tenant: withdraw an undecided claim', Claim)
  @HttpCode(200)
  @Bind(Sender(), IdParam())
  withdraw(user, id) {
    return this.tenantClaims.withdraw(user, id);
  }
}
