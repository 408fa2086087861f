import { Base64 } from 'js-base64'
import { z } from 'zod'
import { SHARE_VERSION, sharePayloadSchema, type SharePayload } from '../model/sharePayload'

export const MAX_SHARE_TEXT_LENGTH = 64 * 1024

const LINK_PREFIX = 'capward://share'
const LINK_PATTERN = /capward:\/\/share\/?(?:\?data=([\w-]*))?/i

const newerPayloadSchema = z.object({ v: z.int().gt(SHARE_VERSION) })

export type ShareFailure = 'tooLarge' | 'noLink' | 'malformed' | 'newerVersion'
type ShareDecodeResult = { ok: true; payload: SharePayload } | { ok: false; reason: ShareFailure }

export function isShareUrl(url: string): boolean {
  return url.toLowerCase().startsWith(LINK_PREFIX)
}

/** The payload is UTF-8 JSON in URL-safe base64. */
export function encodeShareLink(payload: SharePayload): string {
  return `${LINK_PREFIX}?data=${Base64.encodeURL(JSON.stringify(payload))}`
}

/** Finds and validates the link within `text`, which is untrusted. Never throws. */
export function decodeShareLink(text: string): ShareDecodeResult {
  if (text.length > MAX_SHARE_TEXT_LENGTH) return { ok: false, reason: 'tooLarge' }
  const match = LINK_PATTERN.exec(text)
  if (!match) return { ok: false, reason: 'noLink' }

  const value = parseEncodedJson(match[1] ?? '')
  const result = sharePayloadSchema.safeParse(value)
  if (result.success) return { ok: true, payload: result.data }
  return {
    ok: false,
    reason: newerPayloadSchema.safeParse(value).success ? 'newerVersion' : 'malformed',
  }
}

function parseEncodedJson(base64: string): unknown {
  try {
    return JSON.parse(Base64.decode(base64))
  } catch {
    return undefined
  }
}
