import type { OrderCounts } from '../../../shared/api';
import { ProgressBar } from '../../../shared/components';
import { useTheme } from '../../../shared/theme';

interface Props {
  counts: OrderCounts;
}

export default function OrderProgressBar({ counts }: Props) {
  const { colors } = useTheme();
  return (
    <ProgressBar
      total={counts.total}
      segments={[{ value: counts.approved, color: colors.successText }]}
    />
  );
}
