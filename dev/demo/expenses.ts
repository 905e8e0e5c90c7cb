import type { DemoContext } from "./context";

export async function loadDemoExpenses(_context: DemoContext): Promise<void> {}
