export { formatAmountInput, parseAmountCents } from "./amounts";
export { calculateBalances, calculateShares } from "./balances";
export { describeCategory, getExpenseTitle } from "./categories";
