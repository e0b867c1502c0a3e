import type { RechargeRequest } from '@domain/contracts/payments';
import { getRechargeRange } from '@domain/payments/limits';
import { getOperator } from '../catalog/catalog';
import type { ServerDependencies } from '../dependencies';
import { RequestError } from '../http/errors';
import { makePayment, type PaymentContext } from './makePayment';
import { assertAmountInRange } from './paymentChecks';
import type { PaymentState } from './serialization';

export async function payRecharge(
  dependencies: ServerDependencies,
  context: PaymentContext,
  request: RechargeRequest
): Promise<PaymentState> {
  const { phone, amount } = request;
  const operator = await getOperator(dependencies.database.executor, request.operator);
  return makePayment(dependencies, context, {
    request,
    identity: { kind: 'recharge', target: phone, amount, operatorOrBiller: operator.code },
    resolveTerms() {
      if (!operator.active) {
        throw new RequestError('unknown_operator', `The operator ${operator.code} is inactive`);
      }
      assertAmountInRange(amount, getRechargeRange(operator));
      return { fee: operator.fee, operatorOrBillerName: operator.localizedName };
    },
    sendProviderOrder: ({ reference }, signal) =>
      dependencies.providers.airtime.sendPayment(
        { reference, phone, operator: operator.code, amount },
        signal
      ),
  });
}
