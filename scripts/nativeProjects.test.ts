/** Guards the release settings of android/ and ios/ without either SDK. */
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { parse as parseXcodeProject } from '@bacons/xcode/json';
import { DOMParser, onWarningStopParsing } from '@xmldom/xmldom';
import { parse as parsePlist } from 'plist';
import packageManifest from '../package.json';

const resolvePath = (...segments) => path.resolve(__dirname, '..', ...segments);
const readText = filePath => readFileSync(resolvePath(filePath), 'utf8');

function findElements(filePath, tagName) {
  const document = new DOMParser({
    onError: onWarningStopParsing,
  }).parseFromString(readText(filePath), 'text/xml');
  return Array.from(document.getElementsByTagName(tagName));
}

function listFiles(directory, pattern) {
  return readdirSync(resolvePath(directory), { recursive: true })
    .filter(fileName => pattern.test(fileName))
    .map(fileName => path.join(directory, fileName));
}

it.each([
  ...listFiles('android/app/src', /\.xml$/),
  ...listFiles('ios/Seamline', /\.(plist|storyboard|xcprivacy)$/),
  ...listFiles('ios/Seamline.xcodeproj/xcshareddata', /\.xcscheme$/),
])('%s is well-formed XML', filePath => {
  expect(findElements(filePath, '*')).not.toHaveLength(0);
});

describe('the Android project', () => {
  const manifestPath = 'android/app/src/main/AndroidManifest.xml';
  const [application] = findElements(manifestPath, 'application');
  const buildScript = readText('android/app/build.gradle');
  const getName = element => element.getAttribute('android:name');

  it('requests four permissions, counting those that libraries merge in', () => {
    const permissions = Object.keys(packageManifest.dependencies)
      .map(name => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
      .filter(filePath => existsSync(resolvePath(filePath)))
      .concat(manifestPath)
      .flatMap(filePath => findElements(filePath, 'uses-permission'));
    const removedNames = permissions
      .filter(element => element.getAttribute('tools:node') === 'remove')
      .map(getName);

    expect(
      new Set(
        permissions.map(getName).filter(name => !removedNames.includes(name)),
      ),
    ).toEqual(
      new Set([
        'android.permission.ACCESS_NETWORK_STATE',
        'android.permission.CAMERA',
        'android.permission.INTERNET',
        'android.permission.VIBRATE',
      ]),
    );
  });

  it('excludes all app data from backups and device transfer', () => {
    expect(application.getAttribute('android:allowBackup')).toBe('false');
    expect(application.getAttribute('android:dataExtractionRules')).toBe(
      '@xml/data_extraction_rules',
    );
    for (const tagName of ['cloud-backup', 'device-transfer']) {
      const [rules] = findElements(
        'android/app/src/main/res/xml/data_extraction_rules.xml',
        tagName,
      );
      const domains = Array.from(rules.getElementsByTagName('exclude')).map(
        element => element.getAttribute('domain'),
      );
      expect(domains).toEqual(
        expect.arrayContaining(['root', 'file', 'database', 'sharedpref']),
      );
    }
  });

  it('takes cleartext traffic from the build type', () => {
    expect(application.getAttribute('android:usesCleartextTraffic')).toBe(
      '${usesCleartextTraffic}',
    );
    expect(application.hasAttribute('android:networkSecurityConfig')).toBe(
      false,
    );
  });

  it('signs releases with a key from outside the repository', () => {
    expect(buildScript).toContain('signingConfig signingConfigs.release');
    expect(buildScript).not.toContain('signingConfigs.debug');
    expect(buildScript).not.toMatch(/(store|key)Password\s+["']/);
    expect(readText('android/gradle.properties')).not.toContain('SEAMLINE_');
  });

  it('bundles the QR model, so that scanning works offline', () => {
    expect(readText('android/gradle.properties')).toMatch(
      /^VisionCamera_enableCodeScanner=true$/m,
    );
  });

  it('has the version of package.json', () => {
    expect(buildScript).toContain(`versionName "${packageManifest.version}"`);
  });
});

describe('the iOS project', () => {
  const info = parsePlist(readText('ios/Seamline/Info.plist'));
  const { objects } = parseXcodeProject(
    readText('ios/Seamline.xcodeproj/project.pbxproj'),
  );
  const findObjects = isa =>
    Object.values(objects).filter(object => object.isa === isa);

  it('has no exception from App Transport Security', () => {
    expect(info.NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
    });
  });

  it('adds the local HTTP exception in the Debug configuration only', () => {
    const scripts = findObjects('PBXShellScriptBuildPhase')
      .map(phase => phase.shellScript)
      .filter(script => script.includes('NSAppTransportSecurity'));
    expect(scripts).toEqual([
      expect.stringMatching(
        /if \[ "\$CONFIGURATION" = "Debug" \]; then\n {2}plutil [^\n]+\nfi\n$/,
      ),
    ]);
  });

  it('explains each permission and declares no other', () => {
    const descriptions = Object.entries(info).filter(([key]) =>
      key.endsWith('UsageDescription'),
    );
    const sentence = expect.stringMatching(/^Seamline .+\.$/);
    expect(Object.fromEntries(descriptions)).toEqual({
      NSCameraUsageDescription: sentence,
      NSLocalNetworkUsageDescription: sentence,
      NSPhotoLibraryUsageDescription: sentence,
    });
  });

  it('ships a privacy manifest that declares no tracking', () => {
    const [{ files }] = findObjects('PBXResourcesBuildPhase');
    const manifestPath = 'Seamline/PrivacyInfo.xcprivacy';
    expect(files.map(id => objects[objects[id].fileRef].path)).toContain(
      manifestPath,
    );
    expect(parsePlist(readText(`ios/${manifestPath}`)).NSPrivacyTracking).toBe(
      false,
    );
  });

  it('registers the icon font', () => {
    expect(info.UIAppFonts).toEqual(
      readdirSync(
        resolvePath(
          'node_modules/@react-native-vector-icons/material-design-icons/fonts',
        ),
      ),
    );
  });

  it('has every app icon at its declared size, without an alpha channel', () => {
    const directory = 'ios/Seamline/Images.xcassets/AppIcon.appiconset';
    const { images } = JSON.parse(readText(`${directory}/Contents.json`));
    const pngColorTypeRgb = 2;
    expect(images).toHaveLength(18);
    for (const { filename, size, scale } of images) {
      const png = readFileSync(resolvePath(directory, filename));
      expect({ width: png.readUInt32BE(16), colorType: png[25] }).toEqual({
        width: parseFloat(size) * parseFloat(scale),
        colorType: pngColorTypeRgb,
      });
    }
  });

  it('has the version of package.json', () => {
    const versions = findObjects('XCBuildConfiguration').flatMap(
      ({ buildSettings }) => buildSettings.MARKETING_VERSION ?? [],
    );
    expect(new Set(versions)).toEqual(new Set([packageManifest.version]));
  });
});
