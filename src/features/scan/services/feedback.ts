import type { ExclusionReason } from '../../assignment';

export type FeedbackKind =
  | 'searching'
  | 'notFound'
  | 'notFoundInDepartment'
  | 'unavailableOffline'
  | 'lookupFailed'
  | 'added'
  | 'duplicate'
  | 'batchFull'
  | ExclusionReason;

/** The state of the latest scanned or typed ID. */
export interface ScanFeedback {
  kind: FeedbackKind;
  productId: string;
  /** Known once the product is found. */
  garmentType?: string;
}
