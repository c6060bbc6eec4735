import type {PhonePlatform} from './reactNativeCli';

export function bundlePaths(
  platform: PhonePlatform,
): Record<'folder' | 'javaScript' | 'sourceMap' | 'bytecode', string> {
  const folder = `build/${platform}`;
  return {
    folder,
    javaScript: `${folder}/index.bundle`,
    sourceMap: `${folder}/index.bundle.map`,
    bytecode: `${folder}/index.hbc`,
  };
}
