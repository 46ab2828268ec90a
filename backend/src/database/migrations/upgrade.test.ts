import { PGlite } from '@electric-sql/pglite';
import { expect, test } from 'vitest';

import { MIGRATIONS } from '.';

const LAST_OF_FIRST_RELEASE = '120-travel-together';

const STORED = `
  insert into users (email) values ('host@example.com'), ('guest@example.com');
  insert into profiles (user_id, display_name, birth_date, sun_sign) select id, nullif(split_part(email, '@', 1), 'host'), '1990-08-01', 'leo' from users;
  insert into blocks select host.id, guest.id from users host, users guest where host.id <> guest.id;
  insert into photos (id, user_id, purpose) select gen_random_uuid(), id, 'profile' from users;
  insert into plans (host_id, kind, title, category, starts_at, ends_at, timezone, place_id, area_name, area_geohash5, place_name, spots)
    select id, 'one_to_one', email, 'coffee', now(), now() + '1 hour', 'UTC', 1, 'Lisbon', 'eycs2', 'The kiosk', 1 from users;
  insert into conversations (type, plan_id) select 'plan', id from plans;
  insert into conversation_members (conversation_id, user_id, joined_seq, read_seq, left_seq, joined_at)
    select chat.id, host_id, 0, 0, case when title like 'guest%' then 0 end, now()
    from conversations chat join plans on plans.id = plan_id;
  insert into reports (reporter_id, target_type, target_id, reason, snapshot) select host_id, 'plan', id, 'scam', '{}' from plans;`;

test('what the first release stored is whole after the later migrations', async () => {
  const db = await PGlite.create();
  const run = async (which) => {
    for (const name of Object.keys(MIGRATIONS).filter(which).sort()) await db.exec(MIGRATIONS[name]);
  };
  const everything = () =>
    Promise.all(
      ['users', 'profiles', 'blocks', 'photos', 'plans', 'conversations', 'conversation_members', 'reports'].map(
        async (table) => (await db.query(`select * from ${table} order by 1`)).rows,
      ),
    );
  await run((name) => name <= LAST_OF_FIRST_RELEASE);
  await db.exec(STORED);
  const before = await everything();
  await run((name) => name > LAST_OF_FIRST_RELEASE);

  expect(await everything()).toMatchObject(before);
  const left = await db.query('select title from conversations join plans on plans.id = plan_id where had_leaver');
  expect(left.rows).toEqual([{ title: 'guest@example.com' }]);
  const names = await db.query('select known_as, blocker_known_as from blocks order by 1');
  expect(names.rows).toEqual([
    { known_as: 'A member', blocker_known_as: 'guest' },
    { known_as: 'guest', blocker_known_as: 'A member' },
  ]);
  await db.close();
});
