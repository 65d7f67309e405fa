/** Why a save was refused. Each names the numbers and the way out. */
export const refusals = {
  failed:
    'That didn’t save, and the journal is as it was. Check that the phone has free storage, then try again.',
  invalid: 'This can’t be stored as it is. Check it and try again.',
  notFound: 'That record isn’t on this phone. Sync, then try again.',
  recordDeleted: '{{name}} has been deleted. A manager can restore it.',
  futureDate: 'Work can’t be dated in the future.',
  futureTime: 'That time hasn’t come yet today. Check the date, or leave the time blank for now.',
  tooManyLines: 'At most {{most}} lines can be saved at once.',
  alreadySaved: 'This has already been saved.',
  nothingChanged: 'Nothing has been changed yet.',

  needsTechnician: 'Enter your name first.',
  needsPin: 'This needs the manager PIN.',
  noPinYet: 'No manager PIN has been set yet.',
  notAPin: 'Use 4 to 8 digits.',
  wrongPin: 'That isn’t the PIN.',
  pinWait: 'Too many wrong tries. Wait, then try again.',

  tagTaken: 'Tag already on cylinder {{tag}}',
  tagOnDeleted:
    'Tag already on cylinder {{tag}}, which was deleted. Restore it, or use another tag.',
  tagRepeated: 'Tag {{tag}} is already on line {{line}}.',
  typeIsFixed: '{{tag}} has charges or recoveries, so its type can’t change.',
  rentalNeedsSupplier: 'Choose who it is rented from.',
  returnNeedsSupplier: 'Choose who it goes back to.',
  alreadyThere: '{{tag}} is already there.',
  sameGas: '{{tag}} is already set to {{gas}}.',
  shipmentTooLarge: '{{lb, lb}} is more than {{tag}} holds. Its capacity is {{capacityLb, lb}}.',
  dueBeforeDelivery: 'It can’t be due back before it arrived on {{date, day}}. Check the year.',
  deliveryIsEmpty: 'Add at least one cylinder.',
  notARefrigerantCode: 'Use the refrigerant’s number with its letter, such as R-407A.',
  refrigerantExists: '{{code}} is already in the list.',

  orderIsEmpty: 'Add a line, or keep the order open.',
  orderNotOpen: 'This order is no longer open. Start a new one for more work.',
  orderIsOpen: 'The {{date, day}} service order at {{site}} is still open. Close it first.',
  nothingMoved: 'The amount must be more than zero.',
  sameWeights: 'Before and after are the same, so no gas moved.',
  swapped_charge:
    'A charge makes the cylinder lighter, but {{afterGrossLb, weight}} is more than {{beforeGrossLb, weight}}. Are the weights swapped?',
  swapped_recover:
    'A recovery makes the cylinder heavier, but {{afterGrossLb, weight}} is less than {{beforeGrossLb, weight}}. Are the weights swapped?',
  dotExpired: 'Turn this on to save, or use another cylinder.',
  equipmentTakesOtherGas: '{{name}} takes {{heldGas}}, and this line is {{gas}}.',

  alreadyVoided: 'This has already been voided.',
  firstEntry: 'This is the first entry of {{tag}}. Correct it, or delete the cylinder.',

  // A fault in the entry being written.
  usedWhileAway:
    '{{tag}} wasn’t on hand at that time on {{date, day}}. Check the date and time, or receive it first.',
  receivedWhileHere:
    '{{tag}} was still on hand on {{date, day}}. Record its return first, or check the date.',
  receivedWhileRetired:
    '{{tag}} has been retired, so it can’t be received. A manager can void its retirement.',
  wrongGas: 'This line is {{gas}}, but {{tag}} holds {{heldGas}}.',
  notRecoveryCylinder: '{{tag}} isn’t a recovery cylinder. Recovered gas can only go into one.',
  mixedPutBack: '{{tag}} holds mixed gas, which can’t go into equipment. Send it for reclamation.',
  belowTare: '{{readingLb, lb}} is less than the tare of {{tareLb, lb}}. Check the reading.',
  readingTooHigh:
    '{{readingLb, lb}} is too heavy for a tare of {{tareLb, lb}} and a capacity of {{capacityLb, lb}}. Check the reading.',
  belowZero: '{{tag}} has only {{allowedLb, lb}} left, so {{lb, lb}} can’t be charged from it.',
  overLimit:
    '{{tag}} has room for only {{allowedLb, lb}}, so {{lb, lb}} would overfill it. Put the rest in another cylinder.',
  gasChangedWhileHolding:
    '{{tag}} still holds {{netLb, lb}} of {{heldGas}}. Its gas can change only while it is empty.',
  recoveredGasDiscarded:
    '{{tag}} holds {{netLb, lb}} of recovered gas. Send it for reclamation first.',

  // A fault that the change would cause in another entry.
  upsets_usedWhileAway:
    '{{tag}} would not have been on hand for its {{entry}} of {{date, day}}. Check the date, or correct that entry first.',
  upsets_receivedWhileHere:
    '{{tag}} would still have been on hand at its {{entry}} of {{date, day}}. Check the date, or correct that entry first.',
  upsets_receivedWhileRetired:
    '{{tag}} has a {{entry}} of {{date, day}}, so it can’t have been retired before then. Check the date.',
  upsets_wrongGas:
    'The {{entry}} of {{date, day}} is {{gas}}, but {{tag}} would then hold {{heldGas}}. Void that entry first.',
  upsets_notRecoveryCylinder:
    'The {{entry}} of {{date, day}} needs {{tag}} to be a recovery cylinder.',
  upsets_mixedPutBack:
    'The {{entry}} of {{date, day}} would then put mixed gas from {{tag}} into equipment.',
  upsets_belowTare:
    'The {{entry}} of {{date, day}} read {{readingLb, lb}}, which is less than a tare of {{tareLb, lb}}.',
  upsets_readingTooHigh:
    'The {{entry}} of {{date, day}} read {{readingLb, lb}}, too heavy for a tare of {{tareLb, lb}} and a capacity of {{capacityLb, lb}}.',
  upsets_belowZero:
    'The {{entry}} of {{date, day}} would then overdraw {{tag}} by {{excessLb, lb}}. Check the figures, or correct that entry first.',
  upsets_overLimit:
    'The {{entry}} of {{date, day}} would then overfill {{tag}} by {{excessLb, lb}}. Check the figures, or correct that entry first.',
  upsets_gasChangedWhileHolding:
    '{{tag}} would still hold {{netLb, lb}} of {{heldGas}} at its {{entry}} of {{date, day}}. Correct or void that entry first.',
  upsets_recoveredGasDiscarded:
    '{{tag}} would still hold {{netLb, lb}} of recovered gas at its {{entry}} of {{date, day}}. Correct or void that entry first.',

  // Joining a company.
  join_badCode: 'Sync code not recognised. Check it, or ask the office for the current one.',
  join_throttled: 'Too many wrong codes. Check this one, then try again in a minute.',
  join_unreachable: 'Can’t reach {{host}}. Check the signal and the server address.',
  join_timeout: '{{host}} didn’t answer in time. Try again with a better signal.',
  join_serverDown: '{{host}} is having trouble. Try again in a few minutes.',
  join_strangeReply:
    '{{host}} didn’t answer as a Tarebook server does. Check the address, or sign in to this Wi-Fi.',
  join_changesWaiting:
    'That code is for {{company}}, and this phone has changes that its present company hasn’t received. Sync them first.',
} as const;
