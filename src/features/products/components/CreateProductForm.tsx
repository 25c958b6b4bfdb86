import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import {
  Banner,
  Button,
  Column,
  FormLayout,
  FormTextField,
  Row,
} from '../../../shared/components';
import { useIsLargeText } from '../../../shared/hooks';
import { useCreateProductViewModel } from '../viewmodels/useCreateProductViewModel';
import ProductFields from './ProductFields';

const QUANTITY_WIDTH = 84;

export default function CreateProductForm() {
  const { t } = useTranslation('products');
  const { fontScale } = useWindowDimensions();
  const isLargeText = useIsLargeText();
  const { form, layoutProps, ids, takenId, openProduct } =
    useCreateProductViewModel();
  const [firstId] = ids;
  const lastId = ids[ids.length - 1];
  return (
    <FormLayout
      {...layoutProps}
      title={t('form.createTitle')}
      submitLabel={t('form.create', { count: Math.max(ids.length, 1) })}
    >
      <Column gap="sm">
        <Row align="flex-start" isWrapping>
          <Column style={isLargeText ? styles.fullWidth : styles.flexible}>
            <FormTextField
              control={form.control}
              name="id"
              label={t('form.id')}
              autoCapitalize="characters"
              autoCorrect={false}
            />
          </Column>
          <Column style={{ width: QUANTITY_WIDTH * fontScale }}>
            <FormTextField
              control={form.control}
              name="quantity"
              label={t('form.quantity')}
              keyboardType="number-pad"
              selectTextOnFocus
            />
          </Column>
        </Row>
        {takenId ? (
          <Button
            isCompact
            variant="secondary"
            icon="arrow-right"
            label={t('form.openProduct', { id: takenId })}
            onPress={() => openProduct(takenId)}
          />
        ) : null}
        {firstId && lastId && firstId !== lastId && (
          <Banner
            icon="format-list-numbered"
            message={t('form.idPreview', {
              count: ids.length,
              firstId,
              lastId,
            })}
          />
        )}
      </Column>
      <ProductFields form={form} />
    </FormLayout>
  );
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  fullWidth: { width: '100%' },
});
