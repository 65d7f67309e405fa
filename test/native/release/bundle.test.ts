import { execSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { relative, sep } from 'node:path';
import * as demoLogins from '../../../dev/demo/logins';
import { missingGlobals, NEWER_CALLS } from './hermes';

const NEVER_REACHED = [
  'FileReaderSync', // Papa Parse, reading a file in a worker
  'HTMLFormElement', // React Hook Form, once it has found a DOM
  'ReadableStream', // Axios, where there is no XMLHttpRequest
];

// Made afresh, so that an old bundle never passes for today's source.
beforeAll(() => void execSync('npm run bundle', { stdio: 'pipe' }), 1_200_000);

describe.each(['android', 'ios'])('the %s release', os => {
  const read = (name: string) => readFileSync(`build/bundle/${os}/${name}`, 'utf8');
  let script: string;
  let sources: string[];

  beforeAll(() => {
    script = read('index.js');
    sources = JSON.parse(read('index.js.map')).sources.map((source: string) =>
      relative('.', source).replaceAll(sep, '/'),
    );
  });

  test('is made of the app and its libraries, with nothing from dev/ or test/', () => {
    expect(sources).toContain('src/native/sqlite.ts');
    expect(sources.filter(source => !/^(src|node_modules)\//.test(source)).sort()).toEqual([
      '__prelude__',
      'app.json',
      'index.js',
    ]);
    expect(
      sources.filter(source => /react-native-web|react-dom|wasm|sql\.js/.test(source)),
    ).toEqual([]);
  });

  test('holds none of the demo’s logins', () => {
    const isQuoted = (login: string) => new RegExp(`['"\`]${login}['"\`]`).test(script);
    expect(Object.values(demoLogins).filter(isQuoted)).toEqual([]);
  });

  test('asks for ML Kit only where it is linked', () => {
    expect(sources.some(source => source.includes('barcode-scanner'))).toBe(os === 'android');
  });

  test('uses nothing that Hermes lacks', () => {
    expect(missingGlobals(script).filter(name => !NEVER_REACHED.includes(name))).toEqual([]);
    expect(script.match(NEWER_CALLS)).toBeNull();
  }, 300_000);
});
