import { AddMoneyScreen } from '@/screens/payments/AddMoneyScreen';
import { BillFormScreen } from '@/screens/payments/bills/BillFormScreen';
import { BillPayScreen } from '@/screens/payments/bills/BillPayScreen';
import { RechargeScreen } from '@/screens/payments/recharge/RechargeScreen';
import { ResultScreen } from '@/screens/payments/result/ResultScreen';
import { SavedPayeesScreen } from '@/screens/payments/SavedPayeesScreen';
import { Stack } from '../navigators';
import type { FeatureGroup } from '../types';

export const paymentsGroup: FeatureGroup = {
  screens: (
    <>
      <Stack.Screen name="Recharge" component={RechargeScreen} />
      <Stack.Screen name="BillPay" component={BillPayScreen} />
      <Stack.Screen name="BillForm" component={BillFormScreen} />
      <Stack.Screen name="AddMoney" component={AddMoneyScreen} />
      <Stack.Screen name="Result" component={ResultScreen} options={{ animation: 'fade' }} />
      <Stack.Screen name="SavedPayees" component={SavedPayeesScreen} />
    </>
  ),
};
