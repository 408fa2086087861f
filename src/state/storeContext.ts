import { createContext, use } from 'react'
import { useStore } from 'zustand'
import type { AppState, AppStore } from './appStore'

export const AppStoreContext = createContext<AppStore | null>(null)

export function useAppStore(): AppStore {
  const store = use(AppStoreContext)
  if (!store) throw new Error('useAppStore was called outside AppStoreContext')
  return store
}

export function useAppState<Selection>(selector: (state: AppState) => Selection): Selection {
  return useStore(useAppStore(), selector)
}
