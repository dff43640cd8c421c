const VERSION_COLUMNS = `
  updatedAt TEXT NOT NULL,
  repairCount INTEGER NOT NULL DEFAULT 0,
  writerId TEXT`;

export const RECORD_TABLE_STATEMENTS = [
  // nameKey is not unique: a sync merge holds duplicates until it repairs them.
  `CREATE TABLE restaurant (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    nameKey TEXT NOT NULL,
    kind TEXT NOT NULL CHECK (kind IN ('dineIn', 'takeaway', 'both')),
    area TEXT,
    closed INTEGER NOT NULL DEFAULT 0,
    closedAt TEXT,
    summary TEXT,
    summaryAt TEXT,
    summaryStale INTEGER NOT NULL DEFAULT 1,
    reviewRevision INTEGER NOT NULL DEFAULT 0,
    createdAt TEXT NOT NULL,
    deleted INTEGER NOT NULL DEFAULT 0,
    ${VERSION_COLUMNS}
  ) STRICT`,
  'CREATE INDEX restaurantByNameKey ON restaurant (deleted, nameKey)',

  // restaurantId is not a foreign key: sync can deliver a review whose restaurant is purged.
  `CREATE TABLE review (
    id TEXT PRIMARY KEY,
    restaurantId TEXT NOT NULL,
    visitDate TEXT NOT NULL,
    mode TEXT NOT NULL CHECK (mode IN ('dineIn', 'takeaway')),
    rating INTEGER NOT NULL CHECK (rating BETWEEN 1 AND 5),
    forWhom TEXT,
    worked TEXT,
    skip TEXT,
    notes TEXT,
    source TEXT NOT NULL CHECK (source IN ('voice', 'typed')),
    transcript TEXT,
    audioPath TEXT,
    audioDurationSec INTEGER,
    createdAt TEXT NOT NULL,
    deleted INTEGER NOT NULL DEFAULT 0,
    ${VERSION_COLUMNS}
  ) STRICT`,
  `CREATE INDEX reviewByRestaurant
    ON review (restaurantId, deleted, visitDate, createdAt, id, rating)`,
  'CREATE INDEX reviewByVisitDate ON review (visitDate, createdAt, id) WHERE deleted = 0',
  'CREATE INDEX deletedReviewByUpdatedAt ON review (updatedAt) WHERE deleted = 1',

  `CREATE TABLE dishEntry (
    reviewId TEXT NOT NULL REFERENCES review (id) ON DELETE CASCADE,
    position INTEGER NOT NULL,
    id TEXT NOT NULL DEFAULT (lower(hex(randomblob(16)))),
    name TEXT NOT NULL,
    nameKey TEXT NOT NULL,
    verdict TEXT NOT NULL CHECK (verdict IN ('liked', 'neutral', 'disliked')),
    rating INTEGER CHECK (rating BETWEEN 1 AND 5),
    note TEXT,
    PRIMARY KEY (reviewId, position)
  ) STRICT, WITHOUT ROWID`,

  `CREATE TABLE draft (
    id TEXT PRIMARY KEY,
    audioPath TEXT NOT NULL UNIQUE,
    durationSec INTEGER NOT NULL,
    status TEXT NOT NULL
      CHECK (status IN ('pending', 'transcribing', 'structuring', 'failed', 'done')),
    attempts INTEGER NOT NULL,
    errorCode TEXT,
    error TEXT,
    transcript TEXT,
    structuredReview TEXT,
    restaurantId TEXT,
    createdAt TEXT NOT NULL
  ) STRICT`,
  `CREATE TABLE unsavedInput (
    key TEXT PRIMARY KEY,
    input TEXT NOT NULL,
    updatedAt TEXT NOT NULL
  ) STRICT`,
  `CREATE TABLE advisorMessage (
    id TEXT PRIMARY KEY,
    question TEXT NOT NULL,
    answer TEXT NOT NULL,
    citations TEXT NOT NULL,
    createdAt TEXT NOT NULL
  ) STRICT`,
  'CREATE TABLE setting (name TEXT PRIMARY KEY, value TEXT NOT NULL) STRICT',
];
