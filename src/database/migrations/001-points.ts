export const CREATE_POINT_TABLES = [
  // Has at most one row.
  `CREATE TABLE dataset_meta (
    version TEXT NOT NULL,
    published_at TEXT NOT NULL,
    point_count INTEGER NOT NULL,
    checksum TEXT NOT NULL,
    installed_at TEXT NOT NULL,
    source TEXT NOT NULL CHECK (source IN ('bundled', 'downloaded')),
    attribution TEXT NOT NULL,
    is_sample INTEGER NOT NULL
  )`,

  // One row per record, whether the dataset, imported files or both have it.
  // barangay, elevation, order_class and remarks hold the dataset's values;
  // those of an imported file are in imported_file_points.
  `CREATE TABLE points (
    id TEXT NOT NULL PRIMARY KEY ON CONFLICT REPLACE,
    is_in_dataset INTEGER NOT NULL,
    signature INTEGER NOT NULL,
    wgs84_latitude REAL NOT NULL,
    wgs84_longitude REAL NOT NULL,
    geocentric_x REAL NOT NULL,
    geocentric_y REAL NOT NULL,
    geocentric_z REAL NOT NULL,
    search_text TEXT NOT NULL,
    sort_key TEXT NOT NULL,
    monument_key TEXT NOT NULL,
    survey_key TEXT NOT NULL,
    province_key TEXT NOT NULL,
    municipality_key TEXT NOT NULL,
    monument_id TEXT NOT NULL,
    survey_number TEXT,
    province TEXT NOT NULL,
    municipality TEXT NOT NULL,
    datum TEXT NOT NULL,
    zone INTEGER NOT NULL,
    easting REAL NOT NULL,
    northing REAL NOT NULL,
    latitude REAL NOT NULL,
    longitude REAL NOT NULL,
    barangay TEXT,
    elevation REAL,
    order_class TEXT,
    remarks TEXT
  )`,
  // The trailing columns make these two indexes cover the text and distance scans.
  `CREATE INDEX points_by_sort_key ON points (
    sort_key, signature, search_text, monument_key, municipality_key, survey_key
  )`,
  `CREATE INDEX points_by_position ON points (
    wgs84_latitude, wgs84_longitude, signature, geocentric_x, geocentric_y, geocentric_z
  )`,
  'CREATE INDEX points_by_place ON points (province_key, municipality_key)',
  'CREATE INDEX points_by_municipality ON points (municipality_key)',
  'CREATE INDEX points_by_survey ON points (survey_key)',

  // Holds the sample points while an imported file is present, so that no query
  // on points needs a visibility condition. It must keep the columns of points.
  'CREATE TABLE hidden_points AS SELECT * FROM points',

  `CREATE TABLE imported_files (
    id TEXT NOT NULL PRIMARY KEY,
    name TEXT NOT NULL,
    imported_at TEXT NOT NULL
  )`,
  `CREATE TABLE imported_file_points (
    point_id TEXT NOT NULL,
    file_id TEXT NOT NULL,
    barangay TEXT,
    elevation REAL,
    order_class TEXT,
    remarks TEXT,
    PRIMARY KEY (point_id, file_id) ON CONFLICT REPLACE
  )`,

  // reconcilePoints derives these two tables from points.
  `CREATE TABLE place_spellings (
    province_key TEXT NOT NULL,
    municipality_key TEXT NOT NULL,
    province TEXT NOT NULL,
    municipality TEXT NOT NULL,
    point_count INTEGER NOT NULL
  )`,
  `CREATE TABLE point_cells (
    level INTEGER NOT NULL,
    cell_row INTEGER NOT NULL,
    cell_column INTEGER NOT NULL,
    point_count INTEGER NOT NULL,
    south REAL NOT NULL,
    west REAL NOT NULL,
    north REAL NOT NULL,
    east REAL NOT NULL,
    point_rowid INTEGER NOT NULL,
    PRIMARY KEY (level, cell_row, cell_column)
  ) WITHOUT ROWID`,
];
