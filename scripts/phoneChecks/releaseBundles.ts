import assert from 'node:assert/strict';
import {relative, sep} from 'node:path';
import {describe, test} from 'node:test';
import {CAFE} from '../../dev/sample/cafe';
import {bundlePaths} from '../bundlePaths';
import {PHONE_PLATFORMS} from '../reactNativeCli';
import {unlinkedLibraries} from './autolinking';
import {readText} from './projectFiles';

const MAY_SHIP =
  /^(__prelude__|index\.js|App\.tsx|app\.json|(src|contract\/src|node_modules)\/.+)$/;
const DEVELOPMENT_TEXT = [
  CAFE.name,
  CAFE.login.email,
  CAFE.login.password,
  'localhost:3000',
];

function filesIn(sourceMap: string): string[] {
  const {sources}: {sources: string[]} = JSON.parse(readText(sourceMap));
  return sources.map(source => relative('.', source).replaceAll(sep, '/'));
}

for (const platform of PHONE_PLATFORMS) {
  describe(`the ${platform} release bundle`, () => {
    const {javaScript, sourceMap} = bundlePaths(platform);
    const files = filesIn(sourceMap);

    test('holds the app, and nothing from dev/, server/ or the tests', () => {
      assert.ok(files.includes('App.tsx'));
      assert.deepEqual(
        files.filter(file => !MAY_SHIP.test(file)),
        [],
      );
    });

    test("holds no sample login, nor the dev server's address", () => {
      const code = readText(javaScript);
      assert.deepEqual(
        DEVELOPMENT_TEXT.filter(text => code.includes(text)),
        [],
      );
    });

    test('holds no library whose native half is not linked', () => {
      const orphans = unlinkedLibraries(platform).filter(name =>
        files.some(file => file.startsWith(`node_modules/${name}/`)),
      );
      assert.deepEqual(orphans, []);
    });
  });
}
