import { tidyLine } from './text';

/** Crockford's base 32. */
export const CODE_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
export const CODE_LENGTH = 20;

const CODE = new RegExp(`^[${CODE_ALPHABET}]{${CODE_LENGTH}}$`);

/** What a phone needs to join a company. */
export interface Invitation {
  address: string;
  code: string;
}

/** Ignores case, spaces and dashes, and reads O as 0 and I or L as 1. Null if it is no code. */
export function readSyncCode(typed: string): string | null {
  const code = tidyLine(typed)
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[\s\u2010-\u2015\u2212-]/g, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');
  return CODE.test(code) ? code : null;
}

export const formatSyncCode = (code: string) => code.replace(/(.{4})(?=.)/g, '$1-');

const ADDRESS = /^(?:(https?):\/\/)?([a-z\d][a-z\d.-]*|\[[a-f\d:]+\])(:\d{1,5})?(\/[\w./~-]*)?$/i;
// The developer's own machine, as a browser, a simulator and Android's emulator name it.
const DEVELOPMENT_HOSTS = ['localhost', '127.0.0.1', '[::1]', '10.0.2.2'];

/** A server's address as people write it, with or without its scheme or a last slash. */
export function readServerAddress(
  typed: string,
): { address: string } | { problem: 'notAnAddress' | 'notHttps' } {
  const [, typedScheme, typedHost, port = '', path = ''] = ADDRESS.exec(tidyLine(typed)) ?? [];
  if (!typedHost) return { problem: 'notAnAddress' };
  const host = typedHost.toLowerCase();
  const isDevelopment = DEVELOPMENT_HOSTS.includes(host);
  const scheme = typedScheme?.toLowerCase() ?? (isDevelopment ? 'http' : 'https');
  if (scheme === 'http' && !isDevelopment) return { problem: 'notHttps' };
  return { address: `${scheme}://${host}${port}${path.replace(/\/$/, '')}` };
}

export const hostOf = (address: string) => address.replace(/^https?:\/\//, '');

/** What a join QR holds. The code is a fragment, which a browser that opens it sends nowhere. */
export const formatInvitation = ({ address, code }: Invitation) =>
  `${address}#${formatSyncCode(code)}`;

/** The address comes back unchecked, so that the form can say what is wrong with it. */
export function readInvitation(text: string): Invitation | null {
  const [address = '', fragment = ''] = text.trim().split('#');
  const code = readSyncCode(fragment);
  return code === null ? null : { address, code };
}
