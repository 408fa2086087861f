import type { RefObject } from 'react'
import type { ViewInstance } from 'react-native'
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
  /** Opens the app's page in the phone's Settings. */
  openSettings(): Promise<void>
  /** The link that launched the app, if any. */
  getInitialUrl(): Promise<string | null>
  /** Reports links that arrive while the app runs. Returns the function that removes `listener`. */
  addUrlListener(listener: (url: string) => void): () => void
}

export interface SharingService {
  shareText(message: string): Promise<unknown>
  readClipboardText(): Promise<string>
  copyImage(pngBase64: string): Promise<void>
}

export interface FileService {
  sharePdf(fileName: string, html: string): Promise<void>
  shareJson(fileName: string, json: string): Promise<void>
  /** Resolves null on cancel. Calls `assertSize`, which may throw, before it reads the file. */
  pickTextFile(assertSize: (byteCount: number) => void): Promise<string | null>
}

export interface PhotoService {
  requestAddPermission(): Promise<boolean>
  saveImage(fileName: string, pngBase64: string): Promise<void>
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
  files: FileService
  photos: PhotoService
  /** Resolves a base64 PNG with the view's own pixel size. */
  captureView(viewRef: RefObject<ViewInstance | null>): Promise<string>
}
