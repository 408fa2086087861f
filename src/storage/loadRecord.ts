import type { Category, Score } from '../model/category'
import type { Course } from '../model/course'
import { groupBy } from '../model/lists'
import type { RuleSet } from '../model/ruleSet'
import type { Database } from '../model/services'
import type { StudentRecord } from '../model/studentRecord'
import type { Term } from '../model/term'
import { EMPTY_RECORD } from './emptyRecord'
import type {
  CategoryRow,
  CourseRow,
  CustomCollegeRow,
  DreamEntryRow,
  GoalRow,
  RuleSetRow,
  ScoreRow,
  TermRow,
} from './recordRows'

function selectOrderedRows<Row>(database: Database, table: string): Promise<Row[]> {
  return database.getAllAsync<Row>(`SELECT * FROM ${table} ORDER BY position`)
}

function parseRuleSetRow(row: RuleSetRow): RuleSet {
  return {
    scale: row.scale,
    plusMinus: row.plus_minus === 1,
    honorsBonus: row.honors_bonus,
    apBonus: row.ap_bonus,
    ibBonus: row.ib_bonus,
    dualBonus: row.dual_bonus,
    weightedCap: row.weighted_cap,
    letterCutoffs: JSON.parse(row.letter_cutoffs),
    letterPoints: JSON.parse(row.letter_points),
    minBonusLetter: row.min_bonus_letter,
  }
}

async function loadTerms(database: Database): Promise<Term[]> {
  const termRows = await database.getAllAsync<TermRow>(
    'SELECT * FROM terms ORDER BY year, position',
  )
  const courseRows = await selectOrderedRows<CourseRow>(database, 'courses')
  const categoryRows = await selectOrderedRows<CategoryRow>(database, 'categories')
  const scoreRows = await selectOrderedRows<ScoreRow>(database, 'scores')
  const courseRowsByTerm = groupBy(courseRows, (row) => row.term_id)
  const categoryRowsByCourse = groupBy(categoryRows, (row) => row.course_id)
  const scoreRowsByCategory = groupBy(scoreRows, (row) => row.category_id)

  const parseScoreRow = (row: ScoreRow): Score => ({
    id: row.id,
    name: row.name,
    earned: row.earned,
    possible: row.possible,
    excluded: row.is_excluded === 1,
  })
  const parseCategoryRow = (row: CategoryRow): Category => ({
    id: row.id,
    name: row.name,
    weightPct: row.weight_pct,
    isFinal: row.is_final === 1,
    scores: scoreRowsByCategory.get(row.id)?.map(parseScoreRow) ?? [],
  })
  const parseCourseRow = (row: CourseRow): Course => ({
    id: row.id,
    classId: row.class_id,
    name: row.name,
    level: row.level,
    credits: row.credits,
    passFail: row.pass_fail === 1,
    excluded: row.is_excluded === 1,
    finalLetter: row.final_letter,
    finalPercent: row.final_percent,
    targetLetter: row.target_letter,
    categories: categoryRowsByCourse.get(row.id)?.map(parseCategoryRow) ?? [],
  })
  return termRows.map((row) => ({
    id: row.id,
    year: row.year,
    kind: row.kind,
    index: row.position,
    status: row.status,
    lockedAt: row.locked_at,
    courses: courseRowsByTerm.get(row.id)?.map(parseCourseRow) ?? [],
  }))
}

/** Runs one query per table, whatever the size of the record. */
export async function loadRecord(database: Database): Promise<StudentRecord> {
  const [ruleSetRow] = await database.getAllAsync<RuleSetRow>('SELECT * FROM rule_sets')
  const [goalRow] = await database.getAllAsync<GoalRow>('SELECT * FROM goals')
  const collegeRows = await selectOrderedRows<CustomCollegeRow>(database, 'custom_colleges')
  const dreamEntryRows = await selectOrderedRows<DreamEntryRow>(database, 'dream_entries')
  return {
    ruleSet: ruleSetRow ? parseRuleSetRow(ruleSetRow) : EMPTY_RECORD.ruleSet,
    goal: {
      weightedTarget: goalRow?.weighted_target ?? null,
      unweightedTarget: goalRow?.unweighted_target ?? null,
    },
    terms: await loadTerms(database),
    customColleges: collegeRows.map((row) => ({
      id: row.id,
      name: row.name,
      state: row.state,
      avgAdmittedGpa: row.avg_admitted_gpa,
    })),
    dreamCollegeIds: dreamEntryRows.map((row) => row.id),
  }
}
