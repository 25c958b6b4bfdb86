import path from 'node:path';

const FORBIDDEN_SOURCE_PATTERNS = [
  /^(dev|e2e)\//,
  /(^|\/)node_modules\/(react-native-web|react-dom)\//,
];

const TEST_LOGIN_DOMAIN = 'workshop.example';

export interface Bundle {
  code: string;
  /** The `sources` of the bundle's source map. */
  sourcePaths: string[];
}

/** Returns one message for each module or string in `bundle` that a release must not contain. */
export function findBundleViolations(
  bundle: Bundle,
  projectRoot: string,
): string[] {
  const violations = bundle.sourcePaths
    .map(sourcePath =>
      path
        .relative(projectRoot, path.resolve(projectRoot, sourcePath))
        .replaceAll(path.sep, '/'),
    )
    .filter(sourcePath =>
      FORBIDDEN_SOURCE_PATTERNS.some(pattern => pattern.test(sourcePath)),
    )
    .map(sourcePath => `forbidden module ${sourcePath}`);
  if (bundle.code.toLowerCase().includes(TEST_LOGIN_DOMAIN)) {
    violations.push(`test login domain ${TEST_LOGIN_DOMAIN}`);
  }
  return violations;
}
