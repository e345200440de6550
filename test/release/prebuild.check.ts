import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { parse as parsePlist } from 'plist';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { APP_DIRECTORY, DEV_DIRECTORY } from '../../dev/server/paths';
import { STORE_SETTINGS } from './expo-command';
import { listLinkedPackages, prebuildProject, readLibraryManifests } from './native-project';

/** Prebuild adds this key wherever the dev client is installed, even if it is not linked. */
const DEBUG_ONLY_KEY = 'NSLocalNetworkUsageDescription';

let temporaryDirectory;
beforeAll(async () => {
  temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'trails-prebuild-'));
});
afterAll(() => rm(temporaryDirectory, { recursive: true }));

const getName = (element) => element.$['android:name'];

function listUsageKeys(infoPlist) {
  return Object.keys(infoPlist).filter((key) => key.includes('UsageDescription') && key !== DEBUG_ONLY_KEY);
}

async function generateProject(projectPath, settings) {
  const project = await prebuildProject(temporaryDirectory, projectPath, settings);
  const { manifest } = await project.readXml('android/app/src/main/AndroidManifest.xml');
  const [application] = manifest.application;
  return {
    ...project,
    manifest,
    application,
    intentFilters: application.activity[0]['intent-filter'],
    mapsKeyElement: application['meta-data'].find((element) => getName(element).endsWith('geo.API_KEY')),
    infoPlist: parsePlist(project.readText('ios/*/Info.plist')),
    entitlements: parsePlist(project.readText('ios/*/*.entitlements')),
    appDelegate: project.readText('ios/*/AppDelegate.swift'),
  };
}

describe('a store build without map keys', () => {
  let project;
  let manifests;
  beforeAll(async () => {
    project = await generateProject('apps/guide', STORE_SETTINGS);
    manifests = [project.manifest, ...(await readLibraryManifests(APP_DIRECTORY))];
  });

  test('Android requests exactly the needed permissions, those of libraries included', () => {
    const elements = manifests.flatMap((manifest) => manifest['uses-permission'] ?? []);
    const blockedNames = elements.filter(({ $ }) => $['tools:node'] === 'remove').map(getName);
    const names = new Set(elements.map(getName).filter((name) => !blockedNames.includes(name)));
    expect([...names].map((name) => name.replace('android.permission.', '')).sort()).toEqual([
      'ACCESS_BACKGROUND_LOCATION',
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'ACCESS_NETWORK_STATE',
      'ACCESS_WIFI_STATE',
      'CAMERA',
      'DOWNLOAD_WITHOUT_NOTIFICATION',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_DATA_SYNC',
      'FOREGROUND_SERVICE_LOCATION',
      'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'RUN_USER_INITIATED_JOBS',
      'VIBRATE',
      'WAKE_LOCK',
    ]);
  });

  test.each([
    ['LocationTaskService', 'location'],
    ['AudioControlsService', 'mediaPlayback'],
    ['ResumableDownloadService', 'dataSync'],
  ])('Android declares %s as a private %s service', (className, expectedType) => {
    const services = manifests.flatMap((manifest) => manifest.application?.[0].service ?? []);
    expect(services.find((service) => getName(service).endsWith(className)).$).toMatchObject({
      'android:exported': 'false',
      'android:foregroundServiceType': expectedType,
    });
  });

  test('Android requires neither a camera nor GPS', () => {
    const optionalFeatures = project.manifest['uses-feature'].filter(
      ({ $ }) => $['android:required'] === 'false',
    );
    expect(optionalFeatures.map(getName)).toEqual(
      expect.arrayContaining(['android.hardware.camera', 'android.hardware.location.gps']),
    );
  });

  test("Android links the downloader's MMKV", () => {
    expect(project.readText('android/app/build.gradle')).toContain('com.tencent:mmkv');
  });

  test('iOS runs in the background only for audio and location', () => {
    expect(project.infoPlist.UIBackgroundModes.toSorted()).toEqual(['audio', 'location']);
  });

  test('iOS declares exactly the needed permissions', () => {
    expect(listUsageKeys(project.infoPlist).sort()).toEqual([
      'NSCameraUsageDescription',
      'NSLocationAlwaysAndWhenInUseUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      'NSPhotoLibraryAddUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  test("an iOS release deletes the dev client's local network permission", () => {
    expect(project.readText('ios/*.xcodeproj/project.pbxproj')).toContain(`Delete :${DEBUG_ONLY_KEY}`);
  });

  test('iOS explains each permission in English and in Welsh', () => {
    const welshStrings = project.readText('ios/*/Supporting/cy.lproj/InfoPlist.strings');
    const englishStrings = project.readText('ios/*/Supporting/en.lproj/InfoPlist.strings');
    for (const key of listUsageKeys(project.infoPlist)) {
      const englishText = project.infoPlist[key];
      expect(englishStrings).toContain(`"${key}" = "${englishText}";`);
      expect(welshStrings).toContain(`"${key}" = "`);
      expect(welshStrings).not.toContain(englishText);
    }
  });

  test("the downloader's URL session handler is in AppDelegate only", () => {
    const [appDelegateClass, otherClass] = project.appDelegate.split('class ReactNativeDelegate');
    expect(appDelegateClass.match(/RNBackgroundDownloader\.setCompletionHandler/g)).toHaveLength(1);
    expect(otherClass).not.toContain('handleEventsForBackgroundURLSession');
    expect(project.readText('ios/*/*-Bridging-Header.h')).toContain('RNBackgroundDownloader.h');
  });

  test('both platforms declare Welsh and English', () => {
    expect(project.infoPlist.CFBundleLocalizations).toEqual(['en', 'cy']);
    expect(project.readText('android/**/locale_config.xml')).toMatch(/"en".*"cy"/s);
  });

  test("neither platform backs up the app's data", () => {
    expect(project.application.$['android:allowBackup']).toBe('false');
    expect(project.appDelegate).toContain('isExcludedFromBackup = true');
  });

  test('both platforms rotate, and iOS runs on an iPad', () => {
    expect(project.application.activity[0].$['android:screenOrientation']).toBe('unspecified');
    expect(project.infoPlist.UISupportedInterfaceOrientations).toHaveLength(4);
    expect(project.readText('ios/*.xcodeproj/project.pbxproj')).toContain('TARGETED_DEVICE_FAMILY = "1,2"');
  });

  test('both platforms have a dark splash screen', () => {
    expect(project.readText('android/**/values-night/colors.xml')).toContain('#171E23');
    expect(project.readText('ios/**/SplashScreenBackground.colorset/Contents.json')).toContain('"dark"');
  });

  test('both platforms open the URL scheme', () => {
    expect(project.infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toContain('heritagetrails');
    expect(project.intentFilters.flatMap(({ data = [] }) => data)).toContainEqual({
      $: { 'android:scheme': 'heritagetrails' },
    });
  });

  test("Android opens the server's trail and point links", () => {
    const { data } = project.intentFilters.find(({ $ }) => $?.['android:autoVerify'] === 'true');
    expect(
      data.map(({ $ }) => `${$['android:scheme']}://${$['android:host']}${$['android:pathPrefix']}`),
    ).toEqual(['https://trails.example.org/trail/', 'https://trails.example.org/point/']);
  });

  test("the server's links are the only iOS entitlement", () => {
    expect(project.entitlements).toEqual({
      'com.apple.developer.associated-domains': ['applinks:trails.example.org'],
    });
  });

  test('neither platform configures Google Maps', () => {
    expect(project.mapsKeyElement).toBeUndefined();
    expect(project.appDelegate).not.toContain('GMSServices');
    expect(project.readText('ios/Podfile')).not.toContain('react-native-maps/Google');
  });
});

describe("a store build with a publisher's map keys and names", () => {
  let project;
  beforeAll(async () => {
    project = await generateProject('apps/guide', {
      ...STORE_SETTINGS,
      APP_NAME_CY: "Llwybrau'r Dŵr",
      APP_NAME_EN: "Tawe's Trails & Tales",
      GOOGLE_MAPS_KEY_ANDROID: 'android-key',
      GOOGLE_MAPS_KEY_IOS: 'ios-key',
    });
  });

  test('Android has its map key', () => {
    expect(project.mapsKeyElement.$['android:value']).toBe('android-key');
  });

  test('iOS links Google Maps and has its map key', () => {
    expect(project.readText('ios/Podfile')).toContain("pod 'react-native-maps/Google'");
    expect(project.appDelegate).toContain('GMSServices.provideAPIKey("ios-key")');
  });

  test('iOS has a name in each language', () => {
    expect(project.infoPlist.CFBundleDisplayName).toBe("Tawe's Trails & Tales");
    expect(project.readText('ios/**/cy.lproj/InfoPlist.strings')).toContain(
      `"CFBundleDisplayName" = "Llwybrau'r Dŵr";`,
    );
  });

  test('Android has a name in each language, with apostrophes escaped', () => {
    expect(project.readText('android/**/values/strings.xml')).toContain("Tawe\\'s Trails &amp; Tales");
    expect(project.readText('android/**/values-*cy/strings.xml')).toContain("Llwybrau\\'r Dŵr");
  });
});

test.each(['android', 'ios'])('a store build for %s names its missing settings', async (platform) => {
  await expect(prebuildProject(temporaryDirectory, 'apps/guide', {}, platform)).rejects.toThrow(
    /EXPO_PUBLIC_SERVER_URL must be an https URL.*APP_ID must be/s,
  );
});

describe('a development build', () => {
  test('needs no settings, and has an id of its own', async () => {
    const project = await generateProject('dev', {});
    expect(project.readText('android/app/build.gradle')).toMatch(/applicationId.*org\.example\.trails\.dev/);
  });

  test.each(['android', 'ios'])("links the app's %s modules, plus the dev client", async (platform) => {
    const appPackages = await listLinkedPackages(APP_DIRECTORY, platform);
    expect(appPackages).toEqual(expect.arrayContaining(['expo-audio', 'react-native-maps']));
    expect(appPackages).not.toContain('expo-dev-launcher');
    expect(await listLinkedPackages(DEV_DIRECTORY, platform)).toEqual(
      expect.arrayContaining([...appPackages, 'expo-dev-launcher']),
    );
  });
});
