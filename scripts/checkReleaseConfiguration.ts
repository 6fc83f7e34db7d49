// Run by Gradle and Xcode before a release build.
import {existsSync, readFileSync} from 'node:fs';
import {parseEnv} from 'node:util';

import {findConfigurationErrors} from './release/findConfigurationErrors';

// The file that react-native-config compiles into the app.
const envFilePath = process.env.ENVFILE || '.env';
const errors = existsSync(envFilePath)
  ? findConfigurationErrors(parseEnv(readFileSync(envFilePath, 'utf8')))
  : ['the file does not exist; see .env.example'];

for (const error of errors) {
  console.error(`error: ${envFilePath}: ${error}`);
  process.exitCode = 1;
}
