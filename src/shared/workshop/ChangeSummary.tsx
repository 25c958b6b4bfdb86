import { Column, Text } from '../components';
import type { PendingChange } from '../sync';
import { createStyles } from '../theme';
import { useChangeDescription } from './useChangeDescription';

interface Props {
  change: PendingChange;
}

/** What a change does, with its comment selectable so that the user can reuse it. */
export default function ChangeSummary({ change }: Props) {
  const styles = useStyles();
  const describeChange = useChangeDescription();
  const comment = 'comment' in change.patch && change.patch.comment;
  return (
    <Column gap="xs">
      <Text variant="heading">{describeChange(change)}</Text>
      {comment ? (
        <Text
          selectable
          variant="bodySmall"
          tone="secondary"
          style={styles.comment}
        >
          {comment}
        </Text>
      ) : null}
    </Column>
  );
}

const useStyles = createStyles(({ colors, spacing, radius }) => ({
  comment: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
    backgroundColor: colors.surfaceVariant,
  },
}));
