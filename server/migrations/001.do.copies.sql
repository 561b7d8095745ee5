-- Times are epoch milliseconds.

-- One row for each device key. `head` is the time of its latest write.
CREATE TABLE copies (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  key_hash bytea NOT NULL UNIQUE,
  head bigint NOT NULL DEFAULT 0,
  writes bigint NOT NULL DEFAULT 0,
  record_bytes bigint NOT NULL DEFAULT 0,
  media_bytes bigint NOT NULL DEFAULT 0,
  erased boolean NOT NULL DEFAULT false
);

-- The times of a key's latest writes, in a ring. A client that has seen a time which is not here knows of writes
-- that this database may have lost.
CREATE TABLE receipts (
  copy_id bigint NOT NULL,
  slot integer NOT NULL,
  received_at bigint NOT NULL,
  PRIMARY KEY (copy_id, slot),
  UNIQUE (copy_id, received_at)
);

-- `size` is what a row counts against its key's storage. The 200 bytes stand for the row and its index entries.
CREATE TABLE records (
  copy_id bigint NOT NULL,
  received_at bigint NOT NULL,
  stamp double precision NOT NULL,
  size integer GENERATED ALWAYS AS (200 + octet_length(type) + octet_length(id) + octet_length(data)) STORED,
  type text COLLATE "C" NOT NULL,
  id text COLLATE "C" NOT NULL,
  updated_at text NOT NULL,
  data text COLLATE "C" NOT NULL,
  PRIMARY KEY (copy_id, id, type)
);
CREATE INDEX records_in_order_of_receipt ON records (copy_id, received_at);

CREATE TABLE media (
  copy_id bigint NOT NULL,
  size integer GENERATED ALWAYS AS (200 + octet_length(id) + octet_length(bytes)) STORED,
  id text COLLATE "C" NOT NULL,
  bytes bytea NOT NULL,
  PRIMARY KEY (copy_id, id)
);

-- Ciphertext does not compress.
ALTER TABLE records ALTER data SET STORAGE EXTERNAL;
ALTER TABLE media ALTER bytes SET STORAGE EXTERNAL;
