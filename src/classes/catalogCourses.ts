import type { SchoolYear } from '../model/term'

export const SUBJECTS = [
  'English',
  'Math',
  'Science',
  'History',
  'Languages',
  'Arts',
  'Electives',
] as const

export type Subject = (typeof SUBJECTS)[number]

/** One course and the forms in which schools offer it. */
export interface CatalogCourse {
  /** The name of the regular form. */
  name?: string
  hasHonors?: true
  hasPassFail?: true
  apName?: string
  ibName?: string
  /** The years in which the course is usual. */
  years?: SchoolYear[]
  /** The `name` or `apName` of the course that usually follows. */
  next?: string
  /** Extra search words. */
  keywords?: string
}

function listLanguageCourses(language: string, isUsual = false): CatalogCourse[] {
  const getYears = (year: SchoolYear) => (isUsual ? [year] : [])
  return [
    { name: `${language} I`, years: getYears(9), next: `${language} II` },
    { name: `${language} II`, hasHonors: true, years: getYears(10), next: `${language} III` },
    { name: `${language} III`, hasHonors: true, years: getYears(11), next: `${language} IV` },
    { name: `${language} IV`, hasHonors: true, years: getYears(12), next: `AP ${language}` },
    { apName: `AP ${language}`, ibName: `IB ${language}`, keywords: 'language culture' },
  ]
}

// prettier-ignore
export const CATALOG_COURSES: Record<Subject, CatalogCourse[]> = {
  English: [
    { name: 'English 9', hasHonors: true, years: [9], next: 'English 10', keywords: 'ela 1' },
    { name: 'English 10', hasHonors: true, years: [10], next: 'English 11', keywords: 'ela 2' },
    { name: 'English 11', hasHonors: true, apName: 'AP English Language', years: [11], next: 'English 12', keywords: 'ela 3 composition' },
    { name: 'English 12', hasHonors: true, apName: 'AP English Literature', ibName: 'IB English', years: [12], keywords: 'ela 4 composition' },
    { name: 'American Literature', hasHonors: true, next: 'British Literature' },
    { name: 'British Literature', hasHonors: true },
    { name: 'World Literature', hasHonors: true, next: 'American Literature' },
    { name: 'Creative Writing' },
    { name: 'Journalism' },
    { name: 'Speech and Debate', hasHonors: true },
    { apName: 'AP Seminar', next: 'AP Research', keywords: 'capstone' },
    { apName: 'AP Research', keywords: 'capstone' },
  ],
  Math: [
    { name: 'Algebra I', hasHonors: true, years: [9], next: 'Geometry' },
    { name: 'Geometry', hasHonors: true, years: [9, 10], next: 'Algebra II' },
    { name: 'Algebra II', hasHonors: true, years: [10, 11], next: 'Precalculus' },
    { name: 'Precalculus', hasHonors: true, apName: 'AP Precalculus', years: [11, 12], next: 'Calculus', keywords: 'calculus' },
    { name: 'Calculus', hasHonors: true, apName: 'AP Calculus AB', years: [12], next: 'AP Calculus BC' },
    { apName: 'AP Calculus BC', next: 'Statistics' },
    { name: 'Statistics', hasHonors: true, apName: 'AP Statistics', years: [12], keywords: 'stats' },
    { name: 'Trigonometry', hasHonors: true, next: 'Precalculus' },
    { name: 'Integrated Math I', hasHonors: true, next: 'Integrated Math II' },
    { name: 'Integrated Math II', hasHonors: true, next: 'Integrated Math III' },
    { name: 'Integrated Math III', hasHonors: true, next: 'Precalculus' },
    { ibName: 'IB Math Analysis', keywords: 'aa approaches' },
    { ibName: 'IB Math Applications', keywords: 'ai interpretation' },
  ],
  Science: [
    { name: 'Biology', hasHonors: true, years: [9], next: 'Chemistry' },
    { name: 'Chemistry', hasHonors: true, years: [10], next: 'Physics' },
    { name: 'Physics', hasHonors: true, apName: 'AP Physics 1', ibName: 'IB Physics', years: [11, 12], next: 'Environmental Science' },
    { apName: 'AP Biology', ibName: 'IB Biology', years: [11, 12], next: 'Physics' },
    { apName: 'AP Chemistry', ibName: 'IB Chemistry', years: [11, 12], next: 'Physics' },
    { name: 'Environmental Science', apName: 'AP Environmental Science', ibName: 'IB Environmental Systems', years: [12], keywords: 'apes' },
    { name: 'Anatomy and Physiology', hasHonors: true },
    { name: 'Earth Science', hasHonors: true, next: 'Biology' },
    { name: 'Physical Science', hasHonors: true, next: 'Biology' },
    { name: 'Forensic Science', keywords: 'forensics' },
    { name: 'Marine Biology' },
    { apName: 'AP Physics 2' },
    { apName: 'AP Physics C: Mechanics' },
    { apName: 'AP Physics C: Electricity and Magnetism' },
  ],
  History: [
    { name: 'World History', hasHonors: true, apName: 'AP World History', ibName: 'IB History', years: [9, 10], next: 'US History' },
    { name: 'Geography', apName: 'AP Human Geography', years: [9, 10], next: 'World History', keywords: 'aphg' },
    { name: 'US History', hasHonors: true, apName: 'AP US History', years: [11], next: 'Government', keywords: 'apush american united states' },
    { name: 'Government', hasHonors: true, apName: 'AP US Government', years: [12], next: 'Economics', keywords: 'civics politics' },
    { name: 'Economics', hasHonors: true, apName: 'AP Macroeconomics', ibName: 'IB Economics', years: [12], keywords: 'economics' },
    { name: 'Psychology', apName: 'AP Psychology', ibName: 'IB Psychology', years: [11, 12] },
    { name: 'Sociology' },
    { apName: 'AP Microeconomics', keywords: 'economics' },
    { apName: 'AP European History', next: 'US History' },
    { apName: 'AP Comparative Government' },
    { apName: 'AP African American Studies' },
  ],
  Languages: [
    ...listLanguageCourses('Spanish', true),
    ...listLanguageCourses('French', true),
    ...['German', 'Latin', 'Chinese', 'Japanese', 'Italian'].flatMap((language) => listLanguageCourses(language)),
    { name: 'American Sign Language I', next: 'American Sign Language II', keywords: 'asl' },
    { name: 'American Sign Language II', keywords: 'asl' },
  ],
  Arts: [
    { name: 'Studio Art', ibName: 'IB Visual Arts', years: [9, 10] },
    { name: 'Band', next: 'Band' },
    { name: 'Choir', next: 'Choir', keywords: 'chorus' },
    { name: 'Orchestra', next: 'Orchestra' },
    { name: 'Theater', ibName: 'IB Theatre', next: 'Theater', keywords: 'drama' },
    { name: 'Dance', next: 'Dance' },
    { name: 'Ceramics' },
    { name: 'Photography' },
    { name: 'Graphic Design' },
    { name: 'Music Theory', apName: 'AP Music Theory', ibName: 'IB Music' },
    { apName: 'AP Art and Design' },
    { apName: 'AP Art History' },
  ],
  Electives: [
    { name: 'Physical Education', hasPassFail: true, years: [9, 10], keywords: 'pe gym' },
    { name: 'Health', hasPassFail: true, years: [9, 10] },
    { name: 'Computer Science', apName: 'AP Computer Science Principles', ibName: 'IB Computer Science', years: [11], next: 'AP Computer Science A', keywords: 'csp coding' },
    { apName: 'AP Computer Science A', keywords: 'csa java' },
    { name: 'Engineering', hasHonors: true, keywords: 'robotics' },
    { name: 'Business', ibName: 'IB Business Management' },
    { name: 'Personal Finance' },
    { name: 'Yearbook' },
    { name: 'Driver Education', hasPassFail: true, keywords: 'drivers' },
    { ibName: 'IB Theory of Knowledge', keywords: 'tok' },
  ],
}
