import {XMLParser} from 'fast-xml-parser';
import assert from 'node:assert/strict';
import {describe, test} from 'node:test';
import {autolinking, nativeLibraries} from './autolinking';
import {APP_ID, app, findFiles, readText} from './projectFiles';

const MAIN = 'android/app/src/main';

interface Entry {
  name: string;
  /** `remove` takes a library's entry out of the merged manifest. */
  node?: string;
}

interface Manifest {
  'uses-permission'?: Entry[];
  application: {
    allowBackup: string;
    dataExtractionRules: string;
    usesCleartextTraffic: string;
    networkSecurityConfig?: string;
    activity: {screenOrientation: string};
    service?: Entry[];
  };
}

const xml = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
  isArray: tag => ['uses-permission', 'service', 'exclude'].includes(tag),
});

function readManifest(file: string): Manifest {
  return xml.parse(readText(file), true).manifest;
}

function mergePermissions(manifests: Manifest[]): string[] {
  const entries = manifests.flatMap(each => each['uses-permission'] ?? []);
  const names = new Set(entries.map(entry => entry.name));
  entries
    .filter(entry => entry.node === 'remove')
    .forEach(entry => names.delete(entry.name));
  return [...names].sort();
}

describe('the Android project', () => {
  const manifest = readManifest(`${MAIN}/AndroidManifest.xml`);
  const {application} = manifest;

  test('has our identifier and name, and starts our component upright', () => {
    const [activity = ''] = findFiles(MAIN, 'MainActivity.kt');
    const strings = readText(`${MAIN}/res/values/strings.xml`);
    assert.equal(autolinking.project.android.applicationId, APP_ID);
    assert.match(strings, RegExp(`"app_name">${app.displayName}<`));
    assert.match(readText(activity), RegExp(`String = "${app.name}"`));
    assert.equal(application.activity.screenOrientation, 'portrait');
  });

  test('asks, with its libraries, only for the permissions it uses', () => {
    const libraryManifests = nativeLibraries
      .flatMap(library => library.platforms.android?.sourceDir ?? [])
      .flatMap(folder => findFiles(folder, 'AndroidManifest.xml'))
      .map(readManifest);
    assert.deepEqual(mergePermissions([manifest, ...libraryManifests]), [
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.CAMERA',
      'android.permission.INTERNET',
      'android.permission.VIBRATE',
    ]);
  });

  test("removes the backend for ML Kit's usage reports", () => {
    const backends = application.service?.find(service =>
      service.name.endsWith('.TransportBackendDiscovery'),
    );
    assert.equal(backends?.node, 'remove');
  });

  test('is left out of backups and of transfers to a new phone', () => {
    const rulesFile = application.dataExtractionRules.replace('@', '');
    const rules = xml.parse(readText(`${MAIN}/res/${rulesFile}.xml`), true);
    assert.equal(application.allowBackup, 'false');
    assert.deepEqual(rules['data-extraction-rules']['device-transfer'], {
      exclude: ['root', 'file', 'database', 'sharedpref', 'external'].map(
        domain => ({domain, path: '.'}),
      ),
    });
  });

  test('allows plain HTTP only in a debug build', () => {
    // React Native's Gradle plugin sets this by build type. A security config would override it.
    assert.equal(application.usesCleartextTraffic, '${usesCleartextTraffic}');
    assert.equal(application.networkSecurityConfig, undefined);
  });

  test('signs a release only with a key from the environment', () => {
    const build = readText('android/app/build.gradle');
    const signing = readText('android/app/signing.gradle');
    assert.match(build, /^apply from: "signing.gradle"$/m);
    assert.doesNotMatch(build, /signingConfig/);
    assert.match(signing, /storePassword = fromEnvironment\(/);
    assert.match(signing, /keyPassword = fromEnvironment\(/);
  });
});
