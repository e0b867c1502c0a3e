import Animated, { FadeInDown } from 'react-native-reanimated';
import { createStyles } from '@/theme/createStyles';
import { Icon } from '../basics/Icon';
import { Text } from '../basics/Text';
import { Touchable } from '../basics/Touchable';
import { useAnnouncement } from '../basics/useAnnouncement';
import type { Action } from '../buttons/Button';

const ENTER_DURATION_MS = 180;

export interface ToastOptions {
  message: string;
  isError?: boolean;
  action?: Pick<Action, 'label' | 'onPress'>;
}

interface ToastProps extends ToastOptions {
  bottom: number;
  onDismiss: () => void;
}

export function Toast({ message, isError, action, bottom, onDismiss }: ToastProps) {
  const styles = useStyles();
  useAnnouncement(message);

  function runAction() {
    onDismiss();
    action?.onPress();
  }

  return (
    <Animated.View
      role={isError ? 'alert' : 'status'}
      entering={FadeInDown.duration(ENTER_DURATION_MS)}
      style={[styles.toast, !action && styles.nonInteractive, { bottom }]}
    >
      {isError && <Icon name="alert-circle" color="onToast" />}
      <Text color="onToast" style={styles.message}>
        {message}
      </Text>
      {action && (
        <Touchable onPress={runAction} style={styles.action}>
          <Text variant="row" color="toastAction">
            {action.label}
          </Text>
        </Touchable>
      )}
    </Animated.View>
  );
}

const useStyles = createStyles(({ colors, spacing, radii, sizes }) => ({
  toast: {
    position: 'absolute',
    left: spacing.pageGutter,
    right: spacing.pageGutter,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.panel,
    backgroundColor: colors.toast,
  },
  nonInteractive: { pointerEvents: 'none' },
  message: { flex: 1, paddingVertical: spacing.md },
  action: {
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    marginRight: -spacing.lg,
    paddingHorizontal: spacing.lg,
  },
}));
