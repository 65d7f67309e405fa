import { configureStore } from '@reduxjs/toolkit';
import type { Journal } from '../services/journal';
import { api, type StoreExtra } from './api';
import { phoneSlice, phoneStateOf } from './phone';

export const createStore = (journal: Journal) =>
  configureStore({
    reducer: { [api.reducerPath]: api.reducer, phone: phoneSlice.reducer },
    preloadedState: { phone: phoneStateOf(journal) },
    middleware: defaults =>
      defaults({
        thunk: { extraArgument: { journal } satisfies StoreExtra },
        // Both walk every cached row on every action, and the rows come from SQLite as plain data.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(api.middleware),
    // Reads take a few milliseconds, so waiting a frame to show each would be most of their cost.
    enhancers: defaults => defaults({ autoBatch: { type: 'tick' } }),
  });

export type Store = ReturnType<typeof createStore>;
