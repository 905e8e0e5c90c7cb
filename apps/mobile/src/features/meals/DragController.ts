import { createStore } from "zustand/vanilla";

import type { Dish, SlotKey } from "./mealSlots";

export interface Point {
  x: number;
  y: number;
}

interface Rectangle extends Point {
  width: number;
  height: number;
}

interface Measurable {
  measureInWindow: (callback: (x: number, y: number, width: number, height: number) => void) => void;
}

export interface DragItem extends Dish {
  /** Absent for a recipe from the tray. */
  source?: SlotKey;
}

interface DragState {
  item: DragItem | null;
  /** The pointer, in window coordinates. */
  point: Point;
  target: SlotKey | null;
}

const AUTO_SCROLL = { edgeHeight: 40, step: 6, intervalMs: 16, dwellMs: 250 };

export function isSameSlot(first: SlotKey | null | undefined, second: SlotKey): boolean {
  return first?.date === second.date && first.slot === second.slot;
}

function containsPoint({ x, y, width, height }: Rectangle, point: Point): boolean {
  return point.x >= x && point.x <= x + width && point.y >= y && point.y <= y + height;
}

/** Tracks a drag over the week's slots. It measures them when the drag starts, and follows scrolling from there. */
export class DragController {
  readonly store = createStore<DragState>(() => ({ item: null, point: { x: 0, y: 0 }, target: null }));

  private readonly slotViews = new Map<Measurable, SlotKey>();
  private viewportView: Measurable | null = null;
  private scrollView: { scrollTo: (options: { y: number; animated: boolean }) => void } | null = null;
  private viewport?: Rectangle;
  /** In window coordinates at a scroll offset of 0. */
  private slotBounds: { key: SlotKey; bounds: Rectangle }[] = [];
  private scrollOffset = 0;
  private edgeTimeMs = 0;
  private isDragging = false;
  private autoScrollTimer?: ReturnType<typeof setInterval>;

  /** Returns the function that unregisters the slot. */
  registerSlot(view: Measurable, key: SlotKey): () => void {
    this.slotViews.set(view, key);
    return () => void this.slotViews.delete(view);
  }

  setViewport(view: Measurable | null): void {
    this.viewportView = view;
  }

  setScrollView(view: DragController["scrollView"]): void {
    this.scrollView = view;
  }

  setScrollOffset(offset: number): void {
    this.scrollOffset = offset;
    this.updateTarget();
  }

  startDrag(item: DragItem, point: Point): void {
    this.endDrag();
    this.isDragging = true;
    this.store.setState({ item, point });
    this.viewportView?.measureInWindow((x, y, width, height) => (this.viewport = { x, y, width, height }));
    this.slotViews.forEach((key, view) =>
      view.measureInWindow((x, y, width, height) =>
        this.slotBounds.push({ key, bounds: { x, y: y + this.scrollOffset, width, height } }),
      ),
    );
    this.autoScrollTimer = setInterval(() => this.scrollAtEdge(), AUTO_SCROLL.intervalMs);
  }

  moveTo(point: Point): void {
    this.store.setState({ point });
    this.updateTarget();
  }

  /** Returns the slot under the pointer, unless it is the one that the drag started from. */
  endDrag(): SlotKey | null {
    const { target } = this.store.getState();
    clearInterval(this.autoScrollTimer);
    this.slotBounds = [];
    this.edgeTimeMs = 0;
    this.store.setState({ item: null, target: null });
    setTimeout(() => (this.isDragging = this.store.getState().item !== null));
    return target;
  }

  /** True until just after the drop, so that the release that ends a drag is not also taken for a press. */
  isHandlingTouch(): boolean {
    return this.isDragging;
  }

  private updateTarget(): void {
    const { item, point } = this.store.getState();
    if (!item) {
      return;
    }
    // A slot that has scrolled under the tray or the header is no target.
    const isInViewport = this.viewport !== undefined && containsPoint(this.viewport, point);
    const contentPoint = { x: point.x, y: point.y + this.scrollOffset };
    const key = this.slotBounds.find(({ bounds }) => containsPoint(bounds, contentPoint))?.key;
    this.store.setState({ target: isInViewport && key && !isSameSlot(item.source, key) ? key : null });
  }

  private scrollAtEdge(): void {
    const { viewport } = this;
    const { point } = this.store.getState();
    if (!viewport) {
      return;
    }
    const isAtTop = point.y < viewport.y + AUTO_SCROLL.edgeHeight;
    const isAtBottom =
      containsPoint(viewport, point) && point.y > viewport.y + viewport.height - AUTO_SCROLL.edgeHeight;
    // Every drag from the tray crosses the bottom edge, so only resting there scrolls.
    this.edgeTimeMs = isAtTop || isAtBottom ? this.edgeTimeMs + AUTO_SCROLL.intervalMs : 0;
    if (this.edgeTimeMs > AUTO_SCROLL.dwellMs) {
      const y = Math.max(0, this.scrollOffset + (isAtTop ? -AUTO_SCROLL.step : AUTO_SCROLL.step));
      this.scrollView?.scrollTo({ y, animated: false });
    }
  }
}
