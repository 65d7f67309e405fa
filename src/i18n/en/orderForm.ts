export const orderForm = {
  title: 'New service order',
  continueTitle: 'Add to service order',
  save: 'Save order',
  close: 'Close order',
  saved: 'Service order saved',
  savedOpen: 'Service order saved and kept open',
  closed: 'Service order closed',
  needsLine: 'Scan or choose a cylinder, or keep the order open.',
  noLongerOpen: 'This order is no longer open, so these lines will be saved as a new one.',
  notChecked: 'The lines couldn’t be checked against the journal. What you typed is kept.',
  keepOpen: 'Keep open',
  keepOpenHint: 'More lines can be added later',
  addLine: 'Add another line',

  header: {
    siteDetail: 'Where the work is done',
    needsSite: 'Choose the site that this work was done at.',
    chooseEquipment: 'Choose or add equipment',
    equipmentDetail: 'Optional, to track its leaks',
    dayAndDate: '{{day}}, {{date}}',
    when: 'Date and time',
    addNotes: 'add notes',
    technician: 'Technician',
    notes: 'Notes',
    notesPlaceholder: 'What you found, what you did',
  },

  line: {
    name: 'Line {{number, digits}}',
    remove: 'Remove line {{number, digits}}',
    kind: 'Charge or recovery',
    charge: 'Charge',
    recover: 'Recovery',
    scan: 'Scan tag',
    choose: 'Choose cylinder',
    scanAnother: 'Scan another cylinder',
    left: '{{lb, lb}} left',
    room: 'room for {{lb, lb}}',
    stopAt: 'Stop at {{reading}} on the scale',
    pounds: '{{lb, lb}}',
    measureBy: 'How it was measured',
    scale: 'Before and after',
    amount: 'Amount',
    before: 'Before',
    after: 'After',
    book: 'Book: {{grossLb, lb}}',
    leak: 'Leak',
    leakHint: 'This gas replaces a leak loss',
    disposal: 'Equipment is being disposed of',
    disposalHint: 'Counts in the federal monthly total',
  },

  result: {
    moved: '{{lb, lb}} {{how}}',
    left: '{{lb, lb}} will be left',
    room: '{{lb, lb}} of room left',
    awaiting_scale: 'Waiting for the scale’s reading',
    awaiting_amount: 'Waiting for the amount',
  },

  notice: {
    putBack:
      'This is recovered gas. It may only go back into the same owner’s equipment (40\u00a0CFR\u00a082.156(h)).',
    dotExpired:
      'The DOT test on {{tag}} expired on {{date, day}}. It must be retested before it is filled.',
    confirmExpired: 'It was filled anyway',
    confirmExpiredHint: 'The journal records what happened',
    beforeTagging: 'This is dated before {{tag}} was tagged, so it changes today’s balance too.',
    lighter:
      'Before is {{lb, lb}} less than the book. The scale counts, and the difference will show as unaccounted.',
    heavier:
      'Before is {{lb, lb}} more than the book. The scale counts, and the difference will show as unaccounted.',
    gap: 'The weighing of {{date, day}} at {{time}} left exactly {{lb, lb}} unaccounted.',
    beforeWeighing: 'This line is dated just before the weighing whose gap it fills.',
    switched: '{{tag}} will be switched to {{gas}}. Change its label too.',
    asMixed: 'This gas is logged as MIXED, so it can only be sent for reclamation.',
  },

  way: {
    useBook: 'Use the book’s {{grossLb, lb}}',
    beforeWeighing: 'This happened before that weighing',
    useRemaining: 'Use the remaining {{lb, lb}}',
    weigh: 'Weigh this cylinder',
    swap: 'Swap them',
    switchGas: 'Switch {{tag}} to {{gas}}',
    asMixed: 'Log the gas as MIXED',
    another: 'Choose another cylinder',
    undo: 'Undo',
  },

  weighedAfter: {
    title: 'Was the charge already made?',
    body: 'If the gas had left the cylinder when you weighed it, that reading becomes this line’s After.',
    confirm: 'Already made',
    cancel: 'Not yet',
  },

  total: { name: 'Total', none: 'No lines', unit: 'lb {{how}}' },

  draft: {
    title: 'Unfinished service order',
    body: 'Tarebook was closed before this order was saved. Finish it, or discard it to start another.',
    resumeIt: 'Resume it',
    discard: 'Discard it',
  },
} as const;
