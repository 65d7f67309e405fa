export const settings = {
  title: 'Settings',
  notSet: 'Not set yet',
  phone: {
    title: 'This phone',
    technician: 'Technician name',
    appearance: 'Appearance',
    appearances: { system: 'System', light: 'Light', dark: 'Dark' },
  },
  company: {
    title: 'Company',
    name: 'Company name',
    nameHint: 'It heads Home and the compliance report.',
  },
  pin: {
    title: 'Manager PIN',
    none: 'Not set. Create one to edit and void',
    change: 'Change the PIN',
    unlock: 'Unlock manager actions',
    unlockDetail: 'For five minutes',
    lock: 'Lock now',
    lockDetail: 'Edits and voids will ask for the PIN again',
    locked: 'Locked',
    unlocked: 'Unlocked',
    saved: 'Manager PIN set',
  },
  prices: {
    title: 'Refrigerant prices',
    cost: 'Cost {{cost, money}} per lb',
    noCost: 'No cost set',
    perLb: 'per lb',
  },
} as const;
