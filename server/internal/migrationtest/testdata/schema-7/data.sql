INSERT INTO public.applied_ops (id, org_id, user_id, applied_at) VALUES
	('1f0f44fc-cc84-46e7-8a00-ececfbc2171b', '7be3359e-7d51-4eee-b869-36783c4b6d69', '92210bfb-7611-4219-bf3c-73f5eeb45ed1', '2027-01-11 09:00:00+00'),
	('aadfb3fb-3c1c-49ad-ada9-fee4f921dafa', '7be3359e-7d51-4eee-b869-36783c4b6d69', '92210bfb-7611-4219-bf3c-73f5eeb45ed1', '2027-01-11 09:00:00+00'),
	('77e04db5-76eb-4ef1-a928-80b43884ff4a', '7be3359e-7d51-4eee-b869-36783c4b6d69', '92210bfb-7611-4219-bf3c-73f5eeb45ed1', '2027-01-11 09:00:00+00'),
	('ee35773b-54ed-44a5-a53f-bf71ba60d090', '7be3359e-7d51-4eee-b869-36783c4b6d69', '92210bfb-7611-4219-bf3c-73f5eeb45ed1', '2027-01-11 09:00:00+00'),
	('55153f32-d34a-4fea-b90c-b9ac1a0c5ca8', '7be3359e-7d51-4eee-b869-36783c4b6d69', '92210bfb-7611-4219-bf3c-73f5eeb45ed1', '2027-01-11 09:00:00+00'),
	('479863aa-8078-48d4-8f31-0dab3d5372d7', '7be3359e-7d51-4eee-b869-36783c4b6d69', '92210bfb-7611-4219-bf3c-73f5eeb45ed1', '2027-01-11 09:00:00+00'),
	('152d7105-2f3b-4266-87e1-78a24e4742e9', '7be3359e-7d51-4eee-b869-36783c4b6d69', '92210bfb-7611-4219-bf3c-73f5eeb45ed1', '2027-01-11 09:00:00+00'),
	('c043e25e-3020-4750-8cab-441f9da40c87', '7be3359e-7d51-4eee-b869-36783c4b6d69', '6dd7577d-b52d-4b35-a16f-ad97932be44e', '2027-01-11 09:00:00+00'),
	('08ce0b1a-0a75-4d43-9bef-26d6aeb67899', '7be3359e-7d51-4eee-b869-36783c4b6d69', '92210bfb-7611-4219-bf3c-73f5eeb45ed1', '2027-01-11 09:00:00+00'),
	('c2629533-9a18-4da7-993e-9c71b8146ead', '7be3359e-7d51-4eee-b869-36783c4b6d69', '92210bfb-7611-4219-bf3c-73f5eeb45ed1', '2027-01-11 09:00:00+00'),
	('8bf24e70-0c8b-4d7e-80aa-afd6c6d4a2d9', '7be3359e-7d51-4eee-b869-36783c4b6d69', '6dd7577d-b52d-4b35-a16f-ad97932be44e', '2027-01-11 09:00:00+00'),
	('53a2ac7d-be4d-4d2c-9faa-11e8c394b5be', '7be3359e-7d51-4eee-b869-36783c4b6d69', '6dd7577d-b52d-4b35-a16f-ad97932be44e', '2027-01-11 09:00:00+00'),
	('818b34e0-2970-4004-b806-ade84a9edbd5', '7be3359e-7d51-4eee-b869-36783c4b6d69', '92210bfb-7611-4219-bf3c-73f5eeb45ed1', '2027-01-11 09:00:00+00'),
	('aeffeac0-ab1d-4979-bea0-b65ee1a84f9a', '7be3359e-7d51-4eee-b869-36783c4b6d69', '92210bfb-7611-4219-bf3c-73f5eeb45ed1', '2027-01-11 09:00:00+00'),
	('af688f45-6e35-4aa4-9238-8a022216f178', '7be3359e-7d51-4eee-b869-36783c4b6d69', '92210bfb-7611-4219-bf3c-73f5eeb45ed1', '2027-01-11 09:00:00+00');

INSERT INTO public.blobs (key, org_id, upload_id, mime_type, size_bytes, width, height, is_image, created_at, decoded_size_bytes, released_at) VALUES
	('5XTZJIYGHXULC2JUGLAKT7YZEM', '7be3359e-7d51-4eee-b869-36783c4b6d69', NULL, 'image/jpeg', 597, 16, 16, true, '2027-01-11 09:00:00+00', 384, NULL),
	('6J35QRP4FVTFR3GXM7UVFRWWNS', '7be3359e-7d51-4eee-b869-36783c4b6d69', NULL, 'image/jpeg', 641, 64, 48, true, '2027-01-11 09:00:00+00', 4608, NULL),
	('4UEGMEZRAPNILSRVHECTN3JEFX', '7be3359e-7d51-4eee-b869-36783c4b6d69', NULL, 'text/plain; charset=utf-8', 5, 0, 0, false, '2027-01-11 09:00:00+00', 0, NULL),
	('RZSJJPNR4MCQR4IFSHTRRG73WB', '7be3359e-7d51-4eee-b869-36783c4b6d69', NULL, 'image/jpeg', 609, 32, 24, true, '2027-01-11 09:00:00+00', 1152, NULL),
	('BT4AZJHLX55OORPEVDLH6KCAOC', '7be3359e-7d51-4eee-b869-36783c4b6d69', NULL, 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet', 8368, 0, 0, false, '2027-01-11 09:00:00+00', 0, NULL),
	('SGABFY7IIL2B45EHZHD5BU4DE6', '7be3359e-7d51-4eee-b869-36783c4b6d69', NULL, 'application/json', 355, 0, 0, false, '2027-01-11 09:00:00+00', 0, NULL),
	('LJSYE4NYX33Z5HTPBGDCGGAWW6', '7be3359e-7d51-4eee-b869-36783c4b6d69', NULL, 'application/pdf', 19071, 0, 0, false, '2027-01-11 09:00:00+00', 0, NULL);

INSERT INTO public.organisations (id, name, logo_blob_key, created_at, last_changed_at) VALUES
	('076de206-6690-41b0-af54-d7c57fa40343', 'My organisation', NULL, '2027-01-11 09:00:00+00', '2027-01-11 09:00:00+00'),
	('7be3359e-7d51-4eee-b869-36783c4b6d69', 'Patel Homes', '5XTZJIYGHXULC2JUGLAKT7YZEM', '2027-01-11 09:00:00+00', '2027-01-11 09:00:00.000038+00');

INSERT INTO public.projects (id, org_id, name, site_ref, archived, archived_at, last_snag_number, created_by, updated_at, deleted, purge_at, server_changed_at) VALUES
	('a4b6d20b-1e8c-496b-b733-5a6732a5f74e', '7be3359e-7d51-4eee-b869-36783c4b6d69', 'Riverside Court', 'RC-01', false, NULL, 3, '92210bfb-7611-4219-bf3c-73f5eeb45ed1', '2027-01-11 09:00:00+00', false, NULL, '2027-01-11 09:00:00.000004+00');

INSERT INTO public.galleries (id, org_id, project_id, name, cover_photo_id, created_by, updated_at, deleted, purge_at, server_changed_at) VALUES
	('6aa00b08-760d-4601-b358-b490ca0f84ce', '7be3359e-7d51-4eee-b869-36783c4b6d69', 'a4b6d20b-1e8c-496b-b733-5a6732a5f74e', 'Flat 1', NULL, '92210bfb-7611-4219-bf3c-73f5eeb45ed1', '2027-01-11 09:00:00+00', false, NULL, '2027-01-11 09:00:00.000005+00');

INSERT INTO public.photos (id, org_id, project_id, gallery_id, blob_key, width, height, taken_at, lat, lng, last_pin_number, created_by, updated_at, deleted, purge_at, server_changed_at) VALUES
	('b337cad6-2e83-4a4c-b9d9-2b0766dcc856', '7be3359e-7d51-4eee-b869-36783c4b6d69', 'a4b6d20b-1e8c-496b-b733-5a6732a5f74e', '6aa00b08-760d-4601-b358-b490ca0f84ce', '6J35QRP4FVTFR3GXM7UVFRWWNS', 64, 48, '2027-01-11 09:00:00+00', 51.5, -0.12, 3, '92210bfb-7611-4219-bf3c-73f5eeb45ed1', '2027-01-11 09:00:00+00', false, NULL, '2027-01-11 09:00:00.00002+00');

INSERT INTO public.pins (id, org_id, project_id, photo_id, number, snag_number, x, y, status, resolved_by, resolved_at, created_by, created_at, updated_at, deleted, purge_at, server_changed_at) VALUES
	('b8650a2f-0939-4785-b390-86298d634bf5', '7be3359e-7d51-4eee-b869-36783c4b6d69', 'a4b6d20b-1e8c-496b-b733-5a6732a5f74e', 'b337cad6-2e83-4a4c-b9d9-2b0766dcc856', 1, 1, 0.5, 0.5, 'open', NULL, NULL, '92210bfb-7611-4219-bf3c-73f5eeb45ed1', '2027-01-11 09:00:00+00', '2027-01-11 09:00:00+00', false, NULL, '2027-01-11 09:00:00.000008+00'),
	('bf60d977-04ff-4e78-8472-e426ae064964', '7be3359e-7d51-4eee-b869-36783c4b6d69', 'a4b6d20b-1e8c-496b-b733-5a6732a5f74e', 'b337cad6-2e83-4a4c-b9d9-2b0766dcc856', 2, 2, 0.5, 0.5, 'resolved', '6dd7577d-b52d-4b35-a16f-ad97932be44e', '2027-01-11 09:00:00.001+00', '92210bfb-7611-4219-bf3c-73f5eeb45ed1', '2027-01-11 09:00:00+00', '2027-01-11 09:00:00.001+00', false, NULL, '2027-01-11 09:00:00.000019+00'),
	('0d1c3d7b-e5e5-4fbb-b027-d65f04d714cf', '7be3359e-7d51-4eee-b869-36783c4b6d69', 'a4b6d20b-1e8c-496b-b733-5a6732a5f74e', 'b337cad6-2e83-4a4c-b9d9-2b0766dcc856', 3, 3, 0.5, 0.5, 'open', NULL, NULL, '92210bfb-7611-4219-bf3c-73f5eeb45ed1', '2027-01-11 09:00:00+00', '2027-01-11 09:00:00+00', true, '2027-02-10 09:00:00+00', '2027-01-11 09:00:00.000024+00');

INSERT INTO public.attachments (id, org_id, pin_id, file_name, mime_type, size_bytes, blob_key, purpose, created_by, share_link_id, note_id, created_at, deleted, purge_at, server_changed_at) VALUES
	('67b1ec55-382b-46d3-9d8e-76fc97a3611b', '7be3359e-7d51-4eee-b869-36783c4b6d69', 'b8650a2f-0939-4785-b390-86298d634bf5', 'quote.txt', 'text/plain', 5, '4UEGMEZRAPNILSRVHECTN3JEFX', 'file', '92210bfb-7611-4219-bf3c-73f5eeb45ed1', NULL, NULL, '2027-01-11 09:00:00+00', false, NULL, '2027-01-11 09:00:00.000027+00'),
	('e4a5d875-c15c-4d40-98d6-034c4eefed7b', '7be3359e-7d51-4eee-b869-36783c4b6d69', 'b8650a2f-0939-4785-b390-86298d634bf5', 'Fix photo.jpg', 'image/jpeg', 609, 'RZSJJPNR4MCQR4IFSHTRRG73WB', 'fixPhoto', NULL, '456848f1-23fa-4565-8945-09b196b54b3b', 'c603f6e9-8c2b-45af-8068-804f1837c5a2', '2027-01-11 09:00:00+00', false, NULL, '2027-01-11 09:00:00.000032+00');

INSERT INTO public.sign_offs (id, org_id, project_id, gallery_id, scope_name, signer_name, signer_company, signer_email, signature, declaration, resolved_count, outstanding_count, method, created_by, share_link_id, snapshot_blob_key, snapshot_sha256, certificate_blob_key, created_at, received_at, deleted, purge_at, server_changed_at) VALUES
	('ac72aa28-1ce0-4e94-948c-8698f14f1777', '7be3359e-7d51-4eee-b869-36783c4b6d69', 'a4b6d20b-1e8c-496b-b733-5a6732a5f74e', '6aa00b08-760d-4601-b358-b490ca0f84ce', 'Flat 1', 'Jo Okafor', NULL, 'jo@example.com', '[[[0.1,0.5],[0.9,0.5]]]', 'I have inspected Flat 1 and accept the work, with the 1 outstanding item listed above.', 1, 1, 'link', NULL, '456848f1-23fa-4565-8945-09b196b54b3b', 'SGABFY7IIL2B45EHZHD5BU4DE6', '247adcc10af99eef2bc6fb2abbf655196474f901ec4a8ea8124909a04feff268', 'LJSYE4NYX33Z5HTPBGDCGGAWW6', '2027-01-11 09:00:00+00', '2027-01-11 09:00:00+00', false, NULL, '2027-01-11 09:00:00.000038+00');

INSERT INTO public.certificate_mails (sign_off_id, org_id, recipient, created_at) VALUES
	('ac72aa28-1ce0-4e94-948c-8698f14f1777', '7be3359e-7d51-4eee-b869-36783c4b6d69', 'jo@example.com', '2027-01-11 09:00:00+00'),
	('ac72aa28-1ce0-4e94-948c-8698f14f1777', '7be3359e-7d51-4eee-b869-36783c4b6d69', 'maya.patel@example.com', '2027-01-11 09:00:00+00');

INSERT INTO public.share_links (id, org_id, project_id, gallery_id, token, label, trade, trade_key, allow_download, allow_fix_reports, allow_sign_off, revoked, expires_at, last_viewed_at, comment_count, created_by, created_at, updated_at, deleted, purge_at, server_changed_at) VALUES
	('456848f1-23fa-4565-8945-09b196b54b3b', '7be3359e-7d51-4eee-b869-36783c4b6d69', 'a4b6d20b-1e8c-496b-b733-5a6732a5f74e', '6aa00b08-760d-4601-b358-b490ca0f84ce', '6tkGRekacLBgYr4-rsGUYvqLe4iFBHqa', 'Client', NULL, NULL, true, true, true, false, NULL, '2027-01-11 09:00:00+00', 2, '92210bfb-7611-4219-bf3c-73f5eeb45ed1', '2027-01-11 09:00:00+00', '2027-01-11 09:00:00+00', false, NULL, '2027-01-11 09:00:00.000036+00');

INSERT INTO public.gallery_comments (id, org_id, share_link_id, client_name, text, created_at, deleted, purge_at, server_changed_at) VALUES
	('da031144-b46a-4677-b3b6-796a341b758a', '7be3359e-7d51-4eee-b869-36783c4b6d69', '456848f1-23fa-4565-8945-09b196b54b3b', 'Jo Okafor', 'Keys are at reception', '2027-01-11 09:00:00+00', false, NULL, '2027-01-11 09:00:00.00003+00');

INSERT INTO public.users (id, email, display_name, receives_activity_mail, created_at, deleted_at) VALUES
	('92210bfb-7611-4219-bf3c-73f5eeb45ed1', 'maya.patel@example.com', 'Maya Patel', true, '2027-01-11 09:00:00+00', NULL),
	('6dd7577d-b52d-4b35-a16f-ad97932be44e', 'sam.taylor@example.com', 'Sam Taylor', true, '2027-01-11 09:00:00+00', NULL);

INSERT INTO public.memberships (id, org_id, user_id, email, display_name, role, status, invited_at, created_at, deleted, server_changed_at) VALUES
	('01a30268-cc1d-7ba8-ac6e-f18c4ead8b98', '7be3359e-7d51-4eee-b869-36783c4b6d69', '92210bfb-7611-4219-bf3c-73f5eeb45ed1', 'maya.patel@example.com', 'Maya Patel', 'owner', 'active', NULL, '2027-01-11 09:00:00+00', false, '2027-01-11 09:00:00+00'),
	('01a30268-cc36-7b51-af06-a15a0646c09f', '076de206-6690-41b0-af54-d7c57fa40343', '6dd7577d-b52d-4b35-a16f-ad97932be44e', 'sam.taylor@example.com', 'Sam Taylor', 'owner', 'active', NULL, '2027-01-11 09:00:00+00', false, '2027-01-11 09:00:00+00'),
	('01a30268-cc4a-7581-8235-137ff54de61f', '7be3359e-7d51-4eee-b869-36783c4b6d69', '6dd7577d-b52d-4b35-a16f-ad97932be44e', 'sam.taylor@example.com', 'Sam Taylor', 'member', 'active', '2027-01-11 09:00:00+00', '2027-01-11 09:00:00+00', false, '2027-01-11 09:00:00.000002+00'),
	('01a30268-cc6a-7745-90e5-ed44c28105d1', '7be3359e-7d51-4eee-b869-36783c4b6d69', NULL, 'invited@example.com', NULL, 'viewer', 'invited', '2027-01-11 09:00:00+00', '2027-01-11 09:00:00+00', false, '2027-01-11 09:00:00.000003+00');

INSERT INTO public.invitation_mails (id, membership_id, invited_by, created_at, sent_at) VALUES
	('d599afa6-c408-433a-8911-676af0ca81a2', '01a30268-cc4a-7581-8235-137ff54de61f', '92210bfb-7611-4219-bf3c-73f5eeb45ed1', '2027-01-11 09:00:00+00', NULL),
	('1873afc7-de5d-4f92-b158-99062fae6761', '01a30268-cc6a-7745-90e5-ed44c28105d1', '92210bfb-7611-4219-bf3c-73f5eeb45ed1', '2027-01-11 09:00:00+00', '2027-01-11 09:00:00+00');

INSERT INTO public.notification_cursors (org_id, collected_through) VALUES
	('076de206-6690-41b0-af54-d7c57fa40343', '2027-01-11 09:00:00+00'),
	('7be3359e-7d51-4eee-b869-36783c4b6d69', '2027-01-11 09:00:00.000038+00');

INSERT INTO public.notifications (source_id, org_id, user_id, type, pin_id, share_link_id, actor_name, excerpt, occurred_at, is_sent) VALUES
	('543c920d-0ab8-40cb-b49b-061e393234d1', '7be3359e-7d51-4eee-b869-36783c4b6d69', '6dd7577d-b52d-4b35-a16f-ad97932be44e', 'assigned', 'b8650a2f-0939-4785-b390-86298d634bf5', NULL, 'Maya Patel', NULL, '2027-01-11 09:00:00.000012+00', false),
	('91d0a68b-b20b-43a3-a856-ba2c80caecd3', '7be3359e-7d51-4eee-b869-36783c4b6d69', '92210bfb-7611-4219-bf3c-73f5eeb45ed1', 'fixReported', 'b8650a2f-0939-4785-b390-86298d634bf5', '456848f1-23fa-4565-8945-09b196b54b3b', 'Dan', 'Tile replaced', '2027-01-11 09:00:00.000034+00', false),
	('da031144-b46a-4677-b3b6-796a341b758a', '7be3359e-7d51-4eee-b869-36783c4b6d69', '92210bfb-7611-4219-bf3c-73f5eeb45ed1', 'commented', NULL, '456848f1-23fa-4565-8945-09b196b54b3b', 'Jo Okafor', 'Keys are at reception', '2027-01-11 09:00:00.00003+00', false),
	('ac72aa28-1ce0-4e94-948c-8698f14f1777', '7be3359e-7d51-4eee-b869-36783c4b6d69', '92210bfb-7611-4219-bf3c-73f5eeb45ed1', 'signedOff', NULL, '456848f1-23fa-4565-8945-09b196b54b3b', 'Jo Okafor', 'Flat 1', '2027-01-11 09:00:00+00', false);

INSERT INTO public.pin_events (id, org_id, pin_id, type, actor_user_id, client_name, share_link_id, assignee_user_id, trade, excerpt, created_at, deleted, purge_at, server_changed_at) VALUES
	('2c6638bf-25e0-4a69-a1c9-27187756bc1b', '7be3359e-7d51-4eee-b869-36783c4b6d69', 'b8650a2f-0939-4785-b390-86298d634bf5', 'created', '92210bfb-7611-4219-bf3c-73f5eeb45ed1', NULL, NULL, NULL, NULL, NULL, '2027-01-11 09:00:00+00', false, NULL, '2027-01-11 09:00:00.00001+00'),
	('543c920d-0ab8-40cb-b49b-061e393234d1', '7be3359e-7d51-4eee-b869-36783c4b6d69', 'b8650a2f-0939-4785-b390-86298d634bf5', 'assigned', '92210bfb-7611-4219-bf3c-73f5eeb45ed1', NULL, NULL, '6dd7577d-b52d-4b35-a16f-ad97932be44e', 'Tiler', NULL, '2027-01-11 09:00:00+00', false, NULL, '2027-01-11 09:00:00.000012+00'),
	('7d621e83-aaf5-4bb2-8038-b48fa1e8fec6', '7be3359e-7d51-4eee-b869-36783c4b6d69', 'bf60d977-04ff-4e78-8472-e426ae064964', 'created', '92210bfb-7611-4219-bf3c-73f5eeb45ed1', NULL, NULL, NULL, NULL, NULL, '2027-01-11 09:00:00+00', false, NULL, '2027-01-11 09:00:00.000016+00'),
	('2efb61f6-ebca-4644-a015-51ea63b4d821', '7be3359e-7d51-4eee-b869-36783c4b6d69', 'bf60d977-04ff-4e78-8472-e426ae064964', 'resolved', '6dd7577d-b52d-4b35-a16f-ad97932be44e', NULL, NULL, NULL, NULL, NULL, '2027-01-11 09:00:00.001+00', false, NULL, '2027-01-11 09:00:00.000018+00'),
	('feb7c2e0-782d-44b5-b259-1476f9a80a7b', '7be3359e-7d51-4eee-b869-36783c4b6d69', '0d1c3d7b-e5e5-4fbb-b027-d65f04d714cf', 'created', '92210bfb-7611-4219-bf3c-73f5eeb45ed1', NULL, NULL, NULL, NULL, NULL, '2027-01-11 09:00:00+00', true, '2027-02-10 09:00:00+00', '2027-01-11 09:00:00.000023+00'),
	('91d0a68b-b20b-43a3-a856-ba2c80caecd3', '7be3359e-7d51-4eee-b869-36783c4b6d69', 'b8650a2f-0939-4785-b390-86298d634bf5', 'fixReported', NULL, 'Dan', '456848f1-23fa-4565-8945-09b196b54b3b', NULL, NULL, 'Tile replaced', '2027-01-11 09:00:00+00', false, NULL, '2027-01-11 09:00:00.000034+00');

INSERT INTO public.pin_notes (id, org_id, pin_id, text, source, author_user_id, client_name, share_link_id, is_shared, reports_fix, rejects_fix, created_at, deleted, purge_at, server_changed_at) VALUES
	('62e3895e-d690-4376-8484-6fa1cc1d9a28', '7be3359e-7d51-4eee-b869-36783c4b6d69', 'b8650a2f-0939-4785-b390-86298d634bf5', 'Replacement ordered', 'team', '6dd7577d-b52d-4b35-a16f-ad97932be44e', NULL, NULL, true, false, false, '2027-01-11 09:00:00+00', false, NULL, '2027-01-11 09:00:00.000025+00'),
	('8a894c05-38b8-4184-9343-533d6be19310', '7be3359e-7d51-4eee-b869-36783c4b6d69', 'b8650a2f-0939-4785-b390-86298d634bf5', 'Charge to the tiler', 'team', '6dd7577d-b52d-4b35-a16f-ad97932be44e', NULL, NULL, false, false, false, '2027-01-11 09:00:00+00', false, NULL, '2027-01-11 09:00:00.000026+00'),
	('c603f6e9-8c2b-45af-8068-804f1837c5a2', '7be3359e-7d51-4eee-b869-36783c4b6d69', 'b8650a2f-0939-4785-b390-86298d634bf5', 'Tile replaced', 'client', NULL, 'Dan', '456848f1-23fa-4565-8945-09b196b54b3b', false, true, false, '2027-01-11 09:00:00+00', false, NULL, '2027-01-11 09:00:00.000033+00');

INSERT INTO public.pin_tasks (id, org_id, title, room, trade, trade_key, assignee_user_id, due_date, priority, updated_at, deleted, purge_at, server_changed_at) VALUES
	('b8650a2f-0939-4785-b390-86298d634bf5', '7be3359e-7d51-4eee-b869-36783c4b6d69', 'Chipped café tile', 'Kitchen', 'Tiler', 'tiler', '6dd7577d-b52d-4b35-a16f-ad97932be44e', '2027-02-01', 'high', '2027-01-11 09:00:00+00', false, NULL, '2027-01-11 09:00:00.000011+00'),
	('bf60d977-04ff-4e78-8472-e426ae064964', '7be3359e-7d51-4eee-b869-36783c4b6d69', 'Loose handle', NULL, NULL, NULL, NULL, NULL, 'normal', '2027-01-11 09:00:00+00', false, NULL, '2027-01-11 09:00:00.000017+00'),
	('0d1c3d7b-e5e5-4fbb-b027-d65f04d714cf', '7be3359e-7d51-4eee-b869-36783c4b6d69', NULL, NULL, NULL, NULL, NULL, NULL, 'normal', '1970-01-01 00:00:00+00', true, '2027-02-10 09:00:00+00', '2027-01-11 09:00:00.000022+00');

INSERT INTO public.reports (id, org_id, requested_by, request, file_name, status, progress, attempt_count, heartbeat_at, blob_key, created_at) VALUES
	('dd4e8b50-da3c-452a-9530-69e55aed9c14', '7be3359e-7d51-4eee-b869-36783c4b6d69', '92210bfb-7611-4219-bf3c-73f5eeb45ed1', '{"format":"xlsx","projectId":"a4b6d20b-1e8c-496b-b733-5a6732a5f74e"}', 'Riverside Court - Snag report 2027-01-11.xlsx', 'done', 1, 1, '2027-01-11 09:00:00+00', 'BT4AZJHLX55OORPEVDLH6KCAOC', '2027-01-11 09:00:00+00');

INSERT INTO public.sessions (id, user_id, created_at, expires_at) VALUES
	('51181803-242d-42f2-8fdb-6eef03173ca4', '92210bfb-7611-4219-bf3c-73f5eeb45ed1', '2027-01-11 09:00:00+00', '2027-02-10 09:00:00+00'),
	('dfcb7f48-4fe7-4bee-94de-8f405355136b', '6dd7577d-b52d-4b35-a16f-ad97932be44e', '2027-01-11 09:00:00+00', '2027-02-10 09:00:00+00');

INSERT INTO public.sign_in_codes (id, email, code_hash, token_hash, client_network, failed_attempt_count, is_consumed, created_at, expires_at) VALUES
	('46d73db8-0497-4ae9-96bc-c1479f092871', 'maya.patel@example.com', '\xc1d373cf17cbeb98f40f076d1b897bec8885575adc30d841e3a2be9a1d1d09a8', '\xa3f91c56bdb99b6089aa61f15d92dada5df504d6e36638cbe18453e72ca63b56', '127.0.0.1', 0, true, '2027-01-11 09:00:00+00', '2027-01-11 09:10:00+00'),
	('621bfe38-738e-4284-af2f-8be537b5a053', 'sam.taylor@example.com', '\xd08f7639cd4cce2804a11bcb9671fa0d6bd97748859bac16674cdc4b3cec1f87', '\xa966ede3493d2701357e5d3bb375cd21819b41d9f293259af504a105d9f8fe36', '127.0.0.1', 0, true, '2027-01-11 09:00:00+00', '2027-01-11 09:10:00+00');

INSERT INTO public.strokes (id, org_id, photo_id, author_user_id, colour, width, points, created_at, deleted, purge_at, server_changed_at) VALUES
	('3a872ba1-5c5f-455c-a172-85d388908e64', '7be3359e-7d51-4eee-b869-36783c4b6d69', 'b337cad6-2e83-4a4c-b9d9-2b0766dcc856', '92210bfb-7611-4219-bf3c-73f5eeb45ed1', '#FF0000', 4, '[[0.1,0.1],[0.9,0.9]]', '2027-01-11 09:00:00+00', false, NULL, '2027-01-11 09:00:00.000028+00');
