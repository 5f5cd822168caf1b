import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import * as identifiers from '../../src/config/nativeIdentifiers';
import { widgetItemSchema, widgetSnapshotSchema } from '../../src/types/widget';

const SWIFT_SOURCE = readFileSync('targets/widget/Snapshot.swift', 'utf8');

function getStoredPropertyNames(structName) {
  const body = SWIFT_SOURCE.split(`struct ${structName}:`)[1].split('\n}')[0];
  return [...body.matchAll(/^ {2}let (\w+):/gm)].map(([, name]) => name);
}

test.each([
  ['appScheme', identifiers.APP_SCHEME],
  ['appGroup', identifiers.APP_GROUP],
  ['widgetKind', identifiers.WIDGET_KIND],
  ['snapshotKey', identifiers.WIDGET_SNAPSHOT_KEY],
  ['thumbnailDirectoryName', identifiers.THUMBNAIL_DIRECTORY_NAME],
])('Swift has the same %s', (name, expectedValue) => {
  expect(SWIFT_SOURCE).toContain(`static let ${name} = "${expectedValue}"`);
});

test.each([
  ['Snapshot', widgetSnapshotSchema],
  ['SnapshotItem', widgetItemSchema],
])("Swift's %s has the same keys", (structName, schema) => {
  expect(getStoredPropertyNames(structName)).toEqual(Object.keys(schema.shape));
});

test.each([
  ['app', "require('./app.config.ts').default.ios"],
  ['widget', "require('./targets/widget/expo-target.config.js')"],
])("the %s's config declares the App Group", (_name, configExpression) => {
  const output = execFileSync(process.execPath, [
    '--require',
    'tsx/cjs',
    '--print',
    `JSON.stringify(${configExpression}.entitlements)`,
  ]);

  expect(JSON.parse(output)).toEqual({ 'com.apple.security.application-groups': [identifiers.APP_GROUP] });
});
