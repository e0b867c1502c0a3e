import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Sheet } from '@/components/ui';
import { getPeriodRange, type Period, type PresetPeriod } from '@/services/reports/periods';
import type { CalendarDate } from '@domain/dates';
import { PeriodFields } from './PeriodFields';

const PRESETS: PresetPeriod[] = ['lastMonth', 'lastSixMonths', 'thisYear'];

interface PeriodFormProps {
  period: Period;
  today: CalendarDate;
  onApply: (period: Period) => void;
}

interface PeriodSheetProps extends PeriodFormProps {
  visible: boolean;
  onClose: () => void;
}

function PeriodForm({ period, today, onApply }: PeriodFormProps) {
  const { t } = useTranslation();
  const [draft, setDraft] = useState(period);
  return (
    <>
      <PeriodFields
        presets={PRESETS}
        period={draft}
        range={getPeriodRange(draft, today)}
        today={today}
        onChange={setDraft}
      />
      <Button label={t('common.apply')} onPress={() => onApply(draft)} />
    </>
  );
}

export function PeriodSheet({ visible, onClose, ...formProps }: PeriodSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet visible={visible} title={t('reports.chooseDates')} onClose={onClose}>
      <PeriodForm {...formProps} />
    </Sheet>
  );
}
