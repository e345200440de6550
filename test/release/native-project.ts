import { existsSync, readFileSync } from 'node:fs';
import { cp, mkdtemp, symlink } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';
import { XML } from 'expo/config-plugins';
import { glob, globSync } from 'tinyglobby';
import { ROOT_DIRECTORY } from '../../dev/server/paths';
import { runCommand, runExpo } from './expo-command';

const AUTOLINKING_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/autolinking');

/** Copies the sources to a new directory under `parentDirectory`, and generates the native projects there. */
export async function prebuildProject(
  parentDirectory: string,
  projectPath: string,
  settings,
  platform = 'all',
) {
  const rootDirectory = await mkdtemp(path.join(parentDirectory, 'project-'));
  const sourceFiles = await glob(['*.json', 'apps/guide/**', 'dev/*'], {
    cwd: ROOT_DIRECTORY,
    expandDirectories: false,
    ignore: ['**/{node_modules,dist,android,ios}/**'],
  });
  for (const file of sourceFiles) await cp(path.join(ROOT_DIRECTORY, file), path.join(rootDirectory, file));
  await symlink(path.join(ROOT_DIRECTORY, 'node_modules'), path.join(rootDirectory, 'node_modules'));

  const directory = path.join(rootDirectory, projectPath);
  await runExpo(['prebuild', '--no-install', '--platform', platform], directory, settings);

  /** Returns the text of the one generated file that matches the glob `pattern`. */
  function readText(pattern: string): string {
    const files = globSync(pattern, { cwd: directory, absolute: true });
    if (files.length !== 1) throw new Error(`Expected 1 file to match ${pattern}, found ${files.length}`);
    return readFileSync(files[0], 'utf8');
  }
  return { readText, readXml: (pattern: string) => XML.parseXMLAsync(readText(pattern)) };
}

/** Returns the sorted names of the packages whose native code a build of `projectDirectory` links. */
export async function listLinkedPackages(projectDirectory: string, platform: 'android' | 'ios') {
  async function runAutolinking(command: string) {
    const commandArguments = [AUTOLINKING_CLI_PATH, command, '--platform', platform, '--json'];
    return JSON.parse(await runCommand(process.execPath, commandArguments, projectDirectory));
  }
  const { modules } = await runAutolinking('resolve');
  const { dependencies } = await runAutolinking('react-native-config');
  return [
    ...new Set([...modules.map(({ packageName }) => packageName), ...Object.keys(dependencies)]),
  ].sort();
}

/** Returns the manifests that Gradle merges into a release build, except those of Maven dependencies. */
export async function readLibraryManifests(projectDirectory: string) {
  const files = (await listLinkedPackages(projectDirectory, 'android'))
    .map((name) => path.join(ROOT_DIRECTORY, 'node_modules', name, 'android/src/main/AndroidManifest.xml'))
    .filter((file) => existsSync(file));
  return Promise.all(files.map(async (file) => (await XML.readXMLAsync({ path: file })).manifest));
}
