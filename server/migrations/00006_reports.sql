-- +goose Up
-- One row per requested report. heartbeat_at is the time of the request until a worker claims the
-- row, and then the worker's latest update.
CREATE TABLE reports (
    id            uuid PRIMARY KEY,
    org_id        uuid NOT NULL REFERENCES organisations ON DELETE CASCADE,
    requested_by  uuid NOT NULL REFERENCES users,
    request       json NOT NULL,
    file_name     text NOT NULL,
    status        text NOT NULL CHECK (status IN ('queued', 'running', 'done', 'failed')),
    progress      double precision NOT NULL CHECK (progress BETWEEN 0 AND 1),
    attempt_count integer NOT NULL,
    heartbeat_at  timestamptz NOT NULL,
    blob_key      text REFERENCES blobs ON DELETE CASCADE,
    created_at    timestamptz NOT NULL,
    CHECK ((status = 'done') = (blob_key IS NOT NULL))
);
CREATE INDEX reports_org ON reports (org_id);
CREATE INDEX reports_requester ON reports (requested_by, created_at);
CREATE INDEX reports_blob ON reports (blob_key);

-- The outbox of certificates. A row is deleted when its mail is sent.
CREATE TABLE certificate_mails (
    sign_off_id uuid NOT NULL,
    org_id      uuid NOT NULL,
    recipient   text NOT NULL,
    created_at  timestamptz NOT NULL,
    PRIMARY KEY (sign_off_id, org_id, recipient),
    FOREIGN KEY (sign_off_id, org_id) REFERENCES sign_offs ON DELETE CASCADE
);

-- +goose Down
DROP TABLE certificate_mails, reports;
