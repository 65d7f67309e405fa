// Makes each phone's release JavaScript and its Hermes bytecode, as Gradle and Xcode do.
import { execFileSync } from 'node:child_process';
import { mkdirSync, rmSync, statSync } from 'node:fs';

const HERMESC: Partial<Record<NodeJS.Platform, string>> = {
  linux: 'linux64-bin/hermesc',
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const hermesc = require.resolve(`hermes-compiler/hermesc/${HERMESC[process.platform]}`);
const reactNative = require.resolve('react-native/cli.js');
const run = (program: string, args: string[]) => execFileSync(program, args, { stdio: 'inherit' });

for (const os of ['android', 'ios']) {
  const folder = `build/bundle/${os}`;
  const [script, bytecode] = [`${folder}/index.js`, `${folder}/index.hbc`];
  rmSync(folder, { recursive: true, force: true });
  mkdirSync(folder, { recursive: true });

  run(process.execPath, [
    reactNative,
    'bundle',
    `--platform=${os}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${script}`,
    `--sourcemap-output=${script}.map`,
    `--assets-dest=${folder}`,
  ]);
  run(hermesc, ['-O', '-w', '-emit-binary', '-output-source-map', '-out', bytecode, script]);
  console.log(`${bytecode}: ${(statSync(bytecode).size / 1e6).toFixed(1)} MB`);
}
