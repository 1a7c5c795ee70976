import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

export interface DeclaredPermissions {
  android: string[];
  ios: string[];
  isAndroidBackupAllowed: boolean;
}

interface XmlElement {
  $: Record<string, string | undefined>;
}

interface IntrospectedConfig {
  _internal: {
    modResults: {
      android: { manifest: { manifest: Record<'application' | 'uses-permission', XmlElement[]> } };
      ios: { infoPlist: Record<string, unknown> };
    };
  };
}

function runExpoTool(projectDirectory: string, [command = '', ...args]: string[]): unknown {
  return JSON.parse(
    execFileSync(command, [...args, '--json'], { cwd: projectDirectory, encoding: 'utf8' }),
  );
}

/** Gradle merges these libraries' manifests into the app's, and `expo config` does not list them. */
function listLibraryPermissions(projectDirectory: string): string[] {
  const runAutolinking = (command: string): unknown =>
    runExpoTool(projectDirectory, ['expo-modules-autolinking', command, '--platform=android']);
  const expoModules = runAutolinking('search') as Record<string, { path: string }>;
  const { dependencies } = runAutolinking('react-native-config') as {
    dependencies: Record<string, { root: string }>;
  };
  return [
    ...Object.values(expoModules).map(({ path }) => path),
    ...Object.values(dependencies).map(({ root }) => root),
  ]
    .map((directory) => join(directory, 'android/src/main/AndroidManifest.xml'))
    .filter((path) => existsSync(path))
    .flatMap(
      (path) =>
        readFileSync(path, 'utf8').match(/(?<=<uses-permission[^>]*android:name=")[^"]+/g) ?? [],
    );
}

export function readDeclaredPermissions(projectDirectory: string): DeclaredPermissions {
  const config = runExpoTool(projectDirectory, ['expo', 'config', '--type=introspect']);
  const { android, ios } = (config as IntrospectedConfig)._internal.modResults;
  const { application, 'uses-permission': permissionElements } = android.manifest.manifest;

  const androidPermissions = new Set(listLibraryPermissions(projectDirectory));
  for (const { $: attributes } of permissionElements) {
    const name = String(attributes['android:name']);
    if (attributes['tools:node'] === 'remove') {
      androidPermissions.delete(name);
    } else {
      androidPermissions.add(name);
    }
  }
  return {
    android: [...androidPermissions].map((name) => name.replace('android.permission.', '')),
    ios: Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription')),
    isAndroidBackupAllowed: application[0]?.$['android:allowBackup'] !== 'false',
  };
}
