function buildRevisionTriggers(table: string): string[] {
  const increment = 'BEGIN UPDATE syncState SET revision = revision + 1; END';
  return [
    `CREATE TRIGGER ${table}SyncInsert AFTER INSERT ON ${table} ${increment}`,
    `CREATE TRIGGER ${table}SyncUpdate
      AFTER UPDATE OF updatedAt, repairCount, writerId, deleted ON ${table} ${increment}`,
  ];
}

/** A record has a row or a marker, never both. */
function buildMarkerTrigger(table: string): string {
  return `CREATE TRIGGER ${table}MarkerRemoval AFTER INSERT ON ${table}
    BEGIN DELETE FROM syncMarker WHERE type = '${table}' AND id = new.id; END`;
}

export const SYNC_TABLE_STATEMENTS = [
  `CREATE TABLE syncState (
    revision INTEGER NOT NULL,
    pushedRevision INTEGER NOT NULL,
    cursor TEXT,
    deleteAllAt TEXT
  ) STRICT`,
  'INSERT INTO syncState (revision, pushedRevision) VALUES (0, 0)',

  `CREATE TABLE syncMarker (
    type TEXT NOT NULL CHECK (type IN ('restaurant', 'review')),
    id TEXT NOT NULL,
    updatedAt TEXT NOT NULL,
    repairCount INTEGER NOT NULL,
    writerId TEXT,
    PRIMARY KEY (type, id)
  ) STRICT, WITHOUT ROWID`,

  ...['restaurant', 'review', 'syncMarker'].flatMap(buildRevisionTriggers),
  ...['restaurant', 'review'].map(buildMarkerTrigger),
];
