import { getResolvedPDFJS } from 'unpdf';

/** A worker task. A PDF that has only usage restrictions opens without a password. */
export async function requiresPassword(content: Uint8Array): Promise<boolean> {
  const { getDocument, VerbosityLevel } = await getResolvedPDFJS();
  const loadingTask = getDocument({ data: content, verbosity: VerbosityLevel.ERRORS });
  try {
    await loadingTask.promise;
    return false;
  } catch (error) {
    // Viewers repair many other defects, so those are no reason to refuse a file.
    return error instanceof Error && error.name === 'PasswordException';
  } finally {
    await loadingTask.destroy();
  }
}
