import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { DataTable, Text, type TableColumn } from '../../../shared/components';
import { formatNumber } from '../../../shared/i18n';
import type { ComparedMeasurement } from '../services/compareMeasurements';
import DifferenceCell from './DifferenceCell';

/** In a narrower window the tolerance goes below its target. */
const MIN_WIDTH_FOR_INLINE_TOLERANCE = 360;

interface Props {
  rows: readonly ComparedMeasurement[];
}

function renderCaption(text: string): ReactNode {
  return (
    <Text variant="caption" tone="secondary" align="right" isTabular>
      {text}
    </Text>
  );
}

export default function MeasurementTable({ rows }: Props) {
  const { t } = useTranslation('review', { keyPrefix: 'measurements' });

  const isNarrow = useWindowDimensions().width < MIN_WIDTH_FOR_INLINE_TOLERANCE;
  const nameColumn: TableColumn<ComparedMeasurement> = {
    title: t('name'),
    flex: isNarrow ? 1.15 : 1.2,
    renderCell: row => row.name,
  };
  const targetColumn: TableColumn<ComparedMeasurement> = {
    title: t('target'),
    flex: isNarrow ? 1.2 : 1.3,
    isNumeric: true,
    renderCell: ({ target }) =>
      target && (
        <Text variant="bodySmall" tone="secondary" align="right" isTabular>
          {formatNumber(target.value)}
          {isNarrow ? '\n' : ' '}
          {renderCaption(t('tolerance', { tolerance: target.tolerance }))}
        </Text>
      ),
  };
  const valueColumn: TableColumn<ComparedMeasurement> = {
    title: t('value'),
    flex: 1.3,
    isNumeric: true,
    renderCell: ({ value, unit, previousValue }) => (
      <>
        <Text variant="bodySmall" align="right" isTabular>
          <Text variant="label">
            {value === null ? '–' : formatNumber(value)}
          </Text>{' '}
          {t(`units.${unit}`)}
        </Text>
        {previousValue !== null &&
          renderCaption(t('previous', { value: previousValue }))}
      </>
    ),
  };
  const differenceColumn: TableColumn<ComparedMeasurement> = {
    title: t('difference'),
    flex: 1.1,
    isNumeric: true,
    renderCell: row => <DifferenceCell measurement={row} />,
  };
  const hasTargets = rows.some(row => row.target);

  return (
    <DataTable
      label={t('title')}
      rows={rows}
      columns={
        hasTargets
          ? [nameColumn, targetColumn, valueColumn, differenceColumn]
          : [nameColumn, valueColumn]
      }
      isRowFlagged={({ verdict }) =>
        verdict === 'outside' || verdict === 'missing'
      }
    />
  );
}
