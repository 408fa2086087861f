import { useRef } from 'react'

/** Wraps `task` so that a call is ignored while the previous one is pending (a double tap). */
export function useSingleFlight<Args extends unknown[]>(
  task: (...args: Args) => unknown,
): (...args: Args) => void {
  const isPendingRef = useRef(false)
  return (...args) => {
    if (isPendingRef.current) return
    const result = task(...args)
    isPendingRef.current = true
    void Promise.resolve(result).finally(() => {
      isPendingRef.current = false
    })
  }
}
