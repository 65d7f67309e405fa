import { CREW } from './demo/cast';

export const SECOND_PHONE = 'second';

const LAST_COMPANY = 'demoCompanyId';

const servedCompanyId = import.meta.env.VITE_DEMO_COMPANY_ID as string | undefined;
if (servedCompanyId) localStorage.setItem(LAST_COMPANY, servedCompanyId);

/** The demo company on the server. It is remembered, so its phones open without the server too. */
export const demoCompanyId = localStorage.getItem(LAST_COMPANY);

export const hasNoServer = !!import.meta.env.VITE_NO_SERVER;

/** The two phones that start out in the demo company. Any other is a fresh install. */
export const technicianOn = (phone: string | null) =>
  phone === null ? CREW[1].technician : phone === SECOND_PHONE ? CREW[0].technician : null;
