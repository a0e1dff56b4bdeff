import { sql, type Migration } from 'kysely';

export const purchases: Migration = {
  async up(db) {
    await sql`
      create type tier as enum ('core', 'developer');
      create type seat_role as enum ('member', 'buyer');
      create type order_state as enum ('pending', 'settling', 'paid', 'declined');

      create table purchases (
        id uuid primary key default gen_random_uuid(),
        tier tier not null,
        install_id text not null,
        email text not null,
        paid_at timestamptz not null default now()
      );

      create table orders (
        id uuid primary key default gen_random_uuid(),
        install_id text not null,
        tier tier not null,
        amount integer not null check (amount > 0),
        currency text not null,
        state order_state not null default 'pending',
        purchase_id uuid references purchases,
        email text not null default '',
        platform text,
        decline_reason text,
        leased_until timestamptz not null default now(),
        created_at timestamptz not null default now(),
        settled_at timestamptz,
        check (state <> 'paid' or purchase_id is not null)
      );
      create unique index one_open_order on orders (install_id, tier) where state in ('pending', 'settling');
      create unique index one_payment_at_a_time on orders (install_id) where state = 'settling';
      create unique index each_tier_paid_once on orders (purchase_id, tier) where state in ('settling', 'paid');
      create index on orders (email) where state = 'paid';

      create table seats (
        id uuid primary key default gen_random_uuid(),
        purchase_id uuid not null references purchases,
        install_id text not null,
        role seat_role not null,
        name text,
        platform text,
        joined_at timestamptz not null default now(),
        unique (install_id, purchase_id)
      );
      create index on seats (purchase_id);

      create table codes (
        hash bytea primary key,
        purchase_id uuid not null references purchases,
        invited_by uuid references seats on delete cascade,
        expires_at timestamptz not null
      );
      create index on codes (invited_by);

      create table limits (key bytea primary key, count integer not null, expires_at timestamptz not null);

      create table telemetry (event jsonb not null, received_at timestamptz not null default now());
      create index on telemetry (received_at);
    `.execute(db);
  },
};
