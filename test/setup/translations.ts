import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

function flattenEntries(value, key) {
  if (typeof value === 'string') {
    return [[key, value]];
  }
  return Object.entries(value).flatMap(([name, child]) => flattenEntries(child, `${key}.${name}`));
}

/** Returns a language's resources as a map from dotted key to text. */
export function readTranslations(language: string): Map<string, string> {
  const directory = path.join('i18n/resources', language);
  const entries = readdirSync(directory)
    .filter(file => file.endsWith('.json'))
    .flatMap(file =>
      flattenEntries(
        JSON.parse(readFileSync(path.join(directory, file), 'utf8')),
        path.basename(file, '.json'),
      ),
    );
  return new Map(entries);
}
