import { Global, Module } from '@nestjs/common';
import { ConfigService } from '@nestjs/config';
import { ClockService } from '../clock/clock.service';
import { DatabaseService } from '../database/database.service';
import { GatewayService, TEST_GATEWAY } from './gateway.service';
import { PaymentMethodsService } from './payment-methods.service';
import { PaymentSetupController } from './payment-setup.controller';
import { PaymentsController } from './payments.controller';

@Global()
@Module({
  controllers: [PaymentsController, PaymentSetupController],
  providers: [
    {
      provide: GatewayService,
      inject: [
        ConfigService,
        DatabaseService,
        ClockService,
        { token: TEST_GATEWAY, optional: true },
      ],
      useFactory: GatewayService.open,
    },
    PaymentMethodsService,
  ],
  exports: [GatewayService, PaymentMethodsService],
})
export class PaymentsModule {}
