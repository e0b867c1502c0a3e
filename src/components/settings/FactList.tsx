import { View } from 'react-native';
import { type IconName, IconTile, Text } from '@/components/ui';
import { createStyles } from '@/theme/createStyles';

const TILE_SIZE = 32;

interface FactListProps {
  facts: { icon: IconName; text: string }[];
}

/** Short explanations, each beside an icon. */
export function FactList({ facts }: FactListProps) {
  const styles = useStyles();

  return facts.map(({ icon, text }) => (
    <View key={icon} style={styles.fact}>
      <IconTile icon={icon} tone="neutral" size={TILE_SIZE} />
      <Text style={styles.text}>{text}</Text>
    </View>
  ));
}

const useStyles = createStyles(({ spacing }) => ({
  fact: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
}));
