import { startTransition, useEffect, useState, type ReactElement } from 'react'

/**
 * Returns the first `batchSize` items at once and one more batch after each commit, so that a
 * long list never blocks the tap that opens its screen.
 */
export function useIncrementalItems<Item>(items: Item[], batchSize: number): Item[] {
  const [count, setCount] = useState(batchSize)
  useEffect(() => {
    if (count < items.length) startTransition(() => setCount(count + batchSize))
  }, [count, items.length, batchSize])
  return items.slice(0, count)
}

export function IncrementalList({
  batchSize,
  children,
}: {
  batchSize: number
  children: ReactElement[]
}) {
  return useIncrementalItems(children, batchSize)
}
