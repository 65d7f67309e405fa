import { listAlerts } from '../database/alerts';
import { pageOf } from '../database/fragments';
import { readOverview } from '../database/overview';
import type { Day } from '../domain/calendar';
import { api, paging, reading } from './api';

const WORST_SHOWN = 3;

export const { useOverviewQuery, useWorstAlertsQuery, useAlertsInfiniteQuery } =
  api.injectEndpoints({
    endpoints: build => ({
      overview: build.query(reading(readOverview)),
      worstAlerts: build.query(
        reading(async (db, today: Day) => {
          const alerts = await listAlerts(db, today);
          return { worst: alerts.slice(0, WORST_SHOWN), count: alerts.length };
        }),
      ),
      alerts: build.infiniteQuery(
        paging(async (db, today: Day, offset) => pageOf(await listAlerts(db, today), offset)),
      ),
    }),
  });
