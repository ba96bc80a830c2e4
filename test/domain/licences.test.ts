import packageJson from '../../package.json';
import licences from '../../src/domain/content/licences.json';

test('every runtime dependency has a licence notice', () => {
  const creditedNames = licences
    .flatMap(({ notices }) => notices)
    .flatMap(({ packages }) => packages);
  expect(new Set(creditedNames)).toEqual(new Set(Object.keys(packageJson.dependencies)));
});
