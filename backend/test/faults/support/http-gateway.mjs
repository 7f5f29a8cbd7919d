// An operator's gateway module, as docs/gateway.md describes it, for the provider in provider.js.
export function createGateway() {
  const base = process.env.PROVIDER_URL;
  const call = (method) => async (argument) => {
    const response = await fetch(`${base}/${method}`, {
      method: 'POST',
      body: JSON.stringify(argument),
    });
    if (!response.ok) throw new Error(`The provider answered ${response.status}`);
    return response.json();
  };
  return {
    keyLifetimeHours: Infinity,
    setupUrl: ({ kind }) => `${base}/setup/${kind}`,
    saveCard: call('saveCard'),
    savePayoutAccount: call('savePayoutAccount'),
    charge: call('charge'),
    refund: call('refund'),
    payOut: call('payout'),
    lookUp: call('lookUp'),
  };
}
