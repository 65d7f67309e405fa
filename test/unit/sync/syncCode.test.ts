import {
  formatInvitation,
  readInvitation,
  readServerAddress,
  readSyncCode,
} from '../../../src/domain/syncCode';

const CODE = 'AB01CD23EF45GH67JK89';

test.each([
  'AB01-CD23-EF45-GH67-JK89',
  ' ab01 cd23 ef45 gh67 jk89\n',
  'abol–cd23—ef45‑gh67\u200b-jk89',
  'ABOICD23EF45GH67ＪＫ８９',
])('%j is one code', typed => expect(readSyncCode(typed)).toBe(CODE));

test.each(['', CODE.slice(1), `${CODE}A`, CODE.replace('A', 'U')])('%j is no code', typed =>
  expect(readSyncCode(typed)).toBeNull(),
);

test.each([
  [' Sync.Example.com/ ', { address: 'https://sync.example.com' }],
  ['HTTPS://example.com:8443/Journal/', { address: 'https://example.com:8443/Journal' }],
  ['localhost:8080', { address: 'http://localhost:8080' }],
  ['http://10.0.2.2:8080', { address: 'http://10.0.2.2:8080' }],
  ['http://example.com', { problem: 'notHttps' }],
  ['http://192.168.1.20:8080', { problem: 'notHttps' }],
  ['http://localhost.example.com', { problem: 'notHttps' }],
  ['http://localhost@example.com', { problem: 'notAnAddress' }],
  ['ftp://example.com', { problem: 'notAnAddress' }],
  ['our server', { problem: 'notAnAddress' }],
])('the address %j reads as %j', (typed, read) => expect(readServerAddress(typed)).toEqual(read));

test('a QR code gives back its address and code, and a cylinder’s tag gives nothing', () => {
  const invitation = { address: 'https://sync.example.com', code: CODE };
  expect(readInvitation(formatInvitation(invitation))).toEqual(invitation);
  expect(readInvitation('TB-0114')).toBeNull();
});
