// Fails if `npm run generate` changes any generated file.
import { execFileSync } from "node:child_process";
import { readFileSync } from "node:fs";

const GENERATED_PATHS = [
  "services/api/openapi.json",
  "packages/api/src/generated/schema.ts",
  "packages/api/src/generated/limits.ts",
];

const previousContents = GENERATED_PATHS.map((path) => readFileSync(path, "utf8"));
execFileSync("npm", ["run", "generate"], { stdio: "inherit" });
const stalePaths = GENERATED_PATHS.filter(
  (path, index) => readFileSync(path, "utf8") !== previousContents[index],
);

if (stalePaths.length > 0) {
  throw new Error(`Generated files were out of date; commit them: ${stalePaths.join(", ")}`);
}
