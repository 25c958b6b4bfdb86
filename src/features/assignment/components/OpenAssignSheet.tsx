import { ListSheet } from '../../../shared/components';
import { isAssignedTo } from '../services/assignmentRequests';
import type { Candidate } from '../services/candidates';
import {
  useAssignViewModel,
  type AssignOptions,
} from '../viewmodels/useAssignViewModel';
import AssignEmptyState from './AssignEmptyState';
import AssignFooter from './AssignFooter';
import CandidateControls from './CandidateControls';
import CandidateRow from './CandidateRow';
import SelectionNotices from './SelectionNotices';

export default function OpenAssignSheet(options: AssignOptions) {
  const model = useAssignViewModel(options);
  const { picker, rows } = model;
  const isReady = model.isLoaded && rows.length > 0;

  function renderCandidate(candidate: Candidate) {
    const { assigneeId } = candidate;
    const share = picker.shares.find(item => item.assigneeId === assigneeId);
    return (
      <CandidateRow
        candidate={candidate}
        role={picker.mode === 'distribute' ? 'checkbox' : 'radio'}
        isSelected={picker.selectedCandidates.includes(candidate)}
        isCurrentAssignee={rows.every(row => isAssignedTo(row, assigneeId))}
        share={share}
        onSelect={picker.selectCandidate}
      />
    );
  }

  return (
    <ListSheet
      isOpen
      onClose={options.onClose}
      title={model.title}
      subtitle={model.subtitle}
      listHeader={
        isReady && (
          <>
            <SelectionNotices model={model} />
            <CandidateControls picker={picker} />
          </>
        )
      }
      items={isReady ? picker.visibleCandidates : []}
      getKey={candidate => candidate.assigneeId}
      renderItem={renderCandidate}
      empty={<AssignEmptyState model={model} />}
      footer={isReady && model.isFooterShown && <AssignFooter model={model} />}
    />
  );
}
