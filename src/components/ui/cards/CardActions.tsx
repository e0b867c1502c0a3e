import { View } from 'react-native';
import { createStyles } from '@/theme/createStyles';
import { type Action, Button } from '../buttons/Button';

interface CardActionsProps {
  actions: readonly Action[];
}

/** Text actions along the bottom of a flush card. */
export function CardActions({ actions }: CardActionsProps) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {actions.map((action, index) => (
        <Button
          key={action.label}
          {...action}
          variant="text"
          size="small"
          style={[styles.action, index > 0 && styles.dividedAction]}
        />
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors, borders }) => ({
  row: { flexDirection: 'row', borderTopWidth: borders.hairline, borderTopColor: colors.border },
  // Widths follow the labels, because equal widths break a long word when text is enlarged.
  action: { flexGrow: 1, flexShrink: 1 },
  dividedAction: { borderLeftWidth: borders.hairline, borderLeftColor: colors.border },
}));
