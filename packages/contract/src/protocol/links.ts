import { z } from 'zod';

/** The prefix of a URL that opens the app. It matches `scheme` in the app configuration. */
export const APP_URL_PREFIX = 'minbrf://';

const linkPathSchema = z.string().brand<'LinkPath'>();
/** A path without a leading slash that opens a screen. Only `buildPath` returns one. */
export type LinkPath = z.infer<typeof linkPathSchema>;

/** The parameter names in `Pattern`: `'postId'` for `'posts/:postId'`. */
type ParameterName<Pattern extends string> = Pattern extends `${infer First}/${infer Rest}`
  ? ParameterName<First> | ParameterName<Rest>
  : Pattern extends `:${infer Name}`
    ? Name
    : never;

interface Link<Name extends string> {
  /** The `path` of the app's screen definition. */
  pattern: string;
  buildPath: (parameters: Record<Name, string>) => LinkPath;
}

/** Defines the path of a screen that the server links to. Stored notifications hold it, so it cannot change. */
export function defineLink<Pattern extends string, QueryName extends string = never>(
  pattern: Pattern,
  queryNames: QueryName[] = [],
): Link<ParameterName<Pattern> | QueryName> {
  function buildPath(parameters: Record<string, string>): LinkPath {
    const encodeParameter = (name: string): string => encodeURIComponent(String(parameters[name]));
    const path = pattern.replace(/:(\w+)/g, (_match, name: string) => encodeParameter(name));
    const query = queryNames.map((name) => `${name}=${encodeParameter(name)}`).join('&');
    return linkPathSchema.parse(query === '' ? path : `${path}?${query}`);
  }
  return { pattern, buildPath };
}

/** The server's page for an invite code. The installed app opens these URLs instead. */
export const INVITE_PATH_PREFIX = '/join/';
