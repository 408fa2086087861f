/** Returns undefined when `text` is not valid JSON. The caller validates the shape. */
export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text)
  } catch {
    return undefined
  }
}
