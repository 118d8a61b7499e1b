import fs from 'node:fs';
import path from 'node:path';
import { transformSync } from '@babel/core';
import extractMessages from '@lingui/babel-plugin-extract-messages';
import { sourceFiles } from '../fingerprint.js';
import { rootDir } from '../paths.js';

const SOURCES = ['core', 'server', 'app/src'];
const MARKED = /(?<![\w$]|[^.]\.)(?:t|msg|saying)\((?=\s*['"])/g;

/** A feature and a signed-in screen each have a catalog of their own, so that work on two seldom meets in one. */
const catalogOf = (file) => {
  const folder = /^app\/src\/(features\/\w+|screens\/member\/\w+|screens\/guest|components)\//.exec(
    file,
  )?.[1];
  return folder?.replace('member/', '') ?? file.split('/')[0];
};

/** Each message in the code as `{ english, given }`, where `given` names the values that it is called with. */
export const messagesIn = (code, filename) => {
  const found = [];
  const onMessageExtracted = ({ id, placeholders }) =>
    found.push({ english: id, given: Object.keys(placeholders) });
  // Lingui looks for calls under its own name.
  const asLingui = code.replace(MARKED, 'i18n._(');
  if (asLingui !== code)
    transformSync(asLingui, {
      filename,
      code: false,
      babelrc: false,
      configFile: false,
      browserslistConfigFile: false,
      parserOpts: { plugins: ['jsx'] },
      plugins: [[extractMessages, { onMessageExtracted }]],
    });
  return found;
};

/** The product's messages, by the name of their catalog. */
export const extractCatalogs = () => {
  const used = {};
  for (const file of SOURCES.flatMap((folder) => sourceFiles(path.join(rootDir, folder)))) {
    if (!/\.jsx?$/.test(file)) continue;
    const name = catalogOf(path.relative(rootDir, file).replaceAll(path.sep, '/'));
    for (const message of messagesIn(fs.readFileSync(file, 'utf8'), file)) (used[name] ??= []).push(message);
  }
  return used;
};
