export default {
  tagline: 'Every garment, from cutting table to sign-off',
  server: {
    title: 'Find your workshop',
    message:
      'Enter the address of your workshop’s Seamline server. Your administrator has it.',
    label: 'Server address',
    placeholder: 'seamline.example.com',
    submit: 'Continue',
    change: 'Change',
    changeLabel: 'Change server address',
    errors: {
      invalid: 'Enter an address such as seamline.example.com.',
      insecure:
        'The address must start with https://, so that your data travels encrypted.',
      notFound:
        'No Seamline server answered at this address. Check it and your connection.',
    },
  },
  email: {
    title: 'Sign in',
    message: 'We will e-mail you a six-digit code.',
    label: 'E-mail',
    submit: 'Send code',
    invalid: 'Enter an e-mail address such as name@example.com.',
  },
  code: {
    title: 'Check your e-mail',
    message: 'Enter the six-digit code we sent to',
    label: 'Six-digit code',
    submit: 'Sign in',
    incomplete: 'Enter all six digits.',
    tooManyAttempts: 'Too many tries with this code. Ask for a new one.',
    changeEmail: 'Change e-mail',
    resend: 'Resend code',
    resendIn: 'Resend in {{count}} s',
    resent: 'A new code is on its way.',
  },
  noAccess: {
    title: 'No access to the manager app',
    message:
      'This account is inactive or has no role. Ask your administrator for access.',
    action: 'Use another e-mail',
  },
  sessionExpired: 'Your session has ended. Sign in again.',
  unsent: {
    notice_one:
      '{{count}} change is waiting. It is sent when {{email}} signs in.',
    notice_other:
      '{{count}} changes are waiting. They are sent when {{email}} signs in.',
    confirmTitle: 'Sign in as someone else?',
    confirmMessage_one:
      'This removes {{count}} unsent change made by {{email}}.',
    confirmMessage_other:
      'This removes {{count}} unsent changes made by {{email}}.',
    confirm: 'Continue',
  },
  signOut: {
    action: 'Sign out',
    confirmTitle_one: 'Sign out with {{count}} unsent change?',
    confirmTitle_other: 'Sign out with {{count}} unsent changes?',
    confirmMessage:
      'Unsent changes stay on this phone until you sign in again. If someone else signs in first, they are lost.',
  },
} as const;
