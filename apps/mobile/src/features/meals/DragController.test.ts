import { DragController } from "./DragController";

const MONDAY = { date: "2027-03-22", slot: "dinner" };
const SUNDAY = { date: "2027-03-28", slot: "dinner" };
const RECIPE = { name: "Fish pie", recipeId: "pie" };

/** The viewport spans y = 100 to 400. Monday is at its top, and Sunday just below it. */
function createController(scrollOffset = 0) {
  const createView = (y, height) => ({ measureInWindow: (callback) => callback(0, y, 300, height) });
  const controller = new DragController();
  controller.setViewport(createView(100, 300));
  controller.setScrollView({ scrollTo: ({ y }) => controller.setScrollOffset(Math.min(y, 60)) });
  controller.setScrollOffset(scrollOffset);
  controller.registerSlot(createView(100 - scrollOffset, 60), MONDAY);
  controller.registerSlot(createView(400 - scrollOffset, 60), SUNDAY);
  return controller;
}

function dropAt(controller, y, item = RECIPE, restMs = 0) {
  controller.startDrag(item, { x: 50, y: 500 });
  controller.moveTo({ x: 50, y });
  jest.advanceTimersByTime(restMs);
  return controller.endDrag();
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test("finds the slot under the pointer after scrolling", () => {
  expect(dropAt(createController(60), 350)).toEqual(SUNDAY);
});

test("ignores a slot that is hidden under the tray", () => {
  expect(dropAt(createController(), 430)).toBeNull();
});

test("ignores the slot that the drag started from", () => {
  expect(dropAt(createController(), 150, { ...RECIPE, source: MONDAY })).toBeNull();
});

test("scrolls while the pointer rests at the bottom edge", () => {
  expect(dropAt(createController(), 390, RECIPE, 1000)).toEqual(SUNDAY);
});

test("does not scroll while the pointer only crosses the edge", () => {
  expect(dropAt(createController(), 390, RECIPE, 100)).toBeNull();
});
