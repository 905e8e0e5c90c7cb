import assert from "node:assert/strict";
import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import swift from "@ast-grep/lang-swift";
import { parse, registerDynamicLanguage } from "@ast-grep/napi";

import { APP_ROOT } from "./expo";

export function checkSwiftSyntax(): void {
  registerDynamicLanguage({ swift });
  const files = ["modules/alarms/ios", "plugins"].flatMap((directory) =>
    readdirSync(path.join(APP_ROOT, directory))
      .filter((name) => name.endsWith(".swift"))
      .map((name) => path.join(directory, name)),
  );
  for (const file of files) {
    const root = parse("swift", readFileSync(path.join(APP_ROOT, file), "utf8")).root();
    const errorLines = root.findAll({ rule: { kind: "ERROR" } }).map((node) => node.range().start.line + 1);
    assert.deepEqual(errorLines, [], `${file} has syntax errors on lines ${errorLines.join(", ")}`);
  }
  console.log(`Swift: ${files.length} files parse`);
}
