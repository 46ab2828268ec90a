export const appRoleScript = /* sql */ `
  -- Roles belong to the whole server, so another database may have made this one.
  do $$ begin
    if not exists (select from pg_roles where rolname = 'local_plans_app') then
      create role local_plans_app nologin;
      grant local_plans_app to current_user;
    end if;
  exception when duplicate_object or unique_violation then null;
  end $$;

  -- The job queue makes and upgrades a schema of its own.
  do $$ begin execute format('grant create on database %I to local_plans_app', current_database()); end $$;

  grant usage on schema public to local_plans_app;
  alter default privileges in schema public grant select, insert, update, delete on tables to local_plans_app;
  alter default privileges in schema public grant usage on sequences to local_plans_app;

  create table rate_limits (key varchar(255) primary key, points integer not null default 0, expire bigint);

  -- Socket events that are too large for NOTIFY wait here for a few seconds on their way to other nodes.
  create unlogged table socket_io_attachments (
    id bigserial primary key,
    created_at timestamptz not null default now(),
    payload bytea
  );
`;
