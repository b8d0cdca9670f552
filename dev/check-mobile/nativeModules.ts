import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { z } from 'zod';
import mobilePackage from '../../mobile/package.json';
import { ROOT, runTool, type Platform } from './tools';

const NATIVE_FOLDERS = { android: ['android'], ios: ['ios', 'apple'] };

const reactNativeListingSchema = z.object({ dependencies: z.record(z.string(), z.unknown()) });
const expoListingSchema = z.object({ modules: z.array(z.object({ packageName: z.string() })) });

/** Checks that each of the app's dependencies with native code gets linked, and gives their names. */
export async function checkAutolinking(platform: Platform): Promise<string[]> {
  const linked = [...(await listReactNativeModules(platform)), ...(await listExpoModules(platform))];
  const needed = Object.keys(mobilePackage.dependencies).filter((name) => hasNativeCode(name, platform));
  const missing = needed.filter((name) => !linked.includes(name));
  assert(missing.length === 0, `Autolinking for ${platform} misses ${missing.join(', ')}`);
  return needed;
}

export async function generateNativeCode(platform: Platform, folder: string): Promise<void> {
  await runTool('react-native', ['codegen', '--platform', platform, '--outputPath', folder]);
}

async function listReactNativeModules(platform: Platform): Promise<string[]> {
  const listing = await runTool('expo-modules-autolinking', ['react-native-config', '--platform', platform, '--json']);
  return Object.keys(reactNativeListingSchema.parse(JSON.parse(listing)).dependencies);
}

async function listExpoModules(platform: Platform): Promise<string[]> {
  const expoPlatform = platform === 'ios' ? 'apple' : platform;
  const listing = await runTool('expo-modules-autolinking', ['resolve', '--platform', expoPlatform, '--json']);
  return expoListingSchema.parse(JSON.parse(listing)).modules.map((module) => module.packageName);
}

function hasNativeCode(packageName: string, platform: Platform): boolean {
  // burnt ships an Android folder, but uses React Native's own toast there.
  if (packageName === 'burnt' && platform === 'android') {
    return false;
  }
  const homes = ['node_modules', 'mobile/node_modules'].map((modules) => join(ROOT, modules, packageName));
  return homes.some((home) => NATIVE_FOLDERS[platform].some((folder) => existsSync(join(home, folder))));
}
