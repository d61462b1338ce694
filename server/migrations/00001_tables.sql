-- +goose Up
CREATE TYPE event_plan AS ENUM ('free', 'upgrade_pending', 'full');
CREATE TYPE member_role AS ENUM ('owner', 'manager', 'door', 'promoter');
CREATE TYPE membership_status AS ENUM ('invited', 'active');
CREATE TYPE guest_rsvp AS ENUM ('pending', 'yes', 'no', 'maybe');
CREATE TYPE invitation_status AS ENUM ('queued', 'sent', 'rejected', 'rate_limited', 'failed');

-- Unlike a table constraint, a domain constraint is checked only when its column is assigned.
CREATE DOMAIN name_text AS text CHECK (char_length(VALUE) BETWEEN 1 AND 80);
CREATE DOMAIN note_text AS text CHECK (char_length(VALUE) <= 500);
CREATE DOMAIN capacity_count AS integer CHECK (VALUE BETWEEN 1 AND 100000);
CREATE DOMAIN plus_one_count AS integer CHECK (VALUE BETWEEN 0 AND 10);
CREATE DOMAIN party_size AS integer CHECK (VALUE BETWEEN 1 AND 11);

-- With a larger cache, each connection reserves a range and revisions commit out of order.
CREATE SEQUENCE revisions CACHE 1;

CREATE TABLE accounts (
    id              uuid PRIMARY KEY,
    email           text NOT NULL UNIQUE,
    password_hash   text NOT NULL,
    -- A token is valid only while its session_version claim equals this value.
    session_version integer NOT NULL
);

CREATE TABLE profiles (
    id                 uuid PRIMARY KEY REFERENCES accounts ON DELETE CASCADE,
    display_name       name_text NOT NULL,
    push_enabled       boolean NOT NULL DEFAULT true,
    notify_new_guest   boolean NOT NULL DEFAULT true,
    notify_vip_arrival boolean NOT NULL DEFAULT true,
    notify_event_full  boolean NOT NULL DEFAULT true,
    notify_list_full   boolean NOT NULL DEFAULT true,
    created_at         timestamptz(3) NOT NULL DEFAULT now()
);

CREATE TABLE events (
    id         uuid PRIMARY KEY,
    name       name_text NOT NULL,
    starts_at  timestamptz(3) NOT NULL,
    ends_at    timestamptz(3) NOT NULL,
    time_zone  text NOT NULL,
    venue      text NOT NULL,
    capacity   capacity_count NOT NULL,
    currency   char(3) NOT NULL,
    plan       event_plan NOT NULL DEFAULT 'free',
    -- A soft-deleted event can outlive its owner's account.
    owner_id   uuid REFERENCES accounts ON DELETE SET NULL,
    cover_id   uuid UNIQUE,
    deleted_at timestamptz(3),
    CHECK (ends_at > starts_at),
    CHECK (owner_id IS NOT NULL OR deleted_at IS NOT NULL)
);
CREATE INDEX ON events (owner_id);

-- Row rules cannot hide columns, so restricted columns have tables of their own.
CREATE TABLE event_finances (
    event_id     uuid PRIMARY KEY REFERENCES events ON DELETE CASCADE,
    ticket_price numeric NOT NULL CHECK (ticket_price >= 0),
    cost         numeric NOT NULL CHECK (cost >= 0)
);

-- Written by triggers only.
CREATE TABLE event_counters (
    event_id             uuid PRIMARY KEY REFERENCES events ON DELETE CASCADE,
    revision             bigint NOT NULL DEFAULT 0,
    details_revision     bigint NOT NULL DEFAULT 0,
    guest_count          integer NOT NULL DEFAULT 0,
    total_headcount      integer NOT NULL DEFAULT 0,
    checked_in_headcount integer NOT NULL DEFAULT 0
);

CREATE TABLE memberships (
    id            uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    event_id      uuid NOT NULL REFERENCES events ON DELETE CASCADE,
    user_id       uuid REFERENCES accounts ON DELETE CASCADE,
    role          member_role NOT NULL,
    list_ids      uuid[] NOT NULL DEFAULT '{}',
    invited_email text NOT NULL,
    status        membership_status NOT NULL DEFAULT 'invited',
    sync_epoch    uuid NOT NULL DEFAULT gen_random_uuid(),
    created_at    timestamptz NOT NULL DEFAULT now(),
    UNIQUE (user_id, event_id),
    UNIQUE (event_id, invited_email),
    CHECK ((status = 'active') = (user_id IS NOT NULL))
);
CREATE UNIQUE INDEX memberships_single_owner ON memberships (event_id) WHERE role = 'owner';

CREATE TABLE tiers (
    event_id          uuid NOT NULL REFERENCES events ON DELETE CASCADE,
    id                uuid NOT NULL,
    name              name_text NOT NULL,
    color             text NOT NULL CHECK (color ~ '^#[0-9A-Fa-f]{6}$'),
    icon              text NOT NULL,
    notify_on_arrival boolean NOT NULL,
    is_paying         boolean NOT NULL,
    sort_index        bigint GENERATED ALWAYS AS IDENTITY,
    -- Set on deletion. It always names a tier that is not deleted.
    replacement_id    uuid CHECK (replacement_id <> id),
    PRIMARY KEY (event_id, id),
    FOREIGN KEY (event_id, replacement_id) REFERENCES tiers
);

CREATE TABLE guest_lists (
    event_id       uuid NOT NULL REFERENCES events ON DELETE CASCADE,
    id             uuid NOT NULL UNIQUE,
    name           name_text NOT NULL,
    capacity       capacity_count,
    created_by     uuid NOT NULL,
    headcount      integer NOT NULL DEFAULT 0,
    sort_index     bigint GENERATED ALWAYS AS IDENTITY,
    -- Set on deletion. It always names a list that is not deleted.
    replacement_id uuid CHECK (replacement_id <> id),
    PRIMARY KEY (event_id, id),
    FOREIGN KEY (event_id, replacement_id) REFERENCES guest_lists
);

-- added_by and checked_in_by have no foreign key: the record outlives a deleted account.
CREATE TABLE guests (
    event_id       uuid NOT NULL,
    id             uuid NOT NULL,
    list_id        uuid NOT NULL,
    tier_id        uuid NOT NULL,
    name           name_text NOT NULL,
    plus_ones      plus_one_count NOT NULL DEFAULT 0,
    note           note_text NOT NULL DEFAULT '',
    rsvp           guest_rsvp NOT NULL DEFAULT 'pending',
    qr_code        text COLLATE "C" NOT NULL UNIQUE,
    checked_in_at  timestamptz(3),
    checked_in_by  uuid,
    -- The uncapped sum of the standing check-ins.
    admitted_total integer NOT NULL DEFAULT 0,
    arrived_count  integer NOT NULL GENERATED ALWAYS AS (least(admitted_total, plus_ones + 1)) STORED,
    listed_count   integer NOT NULL
        GENERATED ALWAYS AS (CASE WHEN deleted_at IS NULL THEN plus_ones + 1 ELSE 0 END) STORED,
    added_by       uuid NOT NULL,
    -- Maps each edited field to "<created_at> <op_id>" of the operation that last set it.
    field_versions jsonb NOT NULL DEFAULT '{}',
    revision       bigint NOT NULL DEFAULT nextval('revisions'),
    updated_at     timestamptz(3) NOT NULL DEFAULT now(),
    deleted_at     timestamptz(3),
    PRIMARY KEY (event_id, id),
    FOREIGN KEY (event_id, list_id) REFERENCES guest_lists ON DELETE CASCADE,
    FOREIGN KEY (event_id, tier_id) REFERENCES tiers ON DELETE CASCADE
);
-- The predicate reserves this index for queries on revision. Without it, the planner can choose
-- it for a look-up by id in an event that has no statistics yet, and scan the whole event.
CREATE INDEX guests_by_revision ON guests (event_id, revision) WHERE revision IS NOT NULL;

CREATE TABLE guest_contacts (
    guest_id          uuid NOT NULL,
    event_id          uuid NOT NULL,
    contact           text CHECK (char_length(contact) BETWEEN 1 AND 254),
    link_token        text COLLATE "C" NOT NULL UNIQUE,
    invitation_status invitation_status,
    PRIMARY KEY (guest_id, event_id),
    FOREIGN KEY (event_id, guest_id) REFERENCES guests ON DELETE CASCADE
);

CREATE TABLE check_ins (
    id                      uuid PRIMARY KEY,
    event_id                uuid NOT NULL,
    guest_id                uuid NOT NULL,
    checked_in_at           timestamptz(3) NOT NULL,
    checked_in_by           uuid NOT NULL,
    -- NULL is the whole party, whatever its size becomes.
    admitted_count          party_size,
    over_capacity_confirmed boolean NOT NULL DEFAULT false,
    is_over_capacity        boolean NOT NULL DEFAULT false,
    undone_at               timestamptz(3),
    undone_by               uuid,
    FOREIGN KEY (event_id, guest_id) REFERENCES guests ON DELETE CASCADE
);
CREATE INDEX ON check_ins (guest_id);

-- A foreign key would lock the event's row for each operation. The purge deletes these rows itself.
CREATE TABLE applied_operations (
    event_id uuid NOT NULL,
    op_id    text COLLATE "C" NOT NULL,
    user_id  uuid NOT NULL,
    PRIMARY KEY (event_id, op_id, user_id)
);
