-- +goose Up
-- The server_changed_at up to which an organisation's records have been turned into notifications.
CREATE TABLE notification_cursors (
    org_id            uuid PRIMARY KEY REFERENCES organisations ON DELETE CASCADE,
    collected_through timestamptz NOT NULL
);

-- One row per event to mail. A sent row stays for a day, because a sign-off changes again when its
-- certificate is stored and must not be mailed twice.
CREATE TABLE notifications (
    source_id     uuid NOT NULL,
    org_id        uuid NOT NULL REFERENCES organisations ON DELETE CASCADE,
    user_id       uuid NOT NULL,
    type          text NOT NULL CHECK (type IN ('assigned', 'commented', 'fixReported', 'signedOff')),
    pin_id        uuid,
    share_link_id uuid,
    actor_name    text NOT NULL,
    excerpt       text,
    occurred_at   timestamptz NOT NULL,
    is_sent       boolean NOT NULL DEFAULT false,
    PRIMARY KEY (org_id, source_id)
);
CREATE INDEX notifications_pending_idx ON notifications (user_id, org_id) WHERE NOT is_sent;

-- +goose Down
DROP TABLE notifications, notification_cursors;
