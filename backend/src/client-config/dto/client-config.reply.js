import { ROLES } from '@storage/rules';
import * as is from '../../http/replies';
import { PaymentLimits } from '../../payments/dto/payment.reply';

const provider = is.shape({ id: is.text, name: is.text, issuer: is.text, clientId: is.text });
const account = is.shape({ role: is.oneOf(ROLES), email: is.text, password: is.text });
const setting = is.orNull(is.text);
const city = is.shape({ name: is.text, lat: is.number, lon: is.number });

export const ClientConfig = is.shape({
  sandbox: is.flag,
  hasTestGateway: is.flag,
  hasMailServer: is.flag,
  usesNominatim: is.flag,
  socialProviders: is.listOf(provider),
  supportEmail: setting,
  paymentLimits: PaymentLimits,
  operator: is.shape({ name: setting, termsUrl: setting, privacyUrl: setting, policyUrl: setting }),
  demo: is.orNull(is.shape({ accounts: is.listOf(account), cities: is.listOf(city) })),
});
