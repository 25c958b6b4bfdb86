import { useTranslation } from 'react-i18next';
import { FormLayout } from '../../../shared/components';
import { useEditProductViewModel } from '../viewmodels/useEditProductViewModel';
import ProductFields from './ProductFields';

interface Props {
  productId: string;
}

export default function EditProductForm({ productId }: Props) {
  const { t } = useTranslation(['products', 'common']);
  const model = useEditProductViewModel(productId);
  return (
    <FormLayout
      {...model.layoutProps}
      title={t('form.editTitle')}
      subtitle={productId}
      submitLabel={t('common:actions.save')}
    >
      <ProductFields form={model.form} isDepartmentLocked={model.hasOpenJob} />
    </FormLayout>
  );
}
