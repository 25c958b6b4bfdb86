import { useTranslation } from 'react-i18next';
import type { Priority } from '../api';
import type { Option } from '../components';
import { PRIORITIES } from '../domain';

export function usePriorityOptions(): Option<Priority>[] {
  const { t } = useTranslation();
  return PRIORITIES.map(value => ({ value, label: t(`priority.${value}`) }));
}
