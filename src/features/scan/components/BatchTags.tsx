import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import type { ProductRow } from '../../../shared/api';
import {
  Button,
  Chip,
  Row,
  Text,
  type ButtonAction,
} from '../../../shared/components';
import { createStyles, MIN_TOUCH_SIZE } from '../../../shared/theme';

interface Props {
  rows: readonly ProductRow[];
  action?: ButtonAction;
  onRemove(productIds: string[]): void;
}

/** Lists the collected garments newest first, so the latest scan is always in view. */
export default function BatchTags({ rows, action, onRemove }: Props) {
  const { t } = useTranslation('scan');
  const styles = useStyles();
  return (
    <View>
      <Row justify="space-between" isWrapping>
        <Text variant="heading">
          {t('batch.count', { count: rows.length })}
        </Text>
        {action && <Button variant="text" {...action} />}
      </Row>
      <FlatList
        horizontal
        data={rows.map(row => row.id).reverse()}
        keyExtractor={productId => productId}
        renderItem={({ item: productId }) => (
          <Chip
            label={productId}
            accessibilityLabel={t('batch.remove', { productId })}
            trailingIcon="close"
            onPress={() => onRemove([productId])}
          />
        )}
        ListEmptyComponent={
          <Text variant="bodySmall" tone="muted">
            {t('batch.empty')}
          </Text>
        }
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.list}
        contentContainerStyle={styles.content}
      />
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  list: { marginHorizontal: -spacing.lg },
  content: {
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
}));
