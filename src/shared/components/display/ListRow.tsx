import { View } from 'react-native';
import { createStyles } from '../../theme';
import Icon from '../base/Icon';
import Touchable from '../base/Touchable';
import RowContent, { type RowContentProps } from './RowContent';

interface Props extends RowContentProps {
  onPress?(): unknown;
  /** Draws its own border, for rows that are not inside a card. */
  isCard?: boolean;
  hasChevron?: boolean;
}

export default function ListRow({
  onPress,
  isCard,
  hasChevron = true,
  ...content
}: Props) {
  const styles = useStyles();
  const style = [styles.row, isCard && styles.card];
  if (!onPress) {
    return (
      <View style={style}>
        <RowContent {...content} />
      </View>
    );
  }
  return (
    <Touchable onPress={onPress} style={style}>
      <RowContent {...content} />
      {hasChevron && <Icon name="chevron-right" tone="muted" />}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, spacing, radius }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.xs,
  },
  card: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.md,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
}));
