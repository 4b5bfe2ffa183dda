-- +goose Up

-- Conventions of the synced tables:
--   * Devices choose ids, so an id is unique only within its organisation.
--   * With stale statistics, PostgreSQL may find one id by scanning any index that has org_id. So
--     parent indexes omit org_id or hold it as an expression, and the always-true predicate of a
--     *_changes index hides it from queries that do not compare server_changed_at.
--   * User ids have no foreign key: user rows are never deleted, so the check would only cost time.
--   * A deleted row stays as a tombstone. Its content is erased at purge_at, which is then cleared.
--   * Rows are removed only with their organisation, through the parent foreign keys. Blob foreign
--     keys are deferred so that this cascade can run in any order.

CREATE TABLE projects (
    id                uuid NOT NULL,
    org_id            uuid NOT NULL REFERENCES organisations ON DELETE CASCADE,
    name              text NOT NULL,
    site_ref          text,
    archived          boolean NOT NULL,
    archived_at       timestamptz,
    last_snag_number  integer NOT NULL,
    created_by        uuid NOT NULL,
    updated_at        timestamptz NOT NULL,
    deleted           boolean NOT NULL,
    purge_at          timestamptz,
    server_changed_at timestamptz NOT NULL,
    PRIMARY KEY (id, org_id)
);
CREATE INDEX projects_changes ON projects (org_id, server_changed_at);
CREATE INDEX projects_purge ON projects (purge_at) WHERE purge_at IS NOT NULL;

CREATE TABLE galleries (
    id                uuid NOT NULL,
    org_id            uuid NOT NULL,
    project_id        uuid NOT NULL,
    name              text NOT NULL,
    cover_photo_id    uuid,
    created_by        uuid NOT NULL,
    updated_at        timestamptz NOT NULL,
    deleted           boolean NOT NULL,
    purge_at          timestamptz,
    server_changed_at timestamptz NOT NULL,
    PRIMARY KEY (id, org_id),
    FOREIGN KEY (project_id, org_id) REFERENCES projects ON DELETE CASCADE
);
CREATE INDEX galleries_project ON galleries (project_id);
CREATE INDEX galleries_changes ON galleries (org_id, server_changed_at) WHERE server_changed_at IS NOT NULL;
CREATE INDEX galleries_purge ON galleries (purge_at) WHERE purge_at IS NOT NULL;

CREATE TABLE photos (
    id                uuid NOT NULL,
    org_id            uuid NOT NULL,
    project_id        uuid NOT NULL,
    gallery_id        uuid NOT NULL,
    blob_key          text REFERENCES blobs DEFERRABLE INITIALLY DEFERRED,
    width             integer NOT NULL CHECK (width > 0),
    height            integer NOT NULL CHECK (height > 0),
    taken_at          timestamptz NOT NULL,
    lat               double precision,
    lng               double precision,
    last_pin_number   integer NOT NULL,
    created_by        uuid NOT NULL,
    updated_at        timestamptz NOT NULL,
    deleted           boolean NOT NULL,
    purge_at          timestamptz,
    server_changed_at timestamptz NOT NULL,
    PRIMARY KEY (id, org_id),
    FOREIGN KEY (gallery_id, org_id) REFERENCES galleries ON DELETE CASCADE,
    CHECK (deleted OR blob_key IS NOT NULL)
);
CREATE INDEX photos_gallery ON photos (gallery_id);
CREATE INDEX photos_blob ON photos (blob_key);
CREATE INDEX photos_changes ON photos (org_id, server_changed_at) WHERE server_changed_at IS NOT NULL;
CREATE INDEX photos_purge ON photos (purge_at) WHERE purge_at IS NOT NULL;

CREATE TABLE pins (
    id                uuid NOT NULL,
    org_id            uuid NOT NULL,
    project_id        uuid NOT NULL,
    photo_id          uuid NOT NULL,
    number            integer NOT NULL,
    snag_number       integer NOT NULL,
    x                 double precision NOT NULL CHECK (x BETWEEN 0 AND 1),
    y                 double precision NOT NULL CHECK (y BETWEEN 0 AND 1),
    status            text NOT NULL CHECK (status IN ('open', 'resolved')),
    resolved_by       uuid,
    resolved_at       timestamptz,
    created_by        uuid NOT NULL,
    created_at        timestamptz NOT NULL,
    updated_at        timestamptz NOT NULL,
    deleted           boolean NOT NULL,
    purge_at          timestamptz,
    server_changed_at timestamptz NOT NULL,
    PRIMARY KEY (id, org_id),
    FOREIGN KEY (photo_id, org_id) REFERENCES photos ON DELETE CASCADE
);
CREATE UNIQUE INDEX pins_photo ON pins (photo_id, number, (org_id::text));
CREATE UNIQUE INDEX pins_project ON pins (project_id, snag_number, (org_id::text));
CREATE INDEX pins_changes ON pins (org_id, server_changed_at) WHERE server_changed_at IS NOT NULL;
CREATE INDEX pins_purge ON pins (purge_at) WHERE purge_at IS NOT NULL;

CREATE TABLE pin_tasks (
    id                uuid NOT NULL,
    org_id            uuid NOT NULL,
    title             text,
    room              text,
    trade             text,
    trade_key         text,
    assignee_user_id  uuid,
    due_date          date,
    priority          text NOT NULL CHECK (priority IN ('normal', 'high')),
    updated_at        timestamptz NOT NULL,
    deleted           boolean NOT NULL,
    purge_at          timestamptz,
    server_changed_at timestamptz NOT NULL,
    PRIMARY KEY (id, org_id),
    FOREIGN KEY (id, org_id) REFERENCES pins ON DELETE CASCADE,
    CHECK ((trade IS NULL) = (trade_key IS NULL))
);
CREATE INDEX pin_tasks_changes ON pin_tasks (org_id, server_changed_at) WHERE server_changed_at IS NOT NULL;
CREATE INDEX pin_tasks_purge ON pin_tasks (purge_at) WHERE purge_at IS NOT NULL;

CREATE TABLE share_links (
    id                uuid NOT NULL,
    org_id            uuid NOT NULL,
    project_id        uuid NOT NULL,
    gallery_id        uuid,
    token             text NOT NULL UNIQUE,
    label             text NOT NULL,
    trade             text,
    trade_key         text,
    allow_download    boolean NOT NULL,
    allow_fix_reports boolean NOT NULL,
    allow_sign_off    boolean NOT NULL,
    revoked           boolean NOT NULL,
    expires_at        timestamptz,
    last_viewed_at    timestamptz,
    comment_count     integer NOT NULL,
    created_by        uuid NOT NULL,
    created_at        timestamptz NOT NULL,
    updated_at        timestamptz NOT NULL,
    deleted           boolean NOT NULL,
    purge_at          timestamptz,
    server_changed_at timestamptz NOT NULL,
    PRIMARY KEY (id, org_id),
    FOREIGN KEY (project_id, org_id) REFERENCES projects ON DELETE CASCADE,
    FOREIGN KEY (gallery_id, org_id) REFERENCES galleries ON DELETE CASCADE,
    CHECK ((trade IS NULL) = (trade_key IS NULL)),
    CHECK (revoked OR NOT deleted)
);
CREATE INDEX share_links_project ON share_links (project_id);
CREATE INDEX share_links_gallery ON share_links (gallery_id);
CREATE INDEX share_links_changes ON share_links (org_id, server_changed_at) WHERE server_changed_at IS NOT NULL;
CREATE INDEX share_links_purge ON share_links (purge_at) WHERE purge_at IS NOT NULL;

CREATE TABLE pin_events (
    id                uuid NOT NULL,
    org_id            uuid NOT NULL,
    pin_id            uuid NOT NULL,
    type              text NOT NULL CHECK (type IN (
        'created', 'assigned', 'commented', 'fixReported', 'fixRejected', 'resolved', 'reopened'
    )),
    actor_user_id     uuid,
    client_name       text,
    share_link_id     uuid,
    assignee_user_id  uuid,
    trade             text,
    excerpt           text,
    created_at        timestamptz NOT NULL,
    deleted           boolean NOT NULL,
    purge_at          timestamptz,
    server_changed_at timestamptz NOT NULL,
    PRIMARY KEY (id, org_id),
    FOREIGN KEY (pin_id, org_id) REFERENCES pins ON DELETE CASCADE
);
CREATE INDEX pin_events_pin ON pin_events (pin_id, server_changed_at);
CREATE INDEX pin_events_changes ON pin_events (org_id, server_changed_at) WHERE server_changed_at IS NOT NULL;
CREATE INDEX pin_events_purge ON pin_events (purge_at) WHERE purge_at IS NOT NULL;

CREATE TABLE pin_notes (
    id                uuid NOT NULL,
    org_id            uuid NOT NULL,
    pin_id            uuid NOT NULL,
    text              text NOT NULL,
    source            text NOT NULL CHECK (source IN ('team', 'client')),
    author_user_id    uuid,
    client_name       text,
    share_link_id     uuid,
    is_shared         boolean NOT NULL,
    reports_fix       boolean NOT NULL,
    rejects_fix       boolean NOT NULL,
    created_at        timestamptz NOT NULL,
    deleted           boolean NOT NULL,
    purge_at          timestamptz,
    server_changed_at timestamptz NOT NULL,
    PRIMARY KEY (id, org_id),
    FOREIGN KEY (pin_id, org_id) REFERENCES pins ON DELETE CASCADE
);
CREATE INDEX pin_notes_pin ON pin_notes (pin_id);
CREATE INDEX pin_notes_link ON pin_notes (share_link_id, created_at) WHERE share_link_id IS NOT NULL;
CREATE INDEX pin_notes_changes ON pin_notes (org_id, server_changed_at) WHERE server_changed_at IS NOT NULL;
CREATE INDEX pin_notes_purge ON pin_notes (purge_at) WHERE purge_at IS NOT NULL;

CREATE TABLE attachments (
    id                uuid NOT NULL,
    org_id            uuid NOT NULL,
    pin_id            uuid NOT NULL,
    file_name         text NOT NULL,
    mime_type         text NOT NULL,
    size_bytes        bigint NOT NULL,
    blob_key          text REFERENCES blobs DEFERRABLE INITIALLY DEFERRED,
    purpose           text NOT NULL CHECK (purpose IN ('file', 'fixPhoto')),
    created_by        uuid,
    share_link_id     uuid,
    note_id           uuid,
    created_at        timestamptz NOT NULL,
    deleted           boolean NOT NULL,
    purge_at          timestamptz,
    server_changed_at timestamptz NOT NULL,
    PRIMARY KEY (id, org_id),
    FOREIGN KEY (pin_id, org_id) REFERENCES pins ON DELETE CASCADE,
    CHECK (deleted OR blob_key IS NOT NULL)
);
CREATE INDEX attachments_pin ON attachments (pin_id);
CREATE INDEX attachments_blob ON attachments (blob_key);
CREATE INDEX attachments_link ON attachments (share_link_id, created_at) WHERE share_link_id IS NOT NULL;
CREATE INDEX attachments_changes ON attachments (org_id, server_changed_at) WHERE server_changed_at IS NOT NULL;
CREATE INDEX attachments_purge ON attachments (purge_at) WHERE purge_at IS NOT NULL;

CREATE TABLE strokes (
    id                uuid NOT NULL,
    org_id            uuid NOT NULL,
    photo_id          uuid NOT NULL,
    author_user_id    uuid NOT NULL,
    colour            text NOT NULL,
    width             integer NOT NULL,
    points            json NOT NULL,
    created_at        timestamptz NOT NULL,
    deleted           boolean NOT NULL,
    purge_at          timestamptz,
    server_changed_at timestamptz NOT NULL,
    PRIMARY KEY (id, org_id),
    FOREIGN KEY (photo_id, org_id) REFERENCES photos ON DELETE CASCADE
);
CREATE INDEX strokes_photo ON strokes (photo_id);
CREATE INDEX strokes_changes ON strokes (org_id, server_changed_at) WHERE server_changed_at IS NOT NULL;
CREATE INDEX strokes_purge ON strokes (purge_at) WHERE purge_at IS NOT NULL;

CREATE TABLE gallery_comments (
    id                uuid NOT NULL,
    org_id            uuid NOT NULL,
    share_link_id     uuid NOT NULL,
    client_name       text NOT NULL,
    text              text NOT NULL,
    created_at        timestamptz NOT NULL,
    deleted           boolean NOT NULL,
    purge_at          timestamptz,
    server_changed_at timestamptz NOT NULL,
    PRIMARY KEY (id, org_id),
    FOREIGN KEY (share_link_id, org_id) REFERENCES share_links ON DELETE CASCADE
);
CREATE INDEX gallery_comments_link ON gallery_comments (share_link_id, created_at);
CREATE INDEX gallery_comments_changes ON gallery_comments (org_id, server_changed_at) WHERE server_changed_at IS NOT NULL;
CREATE INDEX gallery_comments_purge ON gallery_comments (purge_at) WHERE purge_at IS NOT NULL;

CREATE TABLE sign_offs (
    id                   uuid NOT NULL,
    org_id               uuid NOT NULL,
    project_id           uuid NOT NULL,
    gallery_id           uuid,
    scope_name           text NOT NULL,
    signer_name          text NOT NULL,
    signer_company       text,
    signer_email         text,
    signature            json NOT NULL,
    declaration          text NOT NULL,
    resolved_count       integer NOT NULL,
    outstanding_count    integer NOT NULL,
    method               text NOT NULL CHECK (method IN ('inPerson', 'link')),
    created_by           uuid,
    share_link_id        uuid,
    snapshot_blob_key    text NOT NULL REFERENCES blobs DEFERRABLE INITIALLY DEFERRED,
    snapshot_sha256      text,
    certificate_blob_key text REFERENCES blobs DEFERRABLE INITIALLY DEFERRED,
    created_at           timestamptz NOT NULL,
    received_at          timestamptz NOT NULL,
    deleted              boolean NOT NULL CHECK (NOT deleted),
    purge_at             timestamptz CHECK (purge_at IS NULL),
    server_changed_at    timestamptz NOT NULL,
    PRIMARY KEY (id, org_id),
    FOREIGN KEY (project_id, org_id) REFERENCES projects ON DELETE CASCADE,
    FOREIGN KEY (gallery_id, org_id) REFERENCES galleries ON DELETE CASCADE
);
CREATE INDEX sign_offs_project ON sign_offs (project_id);
CREATE INDEX sign_offs_gallery ON sign_offs (gallery_id);
CREATE INDEX sign_offs_link ON sign_offs (share_link_id, received_at) WHERE share_link_id IS NOT NULL;
CREATE INDEX sign_offs_snapshot ON sign_offs (snapshot_blob_key);
CREATE INDEX sign_offs_certificate ON sign_offs (certificate_blob_key);
CREATE INDEX sign_offs_changes ON sign_offs (org_id, server_changed_at) WHERE server_changed_at IS NOT NULL;

-- Rows expire by age, so this table needs no foreign key, which would cost one check per op.
CREATE TABLE applied_ops (
    id         uuid NOT NULL,
    org_id     uuid NOT NULL,
    user_id    uuid NOT NULL,
    applied_at timestamptz NOT NULL,
    PRIMARY KEY (id, org_id, user_id)
);

-- +goose Down
DROP TABLE applied_ops, sign_offs, gallery_comments, strokes, attachments, pin_notes, pin_events,
    share_links, pin_tasks, pins, photos, galleries, projects;
