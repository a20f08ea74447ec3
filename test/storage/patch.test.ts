import { readFileSync } from 'node:fs';

// Native code cannot run in these tests, so they check that the installed source has the patch.
const installed = (file) =>
  readFileSync(`node_modules/@react-native-async-storage/async-storage/${file}`, 'utf8');

test('Android reports a database that fails to open, and does not delete it', () => {
  const source = installed(
    'android/src/main/java/com/reactnativecommunity/asyncstorage/ReactDatabaseSupplier.java',
  );
  const [opening] = /boolean ensureDatabase\(\).*?\n {2}}/s.exec(source);
  expect(opening).not.toContain('deleteDatabase');
  expect(opening).toContain('return false;');
});

test('iOS reports a manifest that does not parse, and does not start an empty one', () => {
  const [parsing] = /_manifest = RCTJSONParseMutable.*?}/s.exec(
    installed('ios/RNCAsyncStorage.mm'),
  );
  expect(parsing).toContain('return RCTMakeError');
});
