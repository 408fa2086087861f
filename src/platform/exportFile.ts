import { Directory, File, Paths } from 'expo-file-system'

/**
 * Deletes the previous export and returns the location for the next one. A file cannot be deleted
 * right after sharing, because the receiving app may still be reading it.
 */
export function prepareExportFile(fileName: string): File {
  const directory = new Directory(Paths.cache, 'exports')
  if (directory.exists) directory.delete()
  directory.create()
  return new File(directory, fileName)
}
