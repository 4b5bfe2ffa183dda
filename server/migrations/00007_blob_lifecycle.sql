-- +goose Up
ALTER TABLE blobs
    -- The estimated memory of decoding an image, or 0 for any other file.
    ADD COLUMN decoded_size_bytes bigint NOT NULL DEFAULT 0,
    -- When a reference that leaves no tombstone ended. The retention period then starts again.
    ADD COLUMN released_at timestamptz;

ALTER TABLE organisations ADD FOREIGN KEY (logo_blob_key) REFERENCES blobs;
CREATE INDEX organisations_logo ON organisations (logo_blob_key);

-- +goose Down
DROP INDEX organisations_logo;
ALTER TABLE organisations DROP CONSTRAINT organisations_logo_blob_key_fkey;
ALTER TABLE blobs DROP COLUMN decoded_size_bytes, DROP COLUMN released_at;
