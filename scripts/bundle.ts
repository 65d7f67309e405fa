// Makes each phone's release JavaScript and its Hermes bytecode, as Gradle and Xcode do.
import { execFileSync } from 'node:child_process';
import { mkdirSync, rmSync, statSync } from 'node:fs';

const HERMESC_BY_HOST: Record<string, string> = {
  'linux-x64': 'linux64-bin/hermesc',
  'darwin-arm64': 'osx-bin/hermesc',
  'darwin-x64': 'osx-bin/hermesc',
  'win32-x64': 'win64-bin/hermesc.exe',
};

const host = `${process.platform}-${process.arch}`;
const hermescPath = HERMESC_BY_HOST[host];
const reactNative = require.resolve('react-native/cli.js');
const runProgram = (program: string, args: string[]) =>
  execFileSync(program, args, { stdio: 'inherit' });

for (const os of ['android', 'ios']) {
  const outputDirectory = `build/bundle/${os}`;
  const [script, bytecode] = [`${outputDirectory}/index.js`, `${outputDirectory}/index.hbc`];
  rmSync(outputDirectory, { recursive: true, force: true });
  mkdirSync(outputDirectory, { recursive: true });

  runProgram(process.execPath, [
    reactNative,
    'bundle',
    `--platform=${os}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${script}`,
    `--sourcemap-output=${script}.map`,
    `--assets-dest=${outputDirectory}`,
  ]);
  if (!hermescPath) {
    console.warn(`${script} was not compiled to bytecode: Hermes has no compiler for ${host}.`);
    continue;
  }
  const hermesc = require.resolve(`hermes-compiler/hermesc/${hermescPath}`);
  runProgram(hermesc, ['-O', '-w', '-emit-binary', '-output-source-map', '-out', bytecode, script]);
  console.log(`${bytecode}: ${(statSync(bytecode).size / 1e6).toFixed(1)} MB`);
}
