export const DEMO_COMPANY = 'Northside Refrigeration';
export const DEMO_PIN = '2468';
export const DEMO_SYNC_CODE = 'TAREB00KDEM0C0DE2468';
