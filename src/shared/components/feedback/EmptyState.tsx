import { View } from 'react-native';
import { createStyles, type BadgeTone } from '../../theme';
import type { IconName } from '../base/Icon';
import Text from '../base/Text';
import Button, { type ButtonAction } from '../controls/Button';
import IconDisc from '../display/IconDisc';

export interface EmptyStateProps {
  icon: IconName;
  tone?: BadgeTone;
  title: string;
  message?: string;
  action?: ButtonAction;
  secondaryAction?: ButtonAction;
}

export default function EmptyState({
  icon,
  tone,
  title,
  message,
  action,
  secondaryAction,
}: EmptyStateProps) {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <IconDisc icon={icon} tone={tone} size={72} />
      <Text
        role="heading"
        variant="subtitle"
        align="center"
        style={styles.title}
      >
        {title}
      </Text>
      {message ? (
        <Text variant="bodySmall" tone="secondary" align="center">
          {message}
        </Text>
      ) : null}
      {action && <Button {...action} style={styles.action} />}
      {secondaryAction && <Button {...secondaryAction} variant="text" />}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xxl,
  },
  title: { marginTop: spacing.sm },
  action: {
    marginTop: spacing.md,
    minWidth: 160,
    paddingHorizontal: spacing.xxl,
  },
}));
