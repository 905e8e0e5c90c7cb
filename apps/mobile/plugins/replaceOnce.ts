/** Edits generated code. It throws if `search` is absent, so that a changed template fails the prebuild. */
export function replaceOnce(code: string, search: string, replacement: string): string {
  // A prebuild without --clean passes code that is already edited.
  if (code.includes(replacement)) {
    return code;
  }
  if (!code.includes(search)) {
    throw new Error(`The generated code does not contain "${search}"`);
  }
  return code.replace(search, replacement);
}
