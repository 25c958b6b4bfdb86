import { useTranslation } from 'react-i18next';
import {
  Banner,
  Button,
  Grid,
  ScreenLayout,
  Text,
} from '../../../shared/components';
import { ProductFilterBar } from '../../jobs';
import CountTiles from '../components/CountTiles';
import MenuSheet from '../components/MenuSheet';
import ReviewSummary from '../components/ReviewSummary';
import SetupCard from '../components/SetupCard';
import WorkloadCard from '../components/WorkloadCard';
import { useDashboardViewModel } from '../viewmodels/useDashboardViewModel';

export default function DashboardScreen() {
  const { t } = useTranslation(['dashboard', 'common', 'jobs']);
  const model = useDashboardViewModel();
  const { sync, summary, setupStep, menu } = model;

  return (
    <>
      <ScreenLayout
        title={t('title')}
        subtitle={model.syncLabel}
        subtitleIcon={sync.isLive ? 'cloud-check-outline' : 'cloud-outline'}
        leadingAction={null}
        actions={[
          {
            icon: 'magnify',
            label: t('common:actions.search'),
            onPress: model.openSearch,
          },
          {
            icon: 'bell-outline',
            label: t('notifications'),
            count: model.unreadCount,
            onPress: model.openNotifications,
          },
          { icon: 'menu', label: t('menu.title'), onPress: menu.open },
        ]}
        headerCard={
          sync.isLoaded &&
          !setupStep && (
            <ReviewSummary
              count={summary.counts.completed}
              oldestCompletedAt={summary.oldestCompletedAt}
              onStart={model.startReview}
            />
          )
        }
        isFetching={sync.isLoaded && sync.isSyncing}
        isLoading={!sync.isLoaded && !model.error}
        error={model.error}
        onRefresh={sync.refresh}
        footer={
          <Grid>
            <Button
              variant="secondary"
              icon="format-list-bulleted"
              label={t('jobs')}
              onPress={model.openJobs}
            />
            <Button
              variant={setupStep ? 'secondary' : 'primary'}
              icon="qrcode-scan"
              label={t('scan')}
              onPress={model.openScan}
            />
          </Grid>
        }
      >
        {setupStep ? (
          <>
            <SetupCard
              currentStep={setupStep}
              onOpenStep={model.openSetupStep}
            />
            <Text variant="bodySmall" tone="muted" align="center">
              {t('jobs:empty.noJobs')}
            </Text>
          </>
        ) : (
          <>
            <ProductFilterBar
              filters={model.filters}
              rows={model.rows}
              onChange={model.setFilters}
            />
            {summary.needsReassigningCount > 0 && (
              <Banner
                tone="warning"
                icon="account-alert-outline"
                message={t('reassign.message', {
                  count: summary.needsReassigningCount,
                })}
                action={{
                  label: t('reassign.action'),
                  onPress: model.startReassigning,
                }}
              />
            )}
            <CountTiles counts={summary.counts} onPress={model.openStatus} />
            <WorkloadCard
              workloads={summary.workloads}
              notice={model.workloadNotice}
              onPressEmployee={model.openEmployeeJobs}
              onAddEmployee={
                model.canManageStaff && !model.hasEmployees
                  ? () => model.openSetupStep('employee')
                  : undefined
              }
            />
          </>
        )}
      </ScreenLayout>
      <MenuSheet isOpen={menu.isOpen} onClose={menu.close} />
    </>
  );
}
