export const gates = {
  technician: {
    title: 'Who is logging this?',
    changeTitle: 'Technician name',
    body: 'Your name goes on each entry made on this phone.',
    label: 'Your name',
    submit: 'Continue',
  },
  unlock: {
    title: 'Manager PIN',
    body: 'Edits, voids, suppliers and prices stay unlocked for five minutes.',
    label: 'PIN',
    submit: 'Unlock',
    waitSeconds_one: 'Too many wrong tries. Try again in {{count}} second.',
    waitSeconds_other: 'Too many wrong tries. Try again in {{count}} seconds.',
    waitMinutes: 'Too many wrong tries. Try again in {{count}} minutes.',
  },
  newPin: {
    createTitle: 'Create a manager PIN',
    changeTitle: 'Change the manager PIN',
    body: 'One PIN for the whole company, 4 to 8 digits. It guards edits, voids, suppliers and prices.',
    label: 'New PIN',
    repeat: 'Type it again',
    mismatch: 'The two PINs differ.',
    submit: 'Set PIN',
  },
} as const;
