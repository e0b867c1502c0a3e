import { View } from 'react-native';
import { createStyles } from '@/theme/createStyles';

export function Divider() {
  return <View style={useStyles().divider} />;
}

const useStyles = createStyles(({ colors, borders }) => ({
  divider: { alignSelf: 'stretch', height: borders.hairline, backgroundColor: colors.border },
}));
