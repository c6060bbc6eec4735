import assert from 'node:assert/strict';
import {readFileSync, readdirSync} from 'node:fs';
import {describe, test} from 'node:test';
import plist, {type PlistObject} from 'plist';
import {nativeLibraries} from './autolinking';
import {APP_ID, app, readText} from './projectFiles';

const SOURCES = 'ios/Countermark';
const PNG_COLOUR_TYPE_OFFSET = 25;
const PNG_RGB_WITHOUT_ALPHA = 2;

describe('the iOS project', () => {
  const info = plist.parse(readText(`${SOURCES}/Info.plist`)) as PlistObject;
  const project = readText(`${SOURCES}.xcodeproj/project.pbxproj`);

  function assertInDebugAndRelease(setting: string, value: string): void {
    const lines = project.matchAll(RegExp(`\\b${setting} = (.*);`, 'g'));
    assert.deepEqual(
      Array.from(lines, line => line[1]),
      [value, value],
    );
  }

  test('has our identifier and name, and runs upright on iPhones', () => {
    assertInDebugAndRelease('PRODUCT_BUNDLE_IDENTIFIER', APP_ID);
    assertInDebugAndRelease('TARGETED_DEVICE_FAMILY', '1');
    assert.equal(info.CFBundleDisplayName, app.displayName);
    assert.deepEqual(info.UISupportedInterfaceOrientations, [
      'UIInterfaceOrientationPortrait',
    ]);
  });

  test('starts our component from a scene', () => {
    const delegate = readText(`${SOURCES}/SceneDelegate.swift`);
    assert.match(
      JSON.stringify(info.UIApplicationSceneManifest),
      /\.SceneDelegate"/,
    );
    assert.match(project, /SceneDelegate\.swift in Sources \*\/,/);
    assert.match(delegate, RegExp(`withModuleName: "${app.name}"`));
  });

  test('asks only for the camera, and says why', () => {
    assert.deepEqual(
      Object.keys(info).filter(key => key.endsWith('UsageDescription')),
      ['NSCameraUsageDescription'],
    );
    assert.match(String(info.NSCameraUsageDescription), /loyalty card/);
  });

  test('registers the fonts of the icon sets that it links', () => {
    const fonts = nativeLibraries
      .filter(({name}) => name.startsWith('@react-native-vector-icons/'))
      .flatMap(({root}) => readdirSync(`${root}/fonts`));
    assert.deepEqual(info.UIAppFonts, fonts);
  });

  test('has icons without the alpha channel that the App Store refuses', () => {
    const folder = `${SOURCES}/Images.xcassets/AppIcon.appiconset`;
    const {images}: {images: {filename: string}[]} = JSON.parse(
      readText(`${folder}/Contents.json`),
    );
    const colourTypes = images.map(
      ({filename}) =>
        readFileSync(`${folder}/${filename}`)[PNG_COLOUR_TYPE_OFFSET],
    );
    assert.deepEqual(new Set(colourTypes), new Set([PNG_RGB_WITHOUT_ALPHA]));
  });

  test('leaves its storage out of backups', () => {
    const delegate = readText(`${SOURCES}/AppDelegate.swift`);
    assert.match(delegate, /^ +excludeStorageFromBackups\(\)$/m);
    assert.match(delegate, /isExcludedFromBackup = true/);
  });

  test('allows no plain HTTP in a release', () => {
    assert.deepEqual(info.NSAppTransportSecurity, {
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: false,
    });
  });

  test('takes its signing team from the environment', () => {
    assertInDebugAndRelease(
      'DEVELOPMENT_TEAM',
      '"$(COUNTERMARK_APPLE_TEAM_ID)"',
    );
  });
});
