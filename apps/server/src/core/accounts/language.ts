import type { Language } from '@brf/contract/values/fields';
import type { Dependencies } from '../../dependencies.ts';
import type { Database } from '../../infrastructure/database/database.ts';
import type { Actor } from '../../infrastructure/http/actor.ts';
import { updateUser } from './users.ts';

/** With null, the language follows the phone again. */
export async function chooseLanguage(
  dependencies: Dependencies,
  actor: Actor,
  language: Language | null,
): Promise<void> {
  await updateUser(dependencies, actor, {
    language: language ?? undefined,
    hasChosenLanguage: language !== null,
  });
}

/** Has no effect while the user has chosen a language. */
export async function applyDeviceLanguage(
  database: Database,
  userId: string,
  language: Language,
): Promise<void> {
  await database
    .updateTable('users')
    .set({ language })
    .where('id', '=', userId)
    .where('hasChosenLanguage', '=', false)
    .execute();
}
