-- +goose Up
-- A deleted account keeps an anonymised row, so that the records it created keep a valid author.
CREATE TABLE users (
    id                     uuid PRIMARY KEY,
    email                  text NOT NULL,
    display_name           text NOT NULL,
    receives_activity_mail boolean NOT NULL DEFAULT true,
    created_at             timestamptz NOT NULL,
    deleted_at             timestamptz
);
CREATE UNIQUE INDEX users_email_key ON users (email) WHERE deleted_at IS NULL;

CREATE TABLE sessions (
    id         uuid PRIMARY KEY,
    user_id    uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    created_at timestamptz NOT NULL,
    expires_at timestamptz NOT NULL
);
CREATE INDEX sessions_user_id_idx ON sessions (user_id);

CREATE TABLE sign_in_codes (
    id                   uuid PRIMARY KEY,
    email                text NOT NULL,
    code_hash            bytea NOT NULL,
    token_hash           bytea NOT NULL UNIQUE,
    client_network       text NOT NULL,
    failed_attempt_count integer NOT NULL DEFAULT 0,
    is_consumed          boolean NOT NULL DEFAULT false,
    created_at           timestamptz NOT NULL,
    expires_at           timestamptz NOT NULL
);
CREATE INDEX sign_in_codes_email_idx ON sign_in_codes (email, created_at);
CREATE INDEX sign_in_codes_client_network_idx ON sign_in_codes (client_network, created_at);

-- last_changed_at is the counter from which the organisation's rows take server_changed_at.
CREATE TABLE organisations (
    id              uuid PRIMARY KEY,
    name            text NOT NULL CHECK (char_length(name) BETWEEN 1 AND 80),
    logo_blob_key   text,
    created_at      timestamptz NOT NULL,
    last_changed_at timestamptz NOT NULL DEFAULT 'epoch'
);

CREATE TABLE memberships (
    id                uuid PRIMARY KEY,
    org_id            uuid NOT NULL REFERENCES organisations ON DELETE CASCADE,
    user_id           uuid REFERENCES users,
    email             text NOT NULL,
    display_name      text,
    role              text NOT NULL CHECK (role IN ('owner', 'member', 'viewer')),
    status            text NOT NULL CHECK (status IN ('invited', 'active')),
    invited_at        timestamptz,
    created_at        timestamptz NOT NULL,
    deleted           boolean NOT NULL DEFAULT false,
    server_changed_at timestamptz NOT NULL,
    CHECK ((status = 'active') = (user_id IS NOT NULL))
);
CREATE UNIQUE INDEX memberships_user_key ON memberships (user_id, org_id) WHERE NOT deleted;
CREATE UNIQUE INDEX memberships_email_key ON memberships (email, org_id) WHERE NOT deleted;
CREATE INDEX memberships_changes_idx ON memberships (org_id, server_changed_at);

-- One row per requested invitation mail. Rows with no sent_at are the outbox; all rows count
-- towards the sender's rate limit.
CREATE TABLE invitation_mails (
    id            uuid PRIMARY KEY,
    membership_id uuid NOT NULL REFERENCES memberships ON DELETE CASCADE,
    invited_by    uuid NOT NULL REFERENCES users,
    created_at    timestamptz NOT NULL,
    sent_at       timestamptz
);
CREATE INDEX invitation_mails_membership_id_idx ON invitation_mails (membership_id);
CREATE INDEX invitation_mails_invited_by_idx ON invitation_mails (invited_by, created_at);

-- +goose Down
DROP TABLE invitation_mails, memberships, organisations, sign_in_codes, sessions, users;
