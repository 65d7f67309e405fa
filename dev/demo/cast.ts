// The people, places and prices are all made up. Weights are in lb and prices in dollars here.

export const OFFICE = 'Lee Carter';

export const CREW = [
  { technician: 'Marcus Bell', truck: 'Truck 1' },
  { technician: 'Dana Ruiz', truck: 'Truck 2' },
  { technician: 'Priya Shah', truck: 'Truck 3' },
  { technician: 'Tom Okafor', truck: 'Truck 5' },
] as const;

export const SUPPLIERS = {
  jugs: {
    name: 'Coastal HVAC Supply',
    returnLocation: '880 Industrial Way, counter 2',
    rentalDays: 30,
  },
  rentals: { name: 'Depot Gas & Cylinder', returnLocation: '14 Depot Rd', rentalDays: 60 },
  bank: { name: 'Tri-County Reclaim', returnLocation: '52 Foundry St, dock B', rentalDays: 90 },
};

/** What each gas sells for, what it costs, and the jug that it comes in. */
export const GASES = {
  r410a: { price: 60, cost: 14, jugLb: 25, tareLb: 10 },
  r22: { price: 125, cost: 42, jugLb: 30, tareLb: 7.5 },
  r134a: { price: 45, cost: 9.5, jugLb: 30, tareLb: 7 },
  r404a: { price: 72, cost: 21, jugLb: 24, tareLb: 7.5 },
  r448a: { price: 58, cost: 16.5, jugLb: 25, tareLb: 8 },
  r454b: { price: 85, cost: 27, jugLb: 20, tareLb: 9.5 },
};

export type Gas = keyof typeof GASES;

type Unit = [name: string, systemType: string, gas: Gas, fullChargeLb: number];

export const SITES: { name: string; address: string; notes?: string; units: Unit[] }[] = [
  {
    name: 'Elm Dental',
    address: '220 Elm St',
    notes: 'Roof hatch is in the storeroom. Ask at the front desk for the key.',
    units: [
      ['RTU-1', 'Rooftop unit', 'r410a', 12],
      ['Lab split', 'Split system', 'r22', 7.5],
    ],
  },
  {
    name: 'Harbor Market',
    address: '41 Pier Ave',
    notes: 'Use the loading dock before 9 am.',
    units: [
      ['Rack A', 'Supermarket rack', 'r448a', 420],
      ['Walk-in freezer', 'Walk-in freezer', 'r404a', 28],
      ['RTU-2', 'Rooftop unit', 'r410a', 24],
    ],
  },
  {
    name: 'Lakeview School',
    address: '9 Shore Dr',
    notes: 'Sign in at the main office.',
    units: [
      ['Gym RTU', 'Rooftop unit', 'r410a', 32],
      ['Kitchen cooler', 'Walk-in cooler', 'r134a', 14],
    ],
  },
  {
    name: 'Café Montréal',
    address: '118 Canal St',
    units: [['Walk-in cooler', 'Walk-in cooler', 'r404a', 11]],
  },
  {
    name: 'Birchwood Apartments',
    address: '700 Birchwood Ln',
    units: [
      ['Lobby heat pump', 'Heat pump', 'r454b', 13.5],
      ['Building B condenser', 'Split system', 'r22', 16],
    ],
  },
  {
    name: 'St. Anne’s Hospital',
    address: '1 Mercy Plaza',
    notes: 'Badge from security, east entrance.',
    units: [
      ['Chiller 1', 'Chiller', 'r134a', 640],
      ['Pharmacy split', 'Split system', 'r410a', 9],
    ],
  },
  {
    name: 'Grand Avenue Cinema',
    address: '355 Grand Ave',
    units: [['Screen 1 RTU', 'Rooftop unit', 'r410a', 38]],
  },
  {
    name: 'Pinecrest Brewing',
    address: '27 Mill Race Rd',
    units: [['Glycol chiller', 'Chiller', 'r448a', 46]],
  },
  {
    name: 'Oakridge Bank',
    address: '12 Court Sq',
    units: [['Branch heat pump', 'Heat pump', 'r454b', 15]],
  },
  {
    name: 'Sunrise Diner',
    address: '4410 Route 9',
    units: [['Dining room RTU', 'Rooftop unit', 'r22', 18]],
  },
  {
    name: 'Metro Cold Storage',
    address: '90 Terminal Rd',
    units: [['Dock freezer', 'Walk-in freezer', 'r448a', 180]],
  },
  {
    name: 'Westgate Offices',
    address: '2 Westgate Blvd',
    units: [['Third floor VRF', 'VRF system', 'r410a', 64]],
  },
];
