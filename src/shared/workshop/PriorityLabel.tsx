import { useTranslation } from 'react-i18next';
import type { Priority } from '../api';
import { IconLabel } from '../components';

const APPEARANCES = {
  high: { icon: 'chevron-up', tone: 'warning' },
  urgent: { icon: 'chevron-double-up', tone: 'danger' },
} as const;

interface Props {
  priority: Priority;
}

/** Marks high and urgent work only. */
export default function PriorityLabel({ priority }: Props) {
  const { t } = useTranslation();
  if (priority !== 'high' && priority !== 'urgent') {
    return null;
  }
  return (
    <IconLabel
      {...APPEARANCES[priority]}
      variant="caption"
      label={t(`priority.${priority}`)}
    />
  );
}
