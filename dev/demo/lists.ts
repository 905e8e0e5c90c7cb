import type { DemoContext } from "./context";

export async function loadDemoLists(_context: DemoContext): Promise<void> {}
