/* The colors and type sizes are those of packages/theme. */
@font-face {
  font-family: Alegreya;
  font-weight: 800;
  font-display: swap;
  src: url("fonts/Alegreya-ExtraBold.woff2");
}

@font-face {
  font-family: "Nunito Sans";
  font-weight: 400;
  font-display: swap;
  src: url("fonts/NunitoSans-Regular.woff2");
}

@font-face {
  font-family: "Nunito Sans";
  font-weight: 700;
  font-display: swap;
  src: url("fonts/NunitoSans-Bold.woff2");
}

:root {
  --background: #f6eddd;
  --surface: #fffaf2;
  --border: #e2d6c0;
  --control-border: #8a7e6b;
  --text: #231f1b;
  --text-muted: #645a4c;
  --primary: #9a4718;
  --primary-tint: #fbe0cc;
  --on-primary: #ffffff;
  --secondary: #4f5f35;
  --clay: #c6733a;
  --danger: #ab2a22;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #191714;
    --surface: #27231e;
    --border: #3b352d;
    --control-border: #8f8574;
    --text: #f7efe3;
    --text-muted: #bdb2a0;
    --primary: #f4a46f;
    --primary-tint: #4a2c18;
    --on-primary: #2b1607;
    --secondary: #c3d3a2;
    --danger: #f69a88;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  display: flex;
  flex-direction: column;
  min-height: 100dvh;
  padding: 32px 16px 24px;
  background: var(--background);
  color: var(--text);
  font: 1rem/1.375 "Nunito Sans", system-ui, sans-serif;
  text-align: center;
  overflow-wrap: anywhere;
}

main {
  width: 100%;
  max-width: 28rem;
  margin: auto;
}

h1,
.wordmark {
  font-family: Alegreya, Georgia, serif;
  font-weight: 800;
  font-variant-numeric: lining-nums;
}

h1 {
  margin-bottom: 8px;
  font-size: 2rem;
  line-height: 1.125;
  text-wrap: balance;
}

p,
footer,
dt,
.hint {
  color: var(--text-muted);
}

strong {
  color: var(--text);
}

footer,
dt,
.hint,
.eyebrow {
  font-size: 0.875rem;
}

footer {
  padding-top: 32px;
}

.wordmark {
  color: var(--text);
  font-size: 1.375rem;
}

.eyebrow {
  margin-bottom: 4px;
  color: var(--primary);
  font-weight: 700;
}

label,
.error {
  display: block;
  margin: 4px;
  font-size: 0.875rem;
  font-weight: 700;
  text-align: start;
}

label {
  margin-top: 24px;
}

.error {
  color: var(--danger);
}

input {
  width: 100%;
  padding: 14px 16px;
  border: 1px solid var(--control-border);
  border-radius: 16px;
  background: var(--surface);
  color: inherit;
  font: inherit;
}

.button {
  display: block;
  width: 100%;
  margin: 24px 0 16px;
  padding: 15px 24px;
  border: 0;
  border-radius: 999px;
  background: var(--primary);
  color: var(--on-primary);
  font: inherit;
  font-weight: 700;
  text-decoration: none;
  cursor: pointer;
}

.button:active {
  opacity: 0.8;
}

.button:focus-visible {
  outline: 2px solid var(--text);
  outline-offset: 2px;
}

.card {
  margin-top: 24px;
  border: 1px solid var(--border);
  border-radius: 22px;
  background: var(--surface);
  text-align: start;
}

.card > div {
  display: grid;
  grid-template-columns: 3.5rem 1fr;
  align-items: baseline;
  gap: 12px;
  padding: 16px;
}

.card > div + div {
  border-top: 1px solid var(--border);
}

dd > * {
  display: block;
}

.notes {
  white-space: pre-wrap;
}

.shelf {
  display: block;
  width: 180px;
  margin: 0 auto 16px;
}

.fill-tint { fill: var(--primary-tint); }
.fill-primary { fill: var(--primary); }
.fill-secondary { fill: var(--secondary); }
.fill-clay { fill: var(--clay); }
.fill-text { fill: var(--text); }
.fill-surface { fill: var(--surface); }

.clock-hands {
  fill: none;
  stroke: var(--primary);
  stroke-width: 4;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.note {
  fill: var(--surface);
  stroke: var(--control-border);
  stroke-width: 2;
  stroke-linecap: round;
}
