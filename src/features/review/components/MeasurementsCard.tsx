import countBy from 'lodash/countBy';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { FormDetail, Target, Unit } from '../../../shared/api';
import {
  Badge,
  Button,
  Row,
  SectionCard,
  Text,
} from '../../../shared/components';
import { createStyles } from '../../../shared/theme';
import { compareMeasurements } from '../services/compareMeasurements';
import MeasurementTable from './MeasurementTable';

interface Props extends FormDetail {
  targets: readonly Target[];
}

export default function MeasurementsCard({
  form,
  previousForm,
  targets,
}: Props) {
  const styles = useStyles();
  const { t } = useTranslation('review', { keyPrefix: 'measurements' });
  const [displayUnit, setDisplayUnit] = useState<Unit>();
  const rows = compareMeasurements({
    measurements: form.measurements,
    previousMeasurements: previousForm?.measurements,
    targets,
    displayUnit,
  });
  const { within = 0, outside = 0, missing = 0 } = countBy(rows, 'verdict');
  const otherUnit = rows[0]?.unit === 'in' ? 'cm' : 'in';
  const isUnchanged =
    previousForm?.measurements.length === form.measurements.length &&
    rows.every(row => row.previousValue === null);

  const badges = (
    <Row gap="xs" isWrapping>
      {outside > 0 && (
        <Badge
          tone="overdue"
          icon="alert-circle-outline"
          label={t('outsideCount', { count: outside })}
        />
      )}
      {missing > 0 && (
        <Badge
          tone="overdue"
          icon="help-circle-outline"
          label={t('missingCount', { count: missing })}
        />
      )}
      {within > 0 && outside + missing === 0 && (
        <Badge tone="approved" icon="check" label={t('allWithin')} />
      )}
    </Row>
  );

  return (
    <SectionCard title={t('title')} accessory={badges}>
      {rows.length === 0 ? (
        <Text variant="bodySmall" tone="muted">
          {t('empty')}
        </Text>
      ) : (
        <>
          <MeasurementTable rows={rows} />
          {isUnchanged && (
            <Text variant="caption" tone="muted">
              {t('unchanged')}
            </Text>
          )}
          <Button
            variant="text"
            icon="ruler"
            label={t(`showIn.${otherUnit}`)}
            onPress={() => setDisplayUnit(otherUnit)}
            style={styles.unitButton}
          />
        </>
      )}
    </SectionCard>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  unitButton: { alignSelf: 'flex-start', marginVertical: -spacing.md },
}));
