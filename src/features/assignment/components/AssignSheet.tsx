import type { AssignOptions } from '../viewmodels/useAssignViewModel';
import OpenAssignSheet from './OpenAssignSheet';

interface Props extends AssignOptions {
  isOpen: boolean;
}

/** A closed sheet holds no state and computes no workloads. */
export default function AssignSheet({ isOpen, ...options }: Props) {
  return isOpen ? <OpenAssignSheet {...options} /> : null;
}
