import FormReview from '../components/FormReview';
import { useReviewViewModel } from '../viewmodels/useReviewViewModel';

export default function ReviewScreen() {
  const review = useReviewViewModel();
  return <FormReview key={review.formId} {...review} />;
}
