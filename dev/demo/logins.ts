export const DEMO_COMPANY = 'Northside Refrigeration';
export const DEMO_PIN = '2468';
