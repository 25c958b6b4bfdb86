import { useTranslation } from 'react-i18next';
import Badge from './Badge';
import { statusAppearance, type BadgeStatus } from './statusAppearance';

interface Props {
  status: BadgeStatus;
}

export default function StatusBadge({ status }: Props) {
  const { t } = useTranslation();
  return <Badge label={t(`status.${status}`)} {...statusAppearance[status]} />;
}
