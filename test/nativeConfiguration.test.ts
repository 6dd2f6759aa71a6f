// Checks what would otherwise fail only on a phone.
import { readdirSync, readFileSync } from 'node:fs';

const FONT_DIRECTORY = 'assets/generated/fonts';

const readText = (filePath: string) => readFileSync(filePath, 'utf8');
const infoPlist = readText('ios/Fumikura/Info.plist');
const xcodeProject = readText('ios/Fumikura.xcodeproj/project.pbxproj');

test.each(readdirSync(FONT_DIRECTORY))('font %s is linked on iOS', fileName => {
  expect(infoPlist).toContain(`<string>${fileName}</string>`);
  expect(xcodeProject).toContain(`${fileName} in Resources`);
});

test.each(['en', 'ja'])('every iOS usage description has a text for language %s', language => {
  const listKeys = (text: string) => text.match(/NS\w+UsageDescription/g)?.sort();

  expect(listKeys(readText(`ios/Fumikura/${language}.lproj/InfoPlist.strings`))).toEqual(
    listKeys(infoPlist),
  );
});

test('both platforms have the version of package.json', () => {
  const { version } = JSON.parse(readText('package.json'));

  expect(readText('android/app/build.gradle')).toContain(`versionName = "${version}"`);
  expect(xcodeProject).toContain(`MARKETING_VERSION = ${version};`);
});
