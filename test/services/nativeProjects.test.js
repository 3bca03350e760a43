// Checks the names that JavaScript and the native projects share, which no compiler compares.
import {readdirSync, readFileSync} from 'fs';
import path from 'path';

import {version} from '../../package.json';
import {describeOnPlatform} from './support/describeOnPlatform';
import {installNativeSqlite} from './support/installNativeSqlite';
import {loadNotifier} from './support/loadNotifier';

const ROOT_DIRECTORY = path.join(__dirname, '../..');
const ANDROID_DIRECTORY = 'android/app/src/main';

function readProjectFile(filePath) {
  return readFileSync(path.join(ROOT_DIRECTORY, filePath), 'utf8');
}

function listFileNames(directory) {
  return readdirSync(path.join(ROOT_DIRECTORY, directory));
}

describeOnPlatform('android', () => {
  test('has the version of package.json', () => {
    expect(readProjectFile('android/app/build.gradle')).toContain(
      `versionName "${version}"`,
    );
  });

  test('bundles every font in assets/fonts', () => {
    expect(listFileNames(`${ANDROID_DIRECTORY}/assets/fonts`)).toEqual(
      listFileNames('assets/fonts'),
    );
  });

  test('has the drawable that reminders name as their icon', async () => {
    const {notifier, state} = loadNotifier();
    const notificationId = await notifier.schedule(
      {id: 'reminder-1', nextTimestamp: Date.now() + 60000},
      {title: 'Title', channelName: 'Channel'},
    );

    const {smallIcon} = state.triggers.get(notificationId).notification.android;
    expect(listFileNames(`${ANDROID_DIRECTORY}/res/drawable-mdpi`)).toContain(
      `${smallIcon}.png`,
    );
  });

  test.each(['backup_rules.xml', 'data_extraction_rules.xml'])(
    'includes the opened database in %s',
    async fileName => {
      const {open} = await installNativeSqlite();
      await require('../../services/openSqliteDatabase').openSqliteDatabase();

      const [{name}] = open.mock.lastCall;
      expect(
        readProjectFile(`${ANDROID_DIRECTORY}/res/xml/${fileName}`),
      ).toContain(`<include domain="database" path="${name}" />`);
    },
  );
});

describeOnPlatform('ios', () => {
  test('has the version of package.json in both configurations', () => {
    const settings = readProjectFile(
      'ios/Itmam.xcodeproj/project.pbxproj',
    ).match(/MARKETING_VERSION = .*;/g);

    expect(settings).toEqual(Array(2).fill(`MARKETING_VERSION = ${version};`));
  });

  test('registers every font in assets/fonts and the icon font', () => {
    const fontNames = readProjectFile('ios/Itmam/Info.plist').match(
      /[\w-]+\.ttf/g,
    );

    expect(fontNames.sort()).toEqual(
      [...listFileNames('assets/fonts'), 'MaterialDesignIcons.ttf'].sort(),
    );
  });
});
