const VERSION_1_SQL = `
  CREATE TABLE rule_sets (
    id TEXT PRIMARY KEY CHECK (id = 'current'),
    scale TEXT NOT NULL CHECK (scale IN ('10pt', '7pt')),
    plus_minus INTEGER NOT NULL CHECK (plus_minus IN (0, 1)),
    honors_bonus REAL NOT NULL CHECK (honors_bonus >= 0),
    ap_bonus REAL NOT NULL CHECK (ap_bonus >= 0),
    ib_bonus REAL NOT NULL CHECK (ib_bonus >= 0),
    dual_bonus REAL NOT NULL CHECK (dual_bonus >= 0),
    weighted_cap REAL CHECK (weighted_cap > 0),
    letter_cutoffs TEXT NOT NULL CHECK (json_valid(letter_cutoffs)),
    letter_points TEXT NOT NULL CHECK (json_valid(letter_points)),
    min_bonus_letter TEXT NOT NULL REFERENCES letters (id)
  ) STRICT;

  CREATE TABLE letters (id TEXT PRIMARY KEY) STRICT;
  INSERT INTO letters VALUES ('A+'), ('A'), ('A-'), ('B+'), ('B'), ('B-'), ('C+'), ('C'), ('C-'),
    ('D+'), ('D'), ('D-'), ('F'), ('P');

  CREATE TABLE goals (
    id TEXT PRIMARY KEY CHECK (id = 'current'),
    weighted_target REAL CHECK (weighted_target > 0),
    unweighted_target REAL CHECK (unweighted_target > 0)
  ) STRICT;

  CREATE TABLE terms (
    id TEXT PRIMARY KEY,
    year INTEGER NOT NULL CHECK (year BETWEEN 9 AND 12),
    kind TEXT NOT NULL CHECK (kind IN ('semester', 'trimester', 'quarter', 'summer')),
    position INTEGER NOT NULL CHECK (position BETWEEN 0 AND 4),
    status TEXT NOT NULL CHECK (status IN ('planned', 'active', 'locked')),
    locked_at TEXT,
    UNIQUE (year, position),
    CHECK ((status = 'locked') = (locked_at IS NOT NULL))
  ) STRICT;

  CREATE TABLE courses (
    id TEXT PRIMARY KEY,
    term_id TEXT NOT NULL REFERENCES terms (id) ON DELETE CASCADE,
    position INTEGER NOT NULL,
    class_id TEXT NOT NULL,
    name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 60),
    level TEXT NOT NULL CHECK (level IN ('regular', 'honors', 'ap', 'ib', 'dual')),
    credits REAL NOT NULL CHECK (credits BETWEEN 0.25 AND 2),
    pass_fail INTEGER NOT NULL CHECK (pass_fail IN (0, 1)),
    is_excluded INTEGER NOT NULL CHECK (is_excluded IN (0, 1)),
    final_letter TEXT REFERENCES letters (id),
    final_percent REAL CHECK (final_percent >= 0),
    target_letter TEXT REFERENCES letters (id) CHECK (target_letter <> 'P'),
    UNIQUE (term_id, class_id),
    CHECK (final_letter IS NULL OR final_percent IS NULL)
  ) STRICT;

  CREATE TABLE categories (
    id TEXT PRIMARY KEY,
    course_id TEXT NOT NULL REFERENCES courses (id) ON DELETE CASCADE,
    position INTEGER NOT NULL,
    name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 60),
    weight_pct REAL NOT NULL CHECK (weight_pct BETWEEN 0 AND 100),
    is_final INTEGER NOT NULL CHECK (is_final IN (0, 1))
  ) STRICT;
  CREATE INDEX categories_course_id ON categories (course_id);

  CREATE TABLE scores (
    id TEXT PRIMARY KEY,
    category_id TEXT NOT NULL REFERENCES categories (id) ON DELETE CASCADE,
    position INTEGER NOT NULL,
    name TEXT CHECK (length(name) BETWEEN 1 AND 60),
    earned REAL NOT NULL CHECK (earned >= 0),
    possible REAL NOT NULL CHECK (possible > 0),
    is_excluded INTEGER NOT NULL CHECK (is_excluded IN (0, 1))
  ) STRICT;
  CREATE INDEX scores_category_id ON scores (category_id);

  CREATE TABLE custom_colleges (
    id TEXT PRIMARY KEY,
    position INTEGER NOT NULL,
    name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 100),
    state TEXT NOT NULL,
    avg_admitted_gpa REAL NOT NULL CHECK (avg_admitted_gpa BETWEEN 0 AND 5)
  ) STRICT;

  -- id is a college id. It has no foreign key, because built-in colleges are in a bundled asset.
  CREATE TABLE dream_entries (
    id TEXT PRIMARY KEY,
    position INTEGER NOT NULL
  ) STRICT;
`

/**
 * `MIGRATIONS[n]` upgrades the schema from `user_version` n to n + 1. Append new entries, and
 * never edit a released one.
 */
export const MIGRATIONS: readonly string[] = [VERSION_1_SQL]
