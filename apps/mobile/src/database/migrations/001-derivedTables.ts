/** `searchText` is already folded and split, so the `ascii` tokenizer only splits at spaces. */
function buildSearchIndex(table: string): string[] {
  const index = `${table}Search`;
  const insertRow = `INSERT INTO ${index} (rowid, searchText) VALUES (new.searchId, new.searchText);`;
  const deleteRow = `INSERT INTO ${index} (${index}, rowid, searchText)
    VALUES ('delete', old.searchId, old.searchText);`;
  return [
    `CREATE VIRTUAL TABLE ${index} USING fts5 (
      searchText, content = '${table}', content_rowid = 'searchId',
      tokenize = 'ascii', prefix = '1 2 3', columnsize = 0
    )`,
    `CREATE TRIGGER ${index}Insert AFTER INSERT ON ${table} BEGIN ${insertRow} END`,
    `CREATE TRIGGER ${index}Delete AFTER DELETE ON ${table} BEGIN ${deleteRow} END`,
    `CREATE TRIGGER ${index}Update AFTER UPDATE OF searchText ON ${table}
      WHEN old.searchText != new.searchText BEGIN ${deleteRow} ${insertRow} END`,
  ];
}

function buildRestaurantInvalidation(restaurantId: string): string {
  return `INSERT INTO staleRestaurant VALUES (${restaurantId}) ON CONFLICT DO NOTHING;`;
}

function buildSummaryInvalidation(restaurantId: string): string {
  return `UPDATE restaurant SET summaryStale = 1, reviewRevision = reviewRevision + 1
    WHERE id = ${restaurantId};`;
}

function buildReviewInvalidation(row: 'old' | 'new'): string {
  return `INSERT INTO staleReview VALUES (${row}.id) ON CONFLICT DO NOTHING;
    ${buildRestaurantInvalidation(`${row}.restaurantId`)}
    ${buildSummaryInvalidation(`${row}.restaurantId`)}`;
}

/** Triggers queue changed records in the `stale*` tables; `runNotebookTransaction` drains them. */
export const DERIVED_TABLE_STATEMENTS = [
  'CREATE TABLE staleRestaurant (id TEXT PRIMARY KEY) STRICT, WITHOUT ROWID',
  'CREATE TABLE staleReview (id TEXT PRIMARY KEY) STRICT, WITHOUT ROWID',

  `CREATE TRIGGER restaurantInsert AFTER INSERT ON restaurant
    BEGIN ${buildRestaurantInvalidation('new.id')} END`,
  `CREATE TRIGGER restaurantUpdate AFTER UPDATE OF name, kind, area, closed, deleted ON restaurant
    BEGIN ${buildRestaurantInvalidation('new.id')} END`,
  `CREATE TRIGGER restaurantDelete AFTER DELETE ON restaurant
    BEGIN ${buildRestaurantInvalidation('old.id')} END`,
  `CREATE TRIGGER restaurantSummaryUpdate AFTER UPDATE OF name, closed ON restaurant
    WHEN old.name != new.name OR old.closed != new.closed
    BEGIN ${buildSummaryInvalidation('new.id')} END`,
  `CREATE TRIGGER reviewInsert AFTER INSERT ON review BEGIN ${buildReviewInvalidation('new')} END`,
  `CREATE TRIGGER reviewUpdate AFTER UPDATE OF updatedAt, writerId, restaurantId, deleted ON review
    BEGIN ${buildReviewInvalidation('old')} ${buildReviewInvalidation('new')} END`,
  `CREATE TRIGGER reviewDelete AFTER DELETE ON review WHEN old.deleted = 0
    BEGIN ${buildReviewInvalidation('old')} END`,

  `CREATE TABLE restaurantListing (
    searchId INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    name TEXT NOT NULL,
    nameKey TEXT NOT NULL,
    kind TEXT NOT NULL,
    area TEXT,
    closed INTEGER NOT NULL,
    reviewCount INTEGER NOT NULL,
    averageRating REAL,
    lastVisitDate TEXT,
    recencyKey TEXT NOT NULL,
    topDishes TEXT NOT NULL,
    searchText TEXT NOT NULL
  ) STRICT`,
  'CREATE INDEX listingByRecency ON restaurantListing (closed, recencyKey DESC)',
  `CREATE INDEX listingByRating
    ON restaurantListing (closed, averageRating DESC, reviewCount DESC, nameKey)`,
  'CREATE INDEX listingByReviewCount ON restaurantListing (closed, reviewCount DESC, nameKey)',
  'CREATE INDEX listingByName ON restaurantListing (closed, nameKey)',
  'CREATE INDEX listingByKind ON restaurantListing (closed, kind)',

  `CREATE TABLE dishSummary (
    searchId INTEGER PRIMARY KEY,
    restaurantId TEXT NOT NULL,
    nameKey TEXT NOT NULL,
    name TEXT NOT NULL,
    latestVerdict TEXT NOT NULL,
    likedCount INTEGER NOT NULL,
    neutralCount INTEGER NOT NULL,
    dislikedCount INTEGER NOT NULL,
    entryCount INTEGER NOT NULL,
    meanRating REAL,
    lastNote TEXT,
    lastVisitDate TEXT NOT NULL,
    searchText TEXT NOT NULL,
    UNIQUE (restaurantId, nameKey)
  ) STRICT`,

  `CREATE TABLE person (
    searchId INTEGER PRIMARY KEY,
    personKey TEXT NOT NULL UNIQUE,
    name TEXT NOT NULL,
    reviewCount INTEGER NOT NULL DEFAULT 0,
    searchText TEXT NOT NULL
  ) STRICT`,
  `CREATE TABLE reviewPerson (
    reviewId TEXT NOT NULL,
    personKey TEXT NOT NULL,
    PRIMARY KEY (reviewId, personKey)
  ) STRICT, WITHOUT ROWID`,
  'CREATE INDEX reviewPersonByPerson ON reviewPerson (personKey)',
  `CREATE TRIGGER reviewPersonInsert AFTER INSERT ON reviewPerson BEGIN
    UPDATE person SET reviewCount = reviewCount + 1 WHERE personKey = new.personKey;
  END`,
  `CREATE TRIGGER reviewPersonDelete AFTER DELETE ON reviewPerson BEGIN
    UPDATE person SET reviewCount = reviewCount - 1 WHERE personKey = old.personKey;
    DELETE FROM person WHERE personKey = old.personKey AND reviewCount = 0;
  END`,

  `CREATE TABLE reviewNote (
    searchId INTEGER PRIMARY KEY,
    reviewId TEXT NOT NULL UNIQUE,
    searchText TEXT NOT NULL
  ) STRICT`,

  ...['restaurantListing', 'dishSummary', 'person', 'reviewNote'].flatMap(buildSearchIndex),
];
