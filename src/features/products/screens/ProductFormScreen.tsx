import { useRouteParameters } from '../../../shared/navigation';
import CreateProductForm from '../components/CreateProductForm';
import EditProductForm from '../components/EditProductForm';

export default function ProductFormScreen() {
  const productId = useRouteParameters<'ProductForm'>()?.productId;
  return productId ? (
    <EditProductForm productId={productId} />
  ) : (
    <CreateProductForm />
  );
}
