import type { KeyValueStore } from '../../src/platform';

export const browserStorage = (home: string): KeyValueStore => ({
  getItem: key => Promise.resolve(localStorage.getItem(`${home}/${key}`)),
  setItem: (key, value) => Promise.resolve(localStorage.setItem(`${home}/${key}`, value)),
  removeItem: key => Promise.resolve(localStorage.removeItem(`${home}/${key}`)),
});
