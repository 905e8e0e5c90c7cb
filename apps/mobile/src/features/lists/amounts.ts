import { type Amount, parseAmount } from "./parseLine";
import { findUnit, type Unit } from "./units";

const FRACTIONS = Object.entries({ "⅛": 1 / 8, "¼": 1 / 4, "⅓": 1 / 3, "½": 1 / 2, "⅔": 2 / 3, "¾": 3 / 4 });
const LARGE_METRIC_UNITS = { g: "kg", ml: "l" };

function formatNumber(value: number, metric: Unit["metric"]): string {
  const whole = Math.floor(value);
  const fraction = metric ? undefined : FRACTIONS.find(([, part]) => Math.abs(value - whole - part) < 0.005);
  // Three decimals of a gram would read as a thousands separator.
  const decimalCount = metric?.factor === 1 ? 2 : 3;
  return fraction ? `${whole || ""}${fraction[0]}` : String(Number(value.toFixed(decimalCount)));
}

/** Returns "3", "1.5 kg", "1½ cups", "2–3" or "2 × 400 g tins". */
export function formatQuantity({ quantity, unit, minimum }: Amount): string {
  const number = [minimum, quantity]
    .flatMap((value) => (value === undefined ? [] : formatNumber(value, findUnit(unit)?.metric)))
    .join("–");
  if (!unit) {
    return number;
  }
  const unitText = quantity > 1.001 ? unit.replace(/\w+$/, (word) => findUnit(word)?.plural ?? word) : unit;
  return /^\d/.test(unit) ? `${number} × ${unitText}` : `${number} ${unitText}`;
}

function sumCompatibleAmounts(amounts: Amount[]): Amount {
  const first = amounts[0]!;
  if (amounts.length === 1) {
    return first;
  }
  const metric = findUnit(first.unit)?.metric;
  const total = amounts.reduce(
    (sum, { quantity, unit }) => sum + quantity * (findUnit(unit)?.metric?.factor ?? 1),
    0,
  );
  if (metric && total >= 1000) {
    return { quantity: total / 1000, unit: LARGE_METRIC_UNITS[metric.base] };
  }
  return metric && amounts.some(({ unit }) => unit !== first.unit)
    ? { quantity: total, unit: metric.base }
    : { quantity: total / (metric?.factor ?? 1), unit: first.unit };
}

/** Adds up the amounts that convert exactly, and lists the others: "1.5 kg + 1 cup". */
export function formatTotal(amounts: readonly Amount[]): string {
  const groups = new Map<string | null, Amount[]>();
  for (const amount of amounts) {
    const key = findUnit(amount.unit)?.metric?.base ?? amount.unit;
    groups.set(key, [...(groups.get(key) ?? []), amount]);
  }
  return [...groups.values()].map(sumCompatibleAmounts).map(formatQuantity).join(" + ");
}

/** Combines the quantities of items with the same name. Text that is no amount stays as typed. */
export function combineQuantities(quantities: readonly (string | null)[]): string | null {
  const texts = quantities.flatMap((quantity) => quantity ?? []);
  if (texts.length <= 1) {
    return texts[0] ?? null;
  }
  const parts = texts.flatMap((text) => text.split(" + "));
  const total = formatTotal(parts.flatMap((part) => parseAmount(part) ?? []));
  return [total, ...parts.filter((part) => !parseAmount(part))].filter(Boolean).join(" + ");
}
