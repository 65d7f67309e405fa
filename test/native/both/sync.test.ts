import axios from 'axios';
import { sync } from '../../../src/native/sync';

afterEach(() => jest.restoreAllMocks());

test.each([
  ['a debug build', true, 'http://localhost:3000/sync'],
  ['a release', false, 'https://localhost:3000/sync'],
])('%s reaches a development address by the right scheme', (_build, isDebug, baseURL) => {
  jest.replaceProperty(globalThis, '__DEV__', isDebug);
  const create = jest.spyOn(axios, 'create');
  sync.connect({ address: 'http://localhost:3000', code: 'CODE' });
  expect(create).toHaveBeenCalledWith(expect.objectContaining({ baseURL }));
});
