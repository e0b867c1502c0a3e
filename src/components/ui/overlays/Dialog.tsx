import { type ReactNode, use, useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Modal } from 'react-native-paper';
import { useReducedMotion } from 'react-native-reanimated';
import { createStyles } from '@/theme/createStyles';
import { Text } from '../basics/Text';
import { useAnnouncement } from '../basics/useAnnouncement';
import { type Action, Button } from '../buttons/Button';
import { ButtonRow } from '../buttons/ButtonRow';
import { IsOverlayOpenContext, Overlay } from './Overlay';

interface DialogSurfaceProps {
  title: string;
  message?: string;
  /** Does not close the dialog. Without it, the only button is OK. */
  confirm?: Action;
  destructive?: boolean;
  cancelLabel?: string;
  onClose: () => void;
  children?: ReactNode;
}

interface DialogProps extends DialogSurfaceProps {
  visible: boolean;
}

export function Dialog({ visible, ...props }: DialogProps) {
  return (
    <Overlay visible={visible}>
      <DialogSurface {...props} />
    </Overlay>
  );
}

/** Built on Paper's Modal, because Paper's Dialog cannot translate its backdrop's label. */
function DialogSurface({
  title,
  message,
  confirm,
  destructive,
  cancelLabel,
  onClose,
  children,
}: DialogSurfaceProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  // Paper fades in only when `visible` changes, so the first render passes false.
  const isVisible = useDeferredValue(use(IsOverlayOpenContext), false);
  const isMotionReduced = useReducedMotion();
  useAnnouncement(title, message);

  return (
    <Modal
      visible={isVisible}
      onDismiss={() => onClose()}
      overlayAccessibilityLabel={t('common.dismiss')}
      // PaperProvider ignores reduced motion once it is given a theme, and resets that theme's scale.
      theme={{ animation: { scale: isMotionReduced ? 0 : 1 } }}
      style={styles.wrapper}
      contentContainerStyle={styles.surface}
    >
      <ScrollView
        role="dialog"
        aria-modal
        aria-label={title}
        bounces={false}
        keyboardShouldPersistTaps="handled"
        style={styles.scrollView}
        contentContainerStyle={styles.content}
      >
        <Text role="heading" variant="heading">
          {title}
        </Text>
        {message ? <Text color="textSecondary">{message}</Text> : null}
        {children}
        <View style={styles.actions}>
          <ButtonRow>
            <Button
              variant={confirm ? 'neutral' : 'main'}
              label={cancelLabel ?? t(confirm ? 'common.cancel' : 'common.ok')}
              onPress={onClose}
            />
            {confirm && <Button {...confirm} variant={destructive ? 'destructive' : 'main'} />}
          </ButtonRow>
        </View>
      </ScrollView>
    </Modal>
  );
}

const useStyles = createStyles(({ colors, spacing, radii, borders }) => ({
  wrapper: { padding: spacing.xl },
  surface: {
    flexShrink: 1,
    borderRadius: radii.card,
    // In the dark scheme the scrim alone does not separate the dialog from the cards behind it.
    borderWidth: borders.hairline,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  scrollView: { flexGrow: 0 },
  content: { gap: spacing.md, padding: spacing.sheetGutter },
  actions: { marginTop: spacing.sm },
}));
