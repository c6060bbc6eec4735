import {execFileSync} from 'node:child_process';
import {mkdirSync, rmSync, statSync} from 'node:fs';
import {bundlePaths} from './bundlePaths';
import {PHONE_PLATFORMS, runReactNative} from './reactNativeCli';

const HERMES_COMPILERS: Record<string, string> = {
  'darwin arm64': 'osx-bin/hermesc',
  'darwin x64': 'osx-bin/hermesc',
  'linux x64': 'linux64-bin/hermesc',
  'win32 x64': 'win64-bin/hermesc.exe',
};

function printSize(file: string): void {
  const kilobytes = Math.round(statSync(file).size / 1000);
  console.log(`${file.padEnd(28)}${kilobytes.toLocaleString('en')} kB`);
}

const host = `${process.platform} ${process.arch}`;
const compiler = HERMES_COMPILERS[host];

// The options are those of Gradle's and Xcode's release builds.
for (const platform of PHONE_PLATFORMS) {
  const {folder, javaScript, sourceMap, bytecode} = bundlePaths(platform);
  rmSync(folder, {recursive: true, force: true});
  mkdirSync(folder, {recursive: true});

  runReactNative('bundle', {
    platform,
    dev: 'false',
    minify: 'false',
    'entry-file': 'index.js',
    'bundle-output': javaScript,
    'sourcemap-output': sourceMap,
    'assets-dest': folder,
  });
  printSize(javaScript);

  if (compiler) {
    execFileSync(
      `node_modules/hermes-compiler/hermesc/${compiler}`,
      ['-emit-binary', '-O', '-w', '-out', bytecode, javaScript],
      {stdio: 'inherit'},
    );
    printSize(bytecode);
  } else {
    console.warn(`${bytecode} was not made: Hermes has no ${host} compiler.`);
  }
}
