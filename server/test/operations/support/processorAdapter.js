// An operator's gateway adapter for processor.js. It deliberately sets no timeout of its own.

export default function createGateway({ PaymentGatewayError }) {
  const createMethod = (methodName) => async (input) => {
    const response = await fetch(`${process.env.PROCESSOR_URL}/${methodName}`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify(input),
    });
    const body = JSON.parse(await response.text(), (key, value) =>
      key.endsWith('At') && value ? new Date(value) : value,
    );
    if (!response.ok) throw new PaymentGatewayError(body.kind, body.message);
    return body;
  };

  return {
    createPayoutAccount: createMethod('createPayoutAccount'),
    createOnboardingLink: createMethod('createOnboardingLink'),
    getPayoutAccount: createMethod('getPayoutAccount'),
    createPayment: createMethod('createPayment'),
    getPayment: createMethod('getPayment'),
    capturePayment: createMethod('capturePayment'),
    cancelPayment: createMethod('cancelPayment'),
    createRefund: createMethod('createRefund'),
  };
}
