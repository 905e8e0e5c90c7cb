export function ExpensesTile(): null {
  return null;
}
