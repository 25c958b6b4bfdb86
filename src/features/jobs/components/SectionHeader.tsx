import { useTranslation } from 'react-i18next';
import { Text } from '../../../shared/components';
import { formatDueLabel, formatNumber } from '../../../shared/i18n';
import { createStyles } from '../../../shared/theme';
import type { Section } from '../services/listItems';

interface Props {
  section: Section;
  rowCount: number | null;
  today: string;
}

export default function SectionHeader({ section, rowCount, today }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const title =
    section.kind === 'due'
      ? formatDueLabel(section.dueDate, today)
      : t(`status.${section.kind}`);
  return (
    <Text
      role="heading"
      variant="label"
      tone={section.kind === 'overdue' ? 'danger' : 'secondary'}
      style={styles.title}
    >
      {rowCount === null ? title : `${title} · ${formatNumber(rowCount)}`}
    </Text>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  // Sits closer to its own rows than to the section above.
  title: { marginBottom: -spacing.xs },
}));
