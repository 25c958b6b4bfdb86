/** @jest-environment node */
import path from 'node:path';
import metroConfig from '../metro.config';
import { findBundleViolations } from './bundleGuard';

const PROJECT_ROOT = '/home/dev/seamline';

function checkBundle({ code = '', sourcePaths = [] }) {
  return findBundleViolations({ code, sourcePaths }, PROJECT_ROOT);
}

describe('findBundleViolations', () => {
  it('accepts app and library modules, even under a parent directory named dev', () => {
    const sourcePaths = [
      '__prelude__',
      `${PROJECT_ROOT}/src/shared/device/types.ts`,
      `${PROJECT_ROOT}/node_modules/react-native/index.js`,
      `${PROJECT_ROOT}/node_modules/library/dev/index.js`,
    ];
    expect(checkBundle({ code: 'name@example.com', sourcePaths })).toEqual([]);
  });

  it.each([
    'dev/fakes/index.ts',
    'e2e/fixtures.ts',
    'node_modules/react-native-web/dist/index.js',
    'node_modules/library/node_modules/react-dom/index.js',
  ])('reports the module %s', sourcePath => {
    expect(
      checkBundle({ sourcePaths: [`${PROJECT_ROOT}/${sourcePath}`] }),
    ).toEqual([`forbidden module ${sourcePath}`]);
  });

  it('reports a test login in any letter case', () => {
    expect(checkBundle({ code: '"admin@Workshop.Example"' })).toEqual([
      'test login domain workshop.example',
    ]);
  });
});

describe("Metro's block list", () => {
  it.each([
    ['dev/fakes/index.ts', true],
    ['server/.venv/library.js', true],
    ['.data/photos/1.jpg', true],
    ['src/shared/device/types.ts', false],
    ['node_modules/library/server/index.js', false],
  ])('for %s is %s', (filePath, isBlocked) => {
    const absolutePath = path.resolve(__dirname, '..', filePath);
    expect(
      metroConfig.resolver.blockList.some(pattern =>
        pattern.test(absolutePath),
      ),
    ).toBe(isBlocked);
  });
});
