// Fails if the source map of an exported phone bundle lists a development or test file, or Sentry twice.
import { globSync, readFileSync } from 'node:fs';

for (const platform of ['ios', 'android']) {
  const [mapPath] = globSync(`apps/mobile/dist/_expo/static/js/${platform}/*.map`);
  if (mapPath === undefined) {
    throw new Error(`The ${platform} export has no source map`);
  }
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(mapPath, 'utf8'));
  const projectSources = sources.filter((source) => !source.includes('node_modules/'));
  if (!projectSources.some((source) => source.endsWith('src/shell/app.tsx'))) {
    throw new Error(`${mapPath} does not list src/shell/app.tsx`);
  }
  const forbiddenSources = projectSources.filter((source) =>
    /(^|\/)(dev|test)\/|\.test\./.test(source),
  );
  if (forbiddenSources.length > 0) {
    throw new Error(`The ${platform} bundle contains ${forbiddenSources.join(', ')}`);
  }
  // The server uses another major version. If npm hoists that one, each of the app's Sentry
  // packages gets a copy of its own, which adds 2.5 MB.
  const sentryDirectories = new Set(
    sources.flatMap((source) => source.match(/.*@sentry\/core\//) ?? []),
  );
  if (sentryDirectories.size !== 1) {
    throw new Error(
      `The ${platform} bundle has ${sentryDirectories.size} copies of @sentry/core, expected 1`,
    );
  }
  console.log(`${platform}: ${projectSources.length} project files, none from dev/ or test/`);
}
