// A name can have 255 bytes, and an allowed character takes at most two.
const MAX_NAME_LENGTH = 120;

/** On Android, expo-file-system passes the path to `URI.create`, which rejects characters such as `[` and `|`. */
export function getDiskName(fileName: string): string {
  return fileName
    .normalize()
    .slice(-MAX_NAME_LENGTH)
    .replace(/[^\wÀ-ÖØ-öø-ÿ ().-]|^\.+|^$/g, '_');
}
