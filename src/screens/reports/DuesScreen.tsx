import { useTranslation } from 'react-i18next';
import { WindowedList } from '@/components/ledger/WindowedList';
import { DueRow } from '@/components/reports/DueRow';
import { FilterChips } from '@/components/reports/FilterChips';
import { RestoreGate } from '@/components/reports/RestoreGate';
import {
  EmptyState,
  FittedText,
  GroupedRow,
  HeaderPanel,
  PushedHeader,
  Screen,
  Text,
} from '@/components/ui';
import { useToday } from '@/hooks/ledger/useToday';
import { useDues, useDuesByAge } from '@/hooks/reports/useKhataReports';
import { useFormatters } from '@/i18n/useFormatters';
import type { StackScreenProps } from '@/navigation/types';
import { DUE_AGES } from '@domain/ledger/dueGroups';
import { sumPoisha } from '@domain/money';

export function DuesScreen({ navigation, route }: StackScreenProps<'Dues'>) {
  const age = route.params?.age;
  const { t } = useTranslation();
  const { formatTaka } = useFormatters();
  const today = useToday();
  const { data: duesByAge } = useDuesByAge(today);
  const rowWindow = useDues(today, age);
  const totalLabel = age ? t(`reports.dues.ages.${age}`) : t('ledger.list.totalReceivable');

  const header = (
    <PushedHeader title={t('reports.dues.title')} subtitle={t('reports.dues.subtitle')}>
      {duesByAge && (
        <HeaderPanel aria-label={totalLabel}>
          <Text variant="caption" color="onHeader">
            {totalLabel}
          </Text>
          <FittedText variant="figure" color="onHeader">
            {formatTaka(age ? duesByAge[age] : sumPoisha(Object.values(duesByAge)))}
          </FittedText>
        </HeaderPanel>
      )}
    </PushedHeader>
  );

  return (
    <Screen header={header}>
      <RestoreGate>
        <WindowedList
          testID="due-list"
          rowWindow={rowWindow}
          renderRow={(due, { isFirst, isLast }) => (
            <GroupedRow isFirst={isFirst} isLast={isLast}>
              <DueRow due={due} />
            </GroupedRow>
          )}
          header={
            <FilterChips
              label={t('reports.dues.byAge')}
              options={DUE_AGES.map((value) => ({
                value,
                label: t(`reports.dues.shortAges.${value}`),
              }))}
              value={age}
              onChange={(chosenAge) => navigation.setParams({ age: chosenAge })}
            />
          }
          emptyState={
            <EmptyState
              icon="checkmark-done-outline"
              title={t(age ? 'reports.dues.emptyAge' : 'ledger.list.emptyFilter.due')}
            />
          }
        />
      </RestoreGate>
    </Screen>
  );
}
