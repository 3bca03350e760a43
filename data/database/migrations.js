// Migration N takes the schema from version N - 1 to N. A released migration never changes.
const INITIAL_SCHEMA = [
  `CREATE TABLE targets (
    creation_order INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    mode TEXT NOT NULL CHECK (mode IN ('days', 'date', 'pagesPerDay')),
    start_page INTEGER NOT NULL CHECK (start_page BETWEEN 1 AND total_pages),
    total_pages INTEGER NOT NULL CHECK (total_pages BETWEEN 1 AND 2000),
    start_date TEXT NOT NULL CHECK (start_date IS date(start_date)),
    planned_days INTEGER CHECK (planned_days BETWEEN 1 AND 3650),
    end_date TEXT CHECK (end_date IS date(end_date) AND end_date > start_date),
    pages_per_day REAL CHECK (pages_per_day BETWEEN 0.5 AND total_pages),
    status TEXT NOT NULL CHECK (status IN ('active', 'completed', 'abandoned')),
    completed_at TEXT,
    abandoned_at TEXT,
    created_at TEXT NOT NULL,
    updated_at TEXT NOT NULL,
    CHECK ((mode = 'days') = (planned_days IS NOT NULL)),
    CHECK ((mode = 'date') = (end_date IS NOT NULL)),
    CHECK ((mode = 'pagesPerDay') = (pages_per_day IS NOT NULL)),
    CHECK ((status = 'completed') = (completed_at IS NOT NULL)),
    CHECK ((status = 'abandoned') = (abandoned_at IS NOT NULL))
  ) STRICT`,
  `CREATE UNIQUE INDEX targets_single_active ON targets (status)
    WHERE status = 'active'`,
  `CREATE TABLE plan_revisions (
    id TEXT NOT NULL PRIMARY KEY,
    target_id TEXT NOT NULL REFERENCES targets (id) ON DELETE CASCADE,
    effective_date TEXT NOT NULL CHECK (effective_date IS date(effective_date)),
    mode TEXT NOT NULL CHECK (mode IN ('date', 'pagesPerDay', 'paused')),
    end_date TEXT CHECK (end_date IS date(end_date)),
    pages_per_day REAL CHECK (pages_per_day >= 0.5),
    CHECK ((end_date IS NULL) <> (pages_per_day IS NULL)),
    UNIQUE (target_id, effective_date)
  ) STRICT`,
  `CREATE TABLE reading_logs (
    id TEXT NOT NULL PRIMARY KEY,
    target_id TEXT NOT NULL REFERENCES targets (id) ON DELETE CASCADE,
    sequence_number INTEGER NOT NULL CHECK (sequence_number >= 1),
    date TEXT NOT NULL CHECK (date IS date(date)),
    input_mode TEXT NOT NULL CHECK (input_mode IN ('pageReached', 'pagesRead')),
    input_value REAL NOT NULL CHECK (input_value >= 0.5),
    pages_read REAL NOT NULL
      CHECK (pages_read >= 0.5 AND pages_read * 2 = round(pages_read * 2)),
    page_after REAL NOT NULL CHECK (page_after >= pages_read),
    created_at TEXT NOT NULL,
    UNIQUE (target_id, sequence_number)
  ) STRICT`,
  'CREATE INDEX reading_logs_by_target_date ON reading_logs (target_id, date)',
  'CREATE INDEX reading_logs_by_date ON reading_logs (date, target_id)',
  `CREATE TABLE prayer_slots (
    key TEXT NOT NULL CHECK (key IN ('subuh', 'dzuhur', 'ashar', 'maghrib', 'isya')),
    position TEXT NOT NULL CHECK (position IN ('before', 'after')),
    enabled INTEGER NOT NULL CHECK (enabled IN (0, 1)),
    PRIMARY KEY (key, position)
  ) STRICT`,
  `INSERT INTO prayer_slots (key, position, enabled) VALUES
    ('subuh', 'before', 0), ('subuh', 'after', 1),
    ('dzuhur', 'before', 0), ('dzuhur', 'after', 1),
    ('ashar', 'before', 0), ('ashar', 'after', 1),
    ('maghrib', 'before', 0), ('maghrib', 'after', 1),
    ('isya', 'before', 0), ('isya', 'after', 1)`,
  `CREATE TABLE slot_checks (
    target_id TEXT NOT NULL REFERENCES targets (id) ON DELETE CASCADE,
    date TEXT NOT NULL CHECK (date IS date(date)),
    key TEXT NOT NULL,
    position TEXT NOT NULL,
    PRIMARY KEY (target_id, date, key, position)
  ) STRICT`,
  `CREATE TABLE reminders (
    id TEXT NOT NULL PRIMARY KEY,
    hour INTEGER NOT NULL CHECK (hour BETWEEN 0 AND 23),
    minute INTEGER NOT NULL CHECK (minute BETWEEN 0 AND 59),
    enabled INTEGER NOT NULL CHECK (enabled IN (0, 1)),
    notification_id TEXT,
    UNIQUE (hour, minute)
  ) STRICT`,
  `CREATE TABLE settings (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    default_total_pages INTEGER NOT NULL CHECK (default_total_pages BETWEEN 1 AND 2000),
    onboarding_done INTEGER NOT NULL CHECK (onboarding_done IN (0, 1)),
    appearance TEXT NOT NULL CHECK (appearance IN ('system', 'light', 'dark')),
    language TEXT NOT NULL,
    digit_style TEXT NOT NULL,
    hijri_adjustment INTEGER NOT NULL CHECK (hijri_adjustment BETWEEN -2 AND 2),
    is_reminder_offer_dismissed INTEGER NOT NULL CHECK (is_reminder_offer_dismissed IN (0, 1))
  ) STRICT`,
  "INSERT INTO settings VALUES (1, 604, 0, 'system', 'system', 'arabicIndic', 0, 0)",
  `CREATE TABLE crash_reports (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    report TEXT NOT NULL
  ) STRICT`,
];

export const MIGRATIONS = [INITIAL_SCHEMA];
