import { useState } from 'react'
import { useSingleFlight } from './useSingleFlight'

/** Runs one named task at a time, and keeps the outcome of the last one. A task must not reject. */
export function useExclusiveTask<Name extends string, Outcome>() {
  const [runningTask, setRunningTask] = useState<Name | null>(null)
  const [outcome, setOutcome] = useState<Outcome | null>(null)

  const runTask = useSingleFlight(async (name: Name, task: () => Promise<Outcome | null>) => {
    setOutcome(null)
    setRunningTask(name)
    setOutcome(await task())
    setRunningTask(null)
  })

  return { runningTask, outcome, runTask, clearOutcome: () => setOutcome(null) }
}
