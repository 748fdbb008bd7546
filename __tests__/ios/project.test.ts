import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

const ROOT_DIRECTORY = join(__dirname, '../..');
const infoPlist = readProjectFile('ios/Tournelle/Info.plist');

function readProjectFile(path: string) {
  return readFileSync(join(ROOT_DIRECTORY, path), 'utf8');
}

function listPurposeKeys(text: string) {
  return text.match(/NS\w+UsageDescription/g)?.sort();
}

test('the scene delegate that Info.plist names is compiled', () => {
  const className = infoPlist.match(/\$\(PRODUCT_MODULE_NAME\)\.(\w+)/)?.[1];

  expect(readProjectFile('ios/Tournelle.xcodeproj/project.pbxproj')).toContain(
    `${className}.swift in Sources`,
  );
});

test.each(['en', 'fr'])('each permission prompt has a text in "%s"', language => {
  const strings = readProjectFile(`ios/Tournelle/${language}.lproj/InfoPlist.strings`);

  expect(listPurposeKeys(strings)).toEqual(listPurposeKeys(infoPlist));
});

test.each(readdirSync(join(ROOT_DIRECTORY, 'src/assets/fonts')))('%s is registered', fileName => {
  expect(infoPlist).toContain(`<string>${fileName}</string>`);
});
