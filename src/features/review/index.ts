export { default as BatchReviewScreen } from './screens/BatchReviewScreen';
export { default as ReviewScreen } from './screens/ReviewScreen';
