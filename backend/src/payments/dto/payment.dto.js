import { choiceCheck, idCheck, optional, textCheck } from '@storage/rules';
import { defineDto } from '../../http/input';

export const GatewayTokenDto = defineDto('GatewayToken', {
  token: textCheck('Token', { max: 500 }),
});

export const PayDto = defineDto('Pay', { cardId: optional(idCheck('Card')) });

export const PaymentSetupDto = defineDto('PaymentSetup', {
  kind: choiceCheck('Kind', ['card', 'payout']),
  returnUrl: textCheck('Return address', { max: 500 }),
});
