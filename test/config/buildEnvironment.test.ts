import { readBuildEnvironment } from '../../src/config/buildEnvironment';

const PRODUCTION_VARIABLES = {
  APP_VARIANT: 'production',
  APP_IDENTIFIER: 'example.yaziyor',
  FEEDBACK_EMAIL: 'destek@yaziyor.example',
  APP_STORE_URL: 'https://magaza.example/1',
  APP_STORE_DEVELOPER_URL: 'https://magaza.example/2',
  PLAY_STORE_URL: 'https://magaza.example/3',
  PLAY_STORE_DEVELOPER_URL: 'https://magaza.example/4',
};

test('a development build needs no setting and takes no other variable', () => {
  expect(readBuildEnvironment({ SECRET_TOKEN: 'x' })).toEqual({ APP_VARIANT: 'development', BUILD_NUMBER: 1 });
});

test('a production build needs no catalog URL', () => {
  expect(readBuildEnvironment(PRODUCTION_VARIABLES)).toMatchObject(PRODUCTION_VARIABLES);
});

test('a production build names its missing setting', () => {
  expect(() => readBuildEnvironment({ ...PRODUCTION_VARIABLES, FEEDBACK_EMAIL: ' ' })).toThrow(
    'settings: FEEDBACK_EMAIL.',
  );
});

test('the catalog URL must be https', () => {
  expect(() => readBuildEnvironment({ CATALOG_URL: 'http://katalog.example/m.json' })).toThrow(
    'CATALOG_URL (Expected an https URL)',
  );
});
