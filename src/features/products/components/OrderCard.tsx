import { useTranslation } from 'react-i18next';
import type { ProductRow } from '../../../shared/api';
import {
  Card,
  Grid,
  IconDisc,
  LabeledValue,
  ListRow,
} from '../../../shared/components';
import { listActiveMembers } from '../../../shared/domain';
import { formatDate } from '../../../shared/i18n';
import { useStaff } from '../../../shared/sync';

/** The header of a small phone truncates a longer ID. */
const MAXIMUM_HEADER_ID_LENGTH = 10;

interface Props {
  row: ProductRow;
  onOpenOrder(orderId: string): void;
}

/** The product's order, with the details that the header has no room for. */
export default function OrderCard({ row, onOpenOrder }: Props) {
  const { t } = useTranslation('products');
  const staff = useStaff();
  const department = staff.departmentsById.get(row.departmentId);
  const memberNames =
    row.job?.assigneeType === 'team'
      ? listActiveMembers(staff, row.job).map(({ name }) => name)
      : [];
  return (
    <Card>
      <ListRow
        title={t('order', { orderNumber: row.orderNumber })}
        subtitle={row.customerRef}
        leading={<IconDisc icon="package-variant-closed" isSquare />}
        onPress={() => onOpenOrder(row.orderId)}
      />
      <Grid>
        {department && (
          <LabeledValue
            label={t('detail.department')}
            value={department.name}
          />
        )}
        <LabeledValue
          label={t('detail.dueDate')}
          value={formatDate(row.dueDate)}
        />
      </Grid>
      {memberNames.length > 0 && (
        <LabeledValue
          label={t('detail.teamMembers')}
          value={memberNames.join(', ')}
        />
      )}
      {row.id.length > MAXIMUM_HEADER_ID_LENGTH && (
        <LabeledValue label={t('detail.productId')} value={row.id} />
      )}
    </Card>
  );
}
