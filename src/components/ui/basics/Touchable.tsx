import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { createStyles } from '@/theme/createStyles';

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress?: () => unknown;
  style?: StyleProp<ViewStyle>;
}

export function Touchable({ role = 'button', onPress, style, ...props }: TouchableProps) {
  const styles = useStyles();
  return (
    <Pressable
      {...props}
      role={role}
      onPress={() => onPress?.()}
      style={({ pressed }) => [style, pressed && styles.pressed]}
    />
  );
}

const useStyles = createStyles(({ opacities }) => ({
  pressed: { opacity: opacities.pressed },
}));
