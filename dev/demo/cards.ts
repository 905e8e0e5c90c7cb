import type { DemoContext } from "./context";

export async function loadDemoCards(_context: DemoContext): Promise<void> {}
