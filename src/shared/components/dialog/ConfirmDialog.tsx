import { useTranslation } from 'react-i18next';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { createStyles, SCRIM_OPACITY } from '../../theme';
import Column from '../base/Column';
import Text from '../base/Text';
import Button from '../controls/Button';
import type { ConfirmOptions } from './ConfirmContext';

interface Props extends ConfirmOptions {
  onResult(isConfirmed: boolean): void;
}

export default function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  onResult,
}: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const cancel = () => onResult(false);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={cancel}
    >
      <View style={[StyleSheet.absoluteFill, styles.scrim]} />
      <ScrollView contentContainerStyle={styles.viewport}>
        <View
          role="alertdialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={cancel}
          style={styles.dialog}
        >
          <Text role="heading" variant="title">
            {title}
          </Text>
          {message ? <Text tone="secondary">{message}</Text> : null}
          <Column gap="sm" style={styles.actions}>
            <Button
              label={confirmLabel}
              variant={isDestructive ? 'danger' : 'primary'}
              onPress={() => onResult(true)}
            />
            <Button
              label={cancelLabel ?? t('actions.cancel')}
              variant="secondary"
              onPress={cancel}
            />
          </Column>
        </View>
      </ScrollView>
    </Modal>
  );
}

const useStyles = createStyles(({ colors, spacing, radius }) => ({
  scrim: { backgroundColor: colors.scrim, opacity: SCRIM_OPACITY },
  viewport: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xxl,
    paddingVertical: 2 * spacing.xxxl,
  },
  dialog: {
    width: '100%',
    maxWidth: 360,
    gap: spacing.sm,
    padding: spacing.xl,
    borderRadius: radius.sheet,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  actions: { marginTop: spacing.md },
}));
