import { configureStore } from '@reduxjs/toolkit';
import { api, type StoreExtra } from './api';
import { phoneSlice, phoneStateOf } from './phone';
import { reportMonthSlice } from './reportMonth';
import { syncSlice } from './sync';

export const createStore = (extra: StoreExtra) =>
  configureStore({
    reducer: {
      [api.reducerPath]: api.reducer,
      phone: phoneSlice.reducer,
      reportMonth: reportMonthSlice.reducer,
      sync: syncSlice.reducer,
    },
    preloadedState: { phone: phoneStateOf(extra.journal), sync: extra.sync.status },
    middleware: defaults =>
      defaults({
        thunk: { extraArgument: extra },
        // Both walk every cached row on every action, and the rows come from SQLite as plain data.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(api.middleware),
    // Reads take a few milliseconds, so waiting a frame to show each would be most of their cost.
    enhancers: defaults => defaults({ autoBatch: { type: 'tick' } }),
  });

export type Store = ReturnType<typeof createStore>;
