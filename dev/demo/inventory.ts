import type { DemoContext } from "./context";

export async function loadDemoInventory(_context: DemoContext): Promise<void> {}
