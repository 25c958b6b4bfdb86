import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Banner,
  Column,
  IconButton,
  ListLayout,
  Row,
  SearchField,
} from '../../../shared/components';
import { useIsShortWindow } from '../../../shared/hooks';
import { AssignSheet } from '../../assignment';
import JobCard from '../components/JobCard';
import ProductFilterBar from '../components/ProductFilterBar';
import SectionHeader from '../components/SectionHeader';
import SelectionFooter from '../components/SelectionFooter';
import StatusChips from '../components/StatusChips';
import { MAXIMUM_QUERY_LENGTH } from '../services/historyQuery';
import {
  getItemKey,
  isSectionHeader,
  type ListItem,
} from '../services/listItems';
import { useJobListViewModel } from '../viewmodels/useJobListViewModel';

export default function JobListScreen() {
  const { t } = useTranslation('jobs');
  const model = useJobListViewModel();
  const { criteria, selection, assignSheet, today } = model;
  const isShortWindow = useIsShortWindow();

  function renderItem(item: ListItem): ReactElement {
    return isSectionHeader(item) ? (
      <SectionHeader
        section={item.section}
        rowCount={item.rowCount}
        today={today}
      />
    ) : (
      <JobCard
        row={item}
        staff={model.staff}
        today={today}
        isSelected={selection.isSelected(item)}
        onPress={model.pressRow}
        onLongPress={selection.toggle}
      />
    );
  }

  const searchControls = (
    <>
      <Row>
        <Column isFlexible>
          <SearchField
            label={t('search')}
            placeholder={t(isShortWindow ? 'shortSearch' : 'search')}
            value={criteria.queryText}
            onChangeText={criteria.setQueryText}
            maxLength={MAXIMUM_QUERY_LENGTH}
            autoFocus={model.focusesSearch}
          />
        </Column>
        <IconButton {...model.scanAction} variant="tonal" />
      </Row>
      <StatusChips status={criteria.status} onChange={criteria.setStatus} />
    </>
  );

  const header: Pick<
    ComponentProps<typeof ListLayout>,
    'title' | 'subtitle' | 'leadingAction' | 'actions'
  > = selection.isSelecting
    ? {
        title: t('selection.count', { count: selection.selectedRows.length }),
        subtitle: t('selection.hint'),
        leadingAction: {
          icon: 'close',
          label: t('selection.stop'),
          onPress: selection.stop,
        },
      }
    : {
        title: t('title'),
        subtitle: model.subtitle,
        actions: model.headerActions,
      };

  return (
    <ListLayout
      {...header}
      isFetching={model.isSyncing}
      toolbar={!isShortWindow && searchControls}
      listHeader={
        <>
          {isShortWindow && searchControls}
          <ProductFilterBar
            filters={criteria.filters}
            rows={model.knownRows}
            onChange={criteria.setFilters}
          />
          {criteria.isRecentOnly && (
            <Banner
              icon="history"
              message={t('history.recentOnly')}
              action={{
                label: t('history.showEarlier'),
                onPress: criteria.showEarlier,
              }}
            />
          )}
          {model.isHistoryOffline && (
            <Banner icon="history" message={t('history.offline')} />
          )}
        </>
      }
      items={model.items}
      getKey={getItemKey}
      getItemType={item => (isSectionHeader(item) ? 'header' : 'row')}
      renderItem={renderItem}
      scrollResetKey={JSON.stringify([
        criteria.filters,
        criteria.status,
        criteria.query,
      ])}
      empty={model.emptyState}
      isLoading={model.isLoading}
      isLoadingMore={model.isLoadingMore}
      error={model.error}
      onRefresh={model.refresh}
      onEndReached={model.loadMore}
      footer={
        selection.isSelecting && (
          <SelectionFooter selection={selection} onAssign={assignSheet.open} />
        )
      }
    >
      <AssignSheet
        rows={selection.selectedRows}
        isOpen={assignSheet.isOpen}
        onClose={assignSheet.close}
        onAssigned={selection.stop}
      />
    </ListLayout>
  );
}
