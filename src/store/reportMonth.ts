import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ReportPeriod } from '../database/reports/month';
import { monthOf, type Month } from '../domain/calendar';
import { useToday } from './phone';
import { useAppSelector } from './useStore';

/** The month carries from one report to the next. Until one is picked, it is the present one. */
export const reportMonthSlice = createSlice({
  name: 'reportMonth',
  initialState: (): Month | null => null,
  reducers: { reportMonthPicked: (_month, { payload }: PayloadAction<Month>) => payload },
});

export const { reportMonthPicked } = reportMonthSlice.actions;

export function useReportPeriod(): ReportPeriod {
  const today = useToday();
  return { month: useAppSelector(state => state.reportMonth) ?? monthOf(today), today };
}
