import { AssignSheet } from '../../assignment';
import CameraLayout from '../components/CameraLayout';
import ManualEntryLayout from '../components/ManualEntryLayout';
import { useScanViewModel } from '../viewmodels/useScanViewModel';

export default function ScanScreen() {
  const model = useScanViewModel();
  return (
    <>
      {model.isManualEntryShown ? (
        <ManualEntryLayout model={model} />
      ) : (
        <CameraLayout model={model} />
      )}
      <AssignSheet
        rows={model.batchRows}
        isOpen={model.assignSheet.isOpen}
        onClose={model.assignSheet.close}
        onAssigned={model.clearBatch}
        onDepartmentAssigned={model.removeRows}
      />
    </>
  );
}
