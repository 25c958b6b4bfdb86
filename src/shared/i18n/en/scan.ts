export default {
  title: 'Scan',
  hint: 'Point at the garment’s label',
  torchOn: 'Turn torch on',
  torchOff: 'Turn torch off',
  modes: {
    label: 'Scan mode',
    singleScan: 'Open one',
    batchScan: 'Collect several',
  },
  manualEntry: {
    open: 'Enter ID by hand',
    close: 'Use the camera',
    label: 'Product ID',
    hint: 'It is printed next to the QR code on the label.',
    required: 'Enter the product ID.',
    find: 'Find garment',
    add: 'Add',
  },
  batch: {
    count: '{{count}} collected',
    empty: 'Scan one label after another.',
    remove: 'Remove {{productId}}',
    assign_zero: 'Assign garments',
    assign_one: 'Assign {{count}} garment',
    assign_other: 'Assign {{count}} garments',
    discardTitle: 'Leave without assigning?',
    discardMessage: 'What you have collected would need scanning again.',
    discardConfirm: 'Leave',
    discardCancel: 'Keep collecting',
  },
  camera: {
    denied: {
      title: 'Camera access is off',
      message:
        'Seamline uses the camera only to read labels. Allow it, or enter the ID below.',
      action: 'Allow camera',
    },
    blocked: {
      title: 'Camera access is off',
      message:
        'To read labels, allow the camera in your phone’s settings. Or enter the ID below.',
      action: 'Open settings',
    },
    failed: {
      title: 'The camera is not working',
      message: 'Another app may be using it. Try again, or enter the ID below.',
      action: 'Try again',
    },
  },
  createProduct: 'Create product',
  feedback: {
    searching: { title: 'Searching…', message: '{{productId}}' },
    notFound: {
      title: 'Product not found',
      message: 'No garment has the ID {{productId}}.',
    },
    notFoundInDepartment: {
      title: 'Product not found',
      message: 'No garment in your department has the ID {{productId}}.',
    },
    unavailableOffline: {
      title: 'Not available offline',
      message:
        '{{productId}} is not on this phone. Try again when you are online.',
    },
    lookupFailed: {
      title: 'The search did not work',
      message: 'The server could not look up {{productId}}. Try again.',
    },
    added: { title: 'Added', message: '{{productId}} · {{garmentType}}' },
    duplicate: {
      title: 'Already collected',
      message: '{{productId}} · {{garmentType}}',
    },
    batchFull: {
      title: 'Not added',
      message: 'Assign these {{maximum}} garments before you collect more.',
    },
    completed: {
      title: 'Not added',
      message: '{{productId}} needs review first.',
    },
    approved: {
      title: 'Not added',
      message: '{{productId}} is already approved.',
    },
    cancelled: { title: 'Not added', message: '{{productId}} is cancelled.' },
    failedChange: {
      title: 'Not added',
      message: '{{productId}} has an unsent change to retry or discard first.',
    },
  },
} as const;
