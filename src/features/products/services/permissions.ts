import type { ProductRow, User } from '../../../shared/api';
import { isManagerOrAdmin, isOpen } from '../../../shared/domain';

export interface ProductPermissions {
  canPrintLabel: boolean;
  canEdit: boolean;
  canCancel: boolean;
  canDelete: boolean;
}

export function getProductPermissions(
  row: ProductRow,
  user: User,
): ProductPermissions {
  const isManager = isManagerOrAdmin(user);
  return {
    canPrintLabel: !row.cancelledAt,
    canEdit: isManager && !row.cancelledAt,
    canCancel: isManager && isOpen(row),
    canDelete: isManager && !row.job,
  };
}
