-- +goose Up
CREATE INDEX sign_offs_mailed ON sign_offs (received_at) WHERE signer_email IS NOT NULL;

-- +goose Down
DROP INDEX sign_offs_mailed;
