import {runReactNative, type PhonePlatform} from '../reactNativeCli';

interface NativeLibrary {
  name: string;
  root: string;
  platforms: {android: {sourceDir: string} | null; ios: object | null};
}

interface Autolinking {
  project: {android: {applicationId: string}};
  dependencies: Record<string, NativeLibrary>;
}

/** What Gradle and CocoaPods are told to link. */
export const autolinking: Autolinking = JSON.parse(runReactNative('config'));
export const nativeLibraries = Object.values(autolinking.dependencies);

export function unlinkedLibraries(platform: PhonePlatform): string[] {
  return nativeLibraries
    .filter(library => !library.platforms[platform])
    .map(library => library.name);
}
