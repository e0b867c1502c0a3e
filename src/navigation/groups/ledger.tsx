import { LedgerProvider } from '@/components/ledger/LedgerProvider';
import { CorrectChangeScreen } from '@/screens/ledger/attention/CorrectChangeScreen';
import { NeedsAttentionScreen } from '@/screens/ledger/attention/NeedsAttentionScreen';
import { CustomerDetailScreen } from '@/screens/ledger/customerDetail/CustomerDetailScreen';
import { EditCustomerScreen } from '@/screens/ledger/customerForm/EditCustomerScreen';
import { NewCustomerScreen } from '@/screens/ledger/customerForm/NewCustomerScreen';
import { EditEntryScreen } from '@/screens/ledger/entryForm/EditEntryScreen';
import { NewEntryScreen } from '@/screens/ledger/entryForm/NewEntryScreen';
import { LedgerScreen } from '@/screens/ledger/list/LedgerScreen';
import { Stack, Tab } from '../navigators';
import type { FeatureGroup } from '../types';

export const ledgerGroup: FeatureGroup = {
  Provider: LedgerProvider,
  tabs: { Ledger: <Tab.Screen name="Ledger" component={LedgerScreen} /> },
  screens: (
    <>
      <Stack.Screen name="CustomerDetail" component={CustomerDetailScreen} />
      <Stack.Screen name="CustomerForm" component={NewCustomerScreen} />
      <Stack.Screen name="EditCustomer" component={EditCustomerScreen} />
      <Stack.Screen name="EntryForm" component={NewEntryScreen} />
      <Stack.Screen name="EditEntry" component={EditEntryScreen} />
      <Stack.Screen name="NeedsAttention" component={NeedsAttentionScreen} />
      <Stack.Screen name="CorrectChange" component={CorrectChangeScreen} />
    </>
  ),
};
