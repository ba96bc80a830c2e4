import { createDatabase } from '../src/services/database/database';
import type { SqlDriver } from '../src/services/database/sql-driver';
import type { Services } from '../src/services/services';

const FAILING_STATEMENTS: Record<string, RegExp> = {
  open: /^PRAGMA/,
  read: /^select/,
  write: /^(insert|update|delete)/,
};

function throwInjectedFailure(): never {
  throw new Error('Failure injected by the "fail" query parameter');
}

/** Makes the named operations fail, so that the preview can show each error state. */
export function injectFailures(
  services: Services,
  driver: SqlDriver,
  failures: string[],
): Services {
  if (failures.length === 0) return services;
  // The others wait for the first screen, since start-up tasks have no error state to show.
  let activeFailures: string[] = failures.filter((name) => name === 'open');
  const failingDriver: SqlDriver = async (sql, parameters) =>
    activeFailures.some((name) => FAILING_STATEMENTS[name]?.test(sql))
      ? throwInjectedFailure()
      : driver(sql, parameters);
  return {
    ...services,
    database: createDatabase(async () => failingDriver),
    archiver: failures.includes('zip') ? null : services.archiver,
    encodeJpeg: failures.includes('photo') ? throwInjectedFailure : services.encodeJpeg,
    getCurrentTime: failures.includes('render') ? throwInjectedFailure : services.getCurrentTime,
    hideSplashScreen: () => {
      activeFailures = failures;
    },
  };
}
