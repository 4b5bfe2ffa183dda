-- +goose Up
CREATE TABLE blobs (
    key        text PRIMARY KEY,
    -- No foreign key: the row outlives its organisation so that the purge job finds the files.
    org_id     uuid NOT NULL,
    -- Set for a file sent in parts, so that repeating the last part returns the same key.
    upload_id  uuid,
    mime_type  text NOT NULL,
    size_bytes bigint NOT NULL CHECK (size_bytes >= 0),
    width      integer NOT NULL DEFAULT 0,
    height     integer NOT NULL DEFAULT 0,
    is_image   boolean NOT NULL,
    created_at timestamptz NOT NULL
);

CREATE UNIQUE INDEX blobs_upload_id ON blobs (upload_id, org_id) WHERE upload_id IS NOT NULL;

-- +goose Down
DROP TABLE blobs;
