/** Delivers links to the app in place of the operating system, in the browser and in tests. */
export function createIncomingLinks() {
  const listeners = new Set<(url: string) => void>()
  return {
    addUrlListener(listener: (url: string) => void) {
      listeners.add(listener)
      return () => void listeners.delete(listener)
    },
    deliverUrl(url: string) {
      for (const listener of listeners) listener(url)
    },
  }
}
