import { useTranslation } from 'react-i18next';
import { Button, Card, Grid, IconLabel, IdTag, Row, Text } from '../components';
import { formatTimestamp } from '../i18n';
import type { PendingChange } from '../sync';
import ChangeSummary from './ChangeSummary';
import { useChangeCardViewModel } from './useChangeCardViewModel';

interface Props {
  change: PendingChange;
}

/** A queued change with its state, Retry and Discard. */
export default function ChangeCard({ change }: Props) {
  const { t } = useTranslation(['sync', 'common']);
  const model = useChangeCardViewModel(change);
  return (
    <Card stripeTone={model.isFailed ? 'overdue' : 'pendingSync'}>
      <Row justify="space-between" isWrapping>
        <IdTag id={change.productId} />
        <Text variant="caption" tone="muted">
          {formatTimestamp(change.createdAt)}
        </Text>
      </Row>
      <ChangeSummary change={change} />
      <IconLabel
        icon={model.isFailed ? 'cloud-alert-outline' : 'cloud-upload-outline'}
        tone={model.isFailed ? 'danger' : 'secondary'}
        label={model.stateDescription}
      />
      <Grid>
        <Button
          isCompact
          variant="dangerSecondary"
          label={t('discard.action')}
          onPress={model.discard}
        />
        {model.canRetry && (
          <Button
            isCompact
            variant="secondary"
            icon="refresh"
            label={t('common:actions.retry')}
            onPress={model.retry}
          />
        )}
      </Grid>
    </Card>
  );
}
