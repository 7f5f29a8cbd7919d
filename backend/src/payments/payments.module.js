import { Module } from '@nestjs/common';
import { ConfigService } from '@nestjs/config';
import { DatabaseService } from '../database/database.service';
import { GatewayService, TEST_GATEWAY } from './gateway.service';
import { PaymentMethodsService } from './payment-methods.service';
import { PaymentsController } from './payments.controller';
import { PayoutsService } from './payouts.service';

@Module({
  controllers: [PaymentsController],
  providers: [
    {
      provide: GatewayService,
      inject: [ConfigService, DatabaseService, { token: TEST_GATEWAY, optional: true }],
      useFactory: GatewayService.open,
    },
    PaymentMethodsService,
    PayoutsService,
  ],
  exports: [GatewayService],
})
export class PaymentsModule {}
