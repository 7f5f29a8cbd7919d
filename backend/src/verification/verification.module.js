import { Module } from '@nestjs/common';
import { VerificationPageController } from './verification-page.controller';
import { VerificationController } from './verification.controller';
import { VerificationService } from './verification.service';

@Module({
  // In this order, or `start` would be taken for a link's token.
  controllers: [VerificationController, VerificationPageController],
  providers: [VerificationService],
})
export class VerificationModule {}
