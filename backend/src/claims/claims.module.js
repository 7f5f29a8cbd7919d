import { Module } from '@nestjs/common';
import { BookingsModule } from '../bookings/bookings.module';
import { ClaimsController } from './claims.controller';
import { ClaimsService } from './claims.service';
import { SupportClaimsController } from './support-claims.controller';
import { SupportClaimsService } from './support-claims.service';
import { TenantClaimsService } from './tenant-claims.service';

@Module({
  imports: [BookingsModule],
  controllers: [ClaimsController, SupportClaimsController],
  providers: [ClaimsService, TenantClaimsService, SupportClaimsService],
  exports: [ClaimsService, SupportClaimsService],
})
export class ClaimsModule {}
