import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DayGroupedList } from '@/components/lists/DayGroupedList';
import { TransactionRow } from '@/components/transactions/TransactionRow';
import { Sheet } from '@/components/ui';
import type { HistoryQueries } from '@/hooks/transactions/useHistory';
import type { ActivityEvent, HistoryItem } from '@domain/contracts/history';
import { ActivityEventDetails } from './ActivityEventDetails';
import { ActivityEventRow } from './ActivityEventRow';

interface HistoryFeedProps {
  history: HistoryQueries;
  emptyState: ReactElement;
}

export function HistoryFeed({ history, emptyState }: HistoryFeedProps) {
  const { t } = useTranslation();
  const [openEvent, setOpenEvent] = useState<ActivityEvent | null>(null);
  const closeEvent = () => setOpenEvent(null);

  function renderRow(item: HistoryItem) {
    if (item.itemType === 'transaction') return <TransactionRow transaction={item.transaction} />;
    return <ActivityEventRow event={item.event} onPress={() => setOpenEvent(item.event)} />;
  }

  return (
    <>
      <DayGroupedList
        query={history.feed}
        renderRow={renderRow}
        emptyState={emptyState}
        onRefresh={history.refreshHistory}
      />
      <Sheet
        visible={openEvent !== null}
        title={openEvent ? t(`history.events.${openEvent.type}`) : ''}
        onClose={closeEvent}
      >
        {openEvent && <ActivityEventDetails event={openEvent} onClose={closeEvent} />}
      </Sheet>
    </>
  );
}
