import { createScore } from '../dev/records/buildRecord'
import { createRandomIndexGenerator } from '../dev/records/generateRecord'
import { buildSampleRecord } from '../dev/records/sampleStudent'
import sampleStudent from '../dev/records/sampleStudent.json'
import { instantiateTemplate, listCategoryTemplates } from '../src/classes/categoryTemplates'
import { createClassEdit } from '../src/classes/classFormValues'
import { listClassRows } from '../src/classes/classRows'
import { BUILT_IN_COLLEGES, listDreamColleges } from '../src/colleges/collegeLookup'
import { findScoreLocation } from '../src/gradebook/categoryUpdates'
import { LEVELS } from '../src/model/course'
import { SCHOOL_YEARS, TERM_SYSTEMS } from '../src/model/term'
import { createRuleSet, RULE_PRESETS } from '../src/rules/ruleSets'
import { restoreBackup } from '../src/state/backupActions'
import { addClasses, deleteClass, editClass, setGrade } from '../src/state/classActions'
import { addCollege, deleteCollege, editCollege, moveCollege } from '../src/state/collegeActions'
import { deleteScore, saveCategories, saveScore } from '../src/state/gradebookActions'
import { applyWhatIfDraft, setGoalTarget } from '../src/state/planActions'
import { saveRuleSet } from '../src/state/ruleActions'
import * as termActions from '../src/state/termActions'
import { listTermCourses, listYearTerms } from '../src/terms/termQueries'

const CUSTOM_COLLEGE = { id: 'custom', name: 'McGill', state: '', avgAdmittedGpa: 3.7 }

function pickClassDetails(pickItem) {
  return {
    name: pickItem(['Art', 'Latin']),
    level: pickItem(LEVELS),
    credits: pickItem([0.25, 1]),
    passFail: pickItem([false, true]),
    excluded: false,
  }
}

/** Each action that writes the record, with arguments from `pickItem`. Locked terms can be picked. */
const ACTIONS = {
  addClasses: ({ store, terms, pickItem }) =>
    addClasses(store, [pickClassDetails(pickItem)], [pickItem(terms).id]),
  editClass({ store, terms, pickItem }) {
    const yearTerms = listYearTerms(terms, pickItem(SCHOOL_YEARS))
    const values = { ...pickClassDetails(pickItem), termIds: [pickItem(yearTerms).id] }
    return editClass(
      store,
      createClassEdit(
        pickItem(listClassRows(yearTerms)),
        yearTerms,
        pickClassDetails(pickItem),
        values,
      ),
    )
  },
  deleteClass({ store, terms, pickItem }) {
    const { term, course } = pickItem(listTermCourses(terms))
    return deleteClass(store, course.classId, [term.id])
  },
  setGrade: ({ store, terms, pickItem }) =>
    setGrade(store, pickItem(listTermCourses(terms)).course.id, pickItem(['B-', 'F', 71.5, null])),
  saveCategories({ store, terms, pickItem }) {
    const termCourse = pickItem(listTermCourses(terms))
    return saveCategories(
      store,
      termCourse.course.id,
      instantiateTemplate(pickItem(listCategoryTemplates(terms, termCourse))),
    )
  },
  saveScore({ store, gradebookCourses, pickItem }) {
    const course = pickItem(gradebookCourses)
    return saveScore(
      store,
      course.id,
      pickItem(course.categories).id,
      createScore({ earned: 77.7 }),
    )
  },
  deleteScore({ store, gradebookCourses, pickItem }) {
    const { id, categories } = pickItem(gradebookCourses)
    return deleteScore(
      store,
      id,
      findScoreLocation(categories, pickItem(pickItem(categories).scores).id),
    )
  },
  lockTerm: ({ store, terms, pickItem }) => termActions.lockTerm(store, pickItem(terms).id),
  unlockTerm: ({ store, terms, pickItem }) => termActions.unlockTerm(store, pickItem(terms).id),
  setCurrentTerm: ({ store, terms, pickItem }) =>
    termActions.setCurrentTerm(store, pickItem(terms).id),
  setTermSystem: ({ store, pickItem }) =>
    termActions.setTermSystem(store, pickItem(SCHOOL_YEARS), pickItem(TERM_SYSTEMS)),
  addSummerSession: ({ store, pickItem }) =>
    termActions.addSummerSession(store, pickItem(SCHOOL_YEARS)),
  removeSummerSession: ({ store, terms, pickItem }) =>
    termActions.removeSummerSession(store, pickItem(terms).id),
  saveRuleSet: ({ store, pickItem }) => saveRuleSet(store, createRuleSet(pickItem(RULE_PRESETS))),
  setGoalTarget: ({ store, pickItem }) => setGoalTarget(store, 'weighted', pickItem([3.5, null])),
  applyWhatIfDraft({ store, terms, pickItem }) {
    const entries = pickItem(terms).courses.map(({ id }) => [id, { level: pickItem(LEVELS) }])
    return applyWhatIfDraft(store, new Map(entries))
  },
  addCollege: ({ store, pickItem }) =>
    addCollege(store, pickItem([CUSTOM_COLLEGE, pickItem(BUILT_IN_COLLEGES)])),
  editCollege: ({ store, pickItem }) =>
    editCollege(store, { ...CUSTOM_COLLEGE, state: pickItem(['QC', 'NY']) }),
  moveCollege: ({ store, colleges, pickItem }) => moveCollege(store, pickItem(colleges).id, 0),
  deleteCollege: ({ store, colleges, pickItem }) => deleteCollege(store, pickItem(colleges)),
  restoreBackup: ({ store }) => restoreBackup(store, { record: buildSampleRecord() }),
  undo: ({ store }) => store.getState().toast?.onUndo?.(),
}

export const ACTION_NAMES = Object.keys(ACTIONS)

class NoCandidateError extends Error {}

/** Does nothing when the record has no item that the action could take. */
export async function runAction(store, actionName, seed) {
  const getRandomIndex = createRandomIndexGenerator(seed)
  const { record } = store.getState()
  const startedCourses = record.terms
    .filter(({ status }) => status !== 'planned')
    .flatMap(({ courses }) => courses)

  function pickItem(items) {
    if (items.length === 0) throw new NoCandidateError()
    return items[getRandomIndex(items.length)]
  }

  try {
    await ACTIONS[actionName]({
      store,
      pickItem,
      terms: record.terms,
      colleges: listDreamColleges(record),
      gradebookCourses: startedCourses.filter(({ categories }) => categories.length > 0),
    })
  } catch (error) {
    if (!(error instanceof NoCandidateError)) throw error
  }
}

/** The sample student, changed so that every action has valid arguments. */
export function buildActionRecord() {
  const [firstTerm, ...otherTerms] = sampleStudent.terms.filter(({ year }) => year < 12)
  return buildSampleRecord({
    terms: [
      { ...firstTerm, status: 'active' },
      ...otherTerms,
      { year: 11, index: 2, kind: 'summer' },
    ],
    customColleges: [CUSTOM_COLLEGE],
    dreamCollegeIds: [BUILT_IN_COLLEGES[0].id, CUSTOM_COLLEGE.id],
  })
}
