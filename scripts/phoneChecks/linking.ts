import assert from 'node:assert/strict';
import {rmSync} from 'node:fs';
import {describe, test} from 'node:test';
import {PHONE_PLATFORMS, runReactNative} from '../reactNativeCli';
import {nativeLibraries, unlinkedLibraries} from './autolinking';
import {findFiles, readText} from './projectFiles';

const LEFT_OUT = {
  android: [],
  ios: ['react-native-vision-camera-barcode-scanner'],
};

for (const platform of PHONE_PLATFORMS) {
  describe(`native libraries on ${platform}`, () => {
    test('autolinking leaves out only what it should', () => {
      assert.deepEqual(unlinkedLibraries(platform), LEFT_OUT[platform]);
    });

    test('codegen writes the bindings of every library that has a spec', () => {
      const outputPath = `build/codegen/${platform}`;
      rmSync(outputPath, {recursive: true, force: true});
      runReactNative('codegen', {platform, outputPath});

      const specs: string[] = nativeLibraries.flatMap(
        ({root}) =>
          JSON.parse(readText(`${root}/package.json`)).codegenConfig?.name ??
          [],
      );
      assert.notDeepEqual(specs, []);
      assert.deepEqual(
        specs.filter(spec => findFiles(outputPath, `${spec}.h`).length === 0),
        [],
      );
    });
  });
}
