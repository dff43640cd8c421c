import path from 'node:path';

export type Platform = 'ios' | 'android';

/** An entry of `dependencies` in the output of `react-native config`. */
export interface NativeLibrary {
  root: string;
  platforms: Record<Platform, object | null>;
}

interface Bundle {
  appDirectory: string;
  platform: Platform;
  /** The absolute paths in the `sources` field of the bundle's source map. */
  sources: string[];
  nativeLibraries: NativeLibrary[];
}

const TOOLING_DIRECTORIES = ['bench', 'dev', 'e2e', 'scripts', 'test'];

/**
 * Returns the sources that a release bundle must not hold: development tooling, and libraries
 * whose native module is not linked on the platform, which throw when they are imported.
 */
export function findForbiddenSources(bundle: Bundle): string[] {
  const forbiddenDirectories = [
    ...TOOLING_DIRECTORIES.map((directory) => path.join(bundle.appDirectory, directory)),
    ...bundle.nativeLibraries
      .filter((library) => !library.platforms[bundle.platform])
      .map((library) => library.root),
  ];
  return bundle.sources.filter((source) =>
    forbiddenDirectories.some((directory) => source.startsWith(directory + path.sep)),
  );
}
