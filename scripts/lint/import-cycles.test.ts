// ESLint's rule for cycles passes over imports of types.
import { readdirSync, readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';
import ts from 'typescript';
import { expect, it } from 'vitest';

function circlesIn(folder) {
  const root = fileURLToPath(new URL(`../../${folder}`, import.meta.url));
  const importsOf = (file) =>
    ts
      .preProcessFile(readFileSync(join(root, file), 'utf8'))
      .importedFiles.filter(({ fileName }) => fileName.startsWith('.'))
      .map(({ fileName }) => `${join(dirname(file), fileName)}.ts`);

  const files = readdirSync(root, { recursive: true, encoding: 'utf8' }).filter((file) =>
    /(?<!\.test)\.ts$/.test(file),
  );
  const unvisited = new Set(files);
  const circles = [];
  function visit(file, path) {
    if (path.includes(file)) circles.push([...path.slice(path.indexOf(file)), file]);
    if (!unvisited.delete(file)) return;
    for (const next of importsOf(file)) visit(next, [...path, file]);
  }
  for (const file of files) visit(file, []);
  return { files, circles };
}

it("none of the server's files import each other in a circle, types included", () => {
  const { files, circles } = circlesIn('server/src');
  expect(files).toContain(join('money', 'deps.ts'));
  expect(circles).toEqual([]);
});

it("nor do core's", () => {
  const { files, circles } = circlesIn('core/src');
  expect(files).toContain(join('money', 'naira.ts'));
  expect(circles).toEqual([]);
});
