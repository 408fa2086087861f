import { roundHalfUp } from '../format/rounding'
import type { GpaPair } from '../gpa/calculateGpa'
import type { College } from '../model/college'
import { SHARE_VERSION } from '../model/sharePayload'
import { encodeShareLink } from './shareLink'

/** With a null `gpa`, neither the link nor the text holds anything derived from grades. */
export function createShareMessage(colleges: College[], gpa: GpaPair | null): string {
  const link = encodeShareLink({
    v: SHARE_VERSION,
    collegeIds: colleges.filter(({ builtIn }) => builtIn).map(({ id }) => id),
    custom: colleges
      .filter(({ builtIn }) => !builtIn)
      .map(({ name, avgAdmittedGpa }) => ({ name, avgAdmittedGpa })),
    gpa: gpa && { w: roundHalfUp(gpa.weighted, 2), uw: roundHalfUp(gpa.unweighted, 2) },
  })
  return `Here are my dream schools on Capward. Tap the link to compare, or copy this message and choose “Paste a friend’s link” under Schools.\n\n${link}`
}
