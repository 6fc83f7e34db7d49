export const CREATE_LOT_TABLES = [
  // tie_point is the lot's own copy, as JSON. tie_point_id has no foreign key,
  // because a dataset update may drop the point.
  `CREATE TABLE lots (
    id TEXT PRIMARY KEY NOT NULL,
    name TEXT NOT NULL,
    tie_point_id TEXT,
    tie_point TEXT,
    zone INTEGER,
    bearing_basis TEXT NOT NULL,
    declared_area REAL,
    has_computed_closing_course INTEGER NOT NULL,
    is_adjusted INTEGER NOT NULL,
    area REAL,
    perimeter REAL NOT NULL,
    misclosure REAL NOT NULL,
    created_at TEXT NOT NULL,
    updated_at TEXT NOT NULL
  )`,
  // seq 0 is the tie line; boundary courses count from 1.
  `CREATE TABLE courses (
    id TEXT NOT NULL,
    lot_id TEXT NOT NULL,
    seq INTEGER NOT NULL,
    bearing_deg REAL NOT NULL,
    bearing_text TEXT NOT NULL,
    distance REAL NOT NULL,
    correction TEXT,
    PRIMARY KEY (lot_id, seq)
  ) WITHOUT ROWID`,
  // lot and pending_course are JSON, so that each edit is one atomic statement.
  `CREATE TABLE lot_drafts (
    lot_id TEXT PRIMARY KEY NOT NULL,
    lot TEXT NOT NULL,
    pending_course TEXT,
    updated_at TEXT NOT NULL
  )`,
];
