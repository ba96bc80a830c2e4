import { migrateDatabase, NewerDatabaseError } from '../../../src/services/database/migrate';
import { counters } from '../../../src/services/database/schema/projects';
import { seedProject } from '../../support/journal-fixtures';
import { countRows, createTestDevice, createUnopenedDevice } from '../../support/test-device';

test('a failed transaction does not roll back a concurrent one', async () => {
  const device = await createTestDevice();
  const insertCounter = (transaction, name) =>
    transaction.insert(counters).values({ name, lastValue: 1 });

  await Promise.allSettled([
    device.services.database.runTransaction(async (transaction) => {
      await insertCounter(transaction, 'rolled back');
      throw new Error('Injected failure');
    }),
    device.services.database.runTransaction((transaction) =>
      insertCounter(transaction, 'committed'),
    ),
  ]);

  expect(await device.executeSql('select name from counters')).toEqual([['committed']]);
});

test('a full disk is reported as the cause, not the failed rollback', async () => {
  const device = await createTestDevice();
  await device.executeSql('PRAGMA max_page_count = 1');

  await expect(seedProject(device.services, { notes: 'x'.repeat(100_000) })).rejects.toMatchObject({
    cause: { message: 'database or disk is full' },
  });
});

test('refuses a database from a newer version', async () => {
  const device = await createUnopenedDevice();
  await device.executeSql('PRAGMA user_version = 999');

  await expect(device.services.database.open()).rejects.toThrow(NewerDatabaseError);
});

describe('migrateDatabase', () => {
  const joinStatements = (...statements) => statements.join('--> statement-breakpoint');
  const FIRST_MIGRATION = joinStatements(
    'create table parents (id integer primary key)',
    'create table children (parentId integer references parents (id) on delete cascade)',
    'insert into parents values (1)',
    'insert into children values (1)',
  );

  test('keeps child rows when a migration rebuilds their parent table', async () => {
    const device = await createUnopenedDevice();
    await migrateDatabase(device.executeSql, [FIRST_MIGRATION]);
    const rebuild = joinStatements(
      'create table rebuilt (id integer primary key)',
      'insert into rebuilt select id from parents',
      'drop table parents',
      'alter table rebuilt rename to parents',
    );

    await migrateDatabase(device.executeSql, [FIRST_MIGRATION, rebuild]);

    expect(await countRows(device, 'children')).toBe(1);
  });

  test('rolls back a migration that orphans rows', async () => {
    const device = await createUnopenedDevice();

    await expect(
      migrateDatabase(device.executeSql, [FIRST_MIGRATION, 'delete from parents']),
    ).rejects.toThrow('breaks foreign keys');

    expect(await countRows(device, 'parents')).toBe(1);
  });
});
