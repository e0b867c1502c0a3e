import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon, type IconName, OptionSheet, Touchable } from '@/components/ui';
import type { CustomerSort } from '@/storage/ledger/customerQueries';
import { createStyles } from '@/theme/createStyles';
import { CUSTOMER_SORTS } from './ledgerListViewModel';

const SORT_ICONS: Record<CustomerSort, IconName> = {
  lastActivity: 'time-outline',
  balance: 'cash-outline',
  name: 'person-outline',
};

interface SortButtonProps {
  sort: CustomerSort;
  onChange: (sort: CustomerSort) => void;
}

export function SortButton({ sort, onChange }: SortButtonProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <>
      <Touchable
        aria-label={t('ledger.list.sortButton', { sort: t(`ledger.list.sorts.${sort}`) })}
        onPress={() => setIsSheetVisible(true)}
        style={styles.button}
      >
        <Icon name="swap-vertical" color="text" />
      </Touchable>
      <OptionSheet
        visible={isSheetVisible}
        title={t('ledger.list.sortTitle')}
        options={CUSTOMER_SORTS.map((value) => ({
          value,
          label: t(`ledger.list.sorts.${value}`),
          detail: t(`ledger.list.sortDetails.${value}`),
          icon: SORT_ICONS[value],
        }))}
        value={sort}
        onChange={onChange}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}

const useStyles = createStyles(({ colors, radii, borders, sizes }) => ({
  button: {
    width: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.input,
    borderWidth: borders.hairline,
    borderColor: colors.inputOutline,
    backgroundColor: colors.card,
  },
}));
