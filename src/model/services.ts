import type { Billing } from './billing'
import type { ThemePreference } from './preferences'

export type SqlValue = string | number | null

/** The subset of expo-sqlite's `SQLiteDatabase` that the app uses. */
export interface Database {
  execAsync(sql: string): Promise<void>
  runAsync(sql: string, parameters: SqlValue[]): Promise<unknown>
  getAllAsync<Row>(sql: string): Promise<Row[]>
}

/** The subset of AsyncStorage that the app uses. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>
  setItem(key: string, value: string): Promise<void>
}

export interface LinkService {
  openUrl(url: string): Promise<unknown>
  /** The link that launched the app, if any. */
  getInitialUrl(): Promise<string | null>
  /** Reports links that arrive while the app runs. Returns the function that removes `listener`. */
  addUrlListener(listener: (url: string) => void): () => void
}

export interface SharingService {
  shareText(message: string): Promise<unknown>
  readClipboardText(): Promise<string>
}

/** Everything outside the JavaScript runtime. Each entry point builds one and passes it to `App`. */
export interface AppServices {
  openDatabase(): Promise<Database>
  keyValueStorage: KeyValueStorage
  /** Applies the theme to native views such as the keyboard and the share sheet. */
  setNativeTheme(theme: ThemePreference): void
  billing: Billing
  links: LinkService
  sharing: SharingService
}
