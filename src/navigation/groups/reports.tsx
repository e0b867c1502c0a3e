import { CollectScreen } from '@/screens/reports/CollectScreen';
import { DayBookScreen } from '@/screens/reports/DayBookScreen';
import { DuesScreen } from '@/screens/reports/DuesScreen';
import { ExportScreen } from '@/screens/reports/ExportScreen';
import { ReportsScreen } from '@/screens/reports/ReportsScreen';
import { StatementScreen } from '@/screens/reports/StatementScreen';
import { Stack, Tab } from '../navigators';
import type { FeatureGroup } from '../types';

export const reportsGroup: FeatureGroup = {
  tabs: { Reports: <Tab.Screen name="Reports" component={ReportsScreen} /> },
  screens: (
    <>
      <Stack.Screen name="DayBook" component={DayBookScreen} />
      <Stack.Screen name="Dues" component={DuesScreen} />
      <Stack.Screen name="Collect" component={CollectScreen} />
      <Stack.Screen name="Statement" component={StatementScreen} />
      <Stack.Screen name="Export" component={ExportScreen} />
    </>
  ),
};
