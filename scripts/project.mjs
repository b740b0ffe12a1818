import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname, resolve } from 'node:path';
import ts from 'typescript';

export const ROOT = resolve(import.meta.dirname, '..');

export const inProject = path => resolve(ROOT, path);

export const readProjectFile = path => readFileSync(inProject(path), 'utf8');

export const writeProjectFile = (path, contents) => {
  mkdirSync(dirname(inProject(path)), { recursive: true });
  writeFileSync(inProject(path), contents);
};

/** Loads a file of src/constants, which Node 20 can't import as TypeScript. */
export const importConstants = name => {
  const source = ts.transpile(readProjectFile(`src/constants/${name}.ts`), {
    module: ts.ModuleKind.ESNext,
    target: ts.ScriptTarget.ES2022,
  });
  return import(`data:text/javascript,${encodeURIComponent(source)}`);
};
