import { Children, type ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles } from '@/theme/createStyles';

interface ButtonRowProps {
  children: ReactNode;
}

/** Two buttons side by side. If their labels do not fit, they stack with the second on top. */
export function ButtonRow({ children }: ButtonRowProps) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {Children.map(children, (button) => button && <View style={styles.cell}>{button}</View>)}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap-reverse', gap: spacing.sm },
  cell: { flexGrow: 1, minWidth: '44%', maxWidth: '100%' },
}));
