export default {
  offline: {
    title: 'Offline.',
    message: 'Showing saved records.',
    pending_one: '{{count}} change will sync later.',
    pending_other: '{{count}} changes will sync later.',
  },
  failed: {
    badge: 'Not sent',
    banner_one: '{{count}} change could not be sent.',
    banner_other: '{{count}} changes could not be sent.',
    view: 'View',
  },
  notSaved:
    'The change was not saved. Free some space on this phone and try again.',
  noLongerApplies: 'Nothing was changed: the garment has moved on.',
  undoTooLate: 'Too late to undo: the decision is already on its way.',
  unknownAssignee: 'someone no longer listed',
  change: {
    assign: 'Assign to {{name}}',
    reassign: 'Reassign to {{name}}',
    pause: 'Pause',
    resume: 'Resume',
    approve: 'Approve',
    reject: 'Reject',
  },
  state: {
    offline: 'Waiting for a connection',
    sending: 'Sending',
    blocked: 'Waiting for the change before it',
    retrying: 'Refused {{attempts}} of {{maximum}} times. {{reason}}',
  },
  discard: {
    action: 'Discard',
    title: 'Discard this change?',
    message:
      '“{{change}}” will not be sent for {{productId}}, nor will your later changes to it.',
    tooLate: 'This change is already being sent.',
  },
  storageFailed: {
    title: 'Your unsent changes could not be read',
    message:
      'Nothing has been removed. Try again, and restart the phone if that does not help.',
    discard: 'Continue without them',
    confirmTitle: 'Remove the unsent changes?',
    confirmMessage:
      'Changes that never reached the server will be lost. Everything else is safe.',
    confirm: 'Remove',
  },
} as const;
