import { z } from 'zod/v3';

import { parseConfigFile } from '@/lib/config/parseConfigFile';
import { createField, textField } from '@/lib/fields';

import { loadJsonFile } from '../support/files';

export const APP_FILE_NAME = 'app.json';

const appIdentitySchema = z.object({
  name: textField,
  ios: z.object({
    bundleIdentifier: createField(
      z.string().regex(/^[a-z\d-]+(\.[a-z\d-]+)+$/i),
      'a reversed domain name of letters, digits and hyphens, such as "de.mymosque.app"',
    ),
  }),
  android: z.object({
    package: createField(
      z.string().regex(/^[a-z]\w*(\.[a-z]\w*)+$/i),
      'a reversed domain name without hyphens, whose parts start with a letter, such as "de.mymosque.app"',
    ),
  }),
});

/** The fields of app.json that identify a mosque's app. */
export type AppIdentity = z.infer<typeof appIdentitySchema>;

export function loadAppIdentity(filePath: string): AppIdentity {
  const schema = z.object({ expo: appIdentitySchema });
  return parseConfigFile(APP_FILE_NAME, schema, loadJsonFile(filePath)).expo;
}
