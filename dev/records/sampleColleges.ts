import { SHARE_VERSION, type SharePayload } from '../../src/model/sharePayload'
import { encodeShareLink } from '../../src/share/shareLink'

export const COLLEGE_IDS = {
  michigan: '170976',
  pennState: '214777',
  howard: '131520',
  purdue: '243780',
  temple: '216339',
  portlandState: '209807',
  oregon: '209551',
  stanford: '243744',
  amherst: '164465',
  tulane: '160755',
}

const { michigan, pennState, howard, purdue, temple, portlandState, oregon, stanford } = COLLEGE_IDS

export const SAMPLE_DREAM_COLLEGE_IDS = [michigan, pennState, howard, purdue, temple, portlandState]

/** A friend's link that has two schools in common with the sample student's list. */
export function createFriendLink(overrides: Partial<SharePayload> = {}): string {
  return encodeShareLink({
    v: SHARE_VERSION,
    collegeIds: [pennState, howard, oregon, stanford],
    custom: [],
    gpa: null,
    ...overrides,
  })
}
