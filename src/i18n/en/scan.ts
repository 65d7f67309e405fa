export const scan = {
  title: 'Scan',
  aim: 'Point at the cylinder’s tag',
  torchOn: 'Turn the torch on',
  torchOff: 'Turn the torch off',
  denied: {
    title: 'The camera is switched off',
    body: 'Tarebook needs the camera to read barcodes. It takes no photos. Allow it in the phone’s settings, or type the code in.',
    action: 'Open settings',
  },
  unavailable: {
    title: 'No camera to scan with',
    body: 'Tarebook reads barcodes with the camera, and can’t use one on this device just now. Type the code in instead.',
  },
  manual: {
    prompt: 'Can’t read the tag?',
    label: 'Tag',
    placeholder: 'Type it here',
    find: 'Find',
  },
  recent: 'Recently used',
  matching: 'On hand',
  unknown: {
    title: 'New tag',
    body: 'No cylinder in the journal has this tag.',
    tag: 'Tag a new cylinder',
    again: 'Scan again',
    similar: 'Did you mean',
  },
} as const;
