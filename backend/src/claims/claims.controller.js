import { Bind, Controller, Dependencies, Get, HttpCode, Post } from '@nestjs/common';
import { ApiTags } from '@nestjs/swagger';
import { CurrentUser } from '../http/access';
import { IdParam, Sender, ValidBody, ValidQuery } from '../http/input';
import { Described, pageOf } from '../http/replies';
import { ClaimsService } from './claims.service';
import { ClaimDto, ClaimListDto, EvidenceDto } from './dto/claim.dto';
import { Claim, ClaimSummary } from './dto/claim.reply';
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
  @Described('Tenant: add evidence to an undecided claim', Claim)
  @HttpCode(200)
  @Bind(Sender(), IdParam(), ValidBody(EvidenceDto))
  addEvidence(user, id, body) {
    return this.tenantClaims.addEvidence(user, id, body);
  }

  @Post('claims/:id/withdraw')
  @Described('Tenant: withdraw an undecided claim', Claim)
  @HttpCode(200)
  @Bind(Sender(), IdParam())
  withdraw(user, id) {
    return this.tenantClaims.withdraw(user, id);
  }
}
