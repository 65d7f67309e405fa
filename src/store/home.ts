import { listAlerts } from '../database/alerts';
import { pageOf } from '../database/fragments';
import { readOverview } from '../database/overview';
import type { Day } from '../domain/calendar';
import { api, createPagedEndpoint, createReadEndpoint } from './api';

const WORST_SHOWN = 3;

export const { useOverviewQuery, useWorstAlertsQuery, useAlertsInfiniteQuery } =
  api.injectEndpoints({
    endpoints: build => ({
      overview: build.query(createReadEndpoint(readOverview)),
      worstAlerts: build.query(
        createReadEndpoint(async (db, today: Day) => {
          const alerts = await listAlerts(db, today);
          return { worst: alerts.slice(0, WORST_SHOWN), count: alerts.length };
        }),
      ),
      alerts: build.infiniteQuery(
        createPagedEndpoint(async (db, today: Day, offset) =>
          pageOf(await listAlerts(db, today), offset),
        ),
      ),
    }),
  });
