@font-face {
  font-family: Bricolage;
  font-weight: 200 800;
  src: url('bricolage.woff2');
}
@font-face {
  font-family: Bricolage;
  font-weight: 200 800;
  src: url('bricolage-extended.woff2');
  unicode-range: U+0100-02BA, U+1E00-1E9F, U+20A6;
}

:root {
  color-scheme: light dark;
  --page: light-dark(#f4f2ff, #1b2333);
  --surface: light-dark(#ffffff, #22304a);
  --inset: light-dark(#f9fafb, #1e2d42);
  --tint: light-dark(#eef2ff, #35297f);
  --rule: light-dark(#e5e5e5, #2c3f5a);
  --text: light-dark(#1a1a1a, #d0d9e8);
  --supporting: light-dark(#6b6b6b, #8fa3bf);
  --brand: light-dark(#35297f, #a99efa);
  --on-brand: light-dark(#ffffff, #1b2333);
  --positive: light-dark(#047857, #34d399);
  --waiting: light-dark(#92400e, #f59e0b);
  --waiting-fill: light-dark(#fff8e6, #22304a);
  --negative: light-dark(#b91c1c, #f87171);
  --bezel: light-dark(#1f1850, #0d121c);
}

* {
  box-sizing: border-box;
  margin: 0;
}
[hidden] {
  display: none !important;
}
body {
  background: var(--page);
  color: var(--text);
  font:
    0.875rem/1.43 Bricolage,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
h2 {
  font-size: 1.125rem;
  font-weight: 600;
}
h3 {
  font-size: 0.875rem;
  font-weight: 600;
}
a {
  color: var(--brand);
  font-weight: 500;
}
:focus-visible {
  outline: 2px solid var(--brand);
  outline-offset: 2px;
}

form {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 12px;
}
label {
  display: grid;
  gap: 4px;
  font-weight: 500;
}
label:has([type='checkbox']) {
  display: flex;
  gap: 8px;
  align-items: center;
  min-height: 44px;
}
input:not([type='checkbox']),
select,
button {
  min-height: 44px;
  min-width: 0;
  font: inherit;
  font-size: 1rem;
}
input:not([type='checkbox']),
select {
  width: 100%;
  padding: 0 12px;
  border: 1px solid var(--rule);
  border-radius: 8px;
  background: var(--inset);
  color: var(--text);
  font-weight: 400;
}
input[aria-invalid] {
  border-color: var(--negative);
}
select.changed {
  border-color: var(--waiting);
  background: var(--waiting-fill);
  color: var(--waiting);
}
button {
  padding: 0 16px;
  border: 0;
  border-radius: 12px;
  background: var(--brand);
  color: var(--on-brand);
  font-weight: 600;
  cursor: pointer;
}
button.quiet {
  border-radius: 10px;
  background: var(--tint);
  color: var(--brand);
  font-size: 0.875rem;
}
button:active,
button:disabled,
[aria-busy] button {
  opacity: 0.8;
}
output:empty {
  position: absolute;
}

ul {
  padding: 0;
  list-style: none;
}
ul:empty:not([data-empty]),
.choices:empty {
  display: none;
}
ul[data-empty]:empty::before {
  content: attr(data-empty);
  display: block;
  padding: 16px;
  border-radius: 8px;
  background: var(--inset);
  color: var(--supporting);
  text-align: center;
}
dl {
  display: grid;
  grid-template-columns: auto 1fr;
  gap: 8px 16px;
}
dt {
  color: var(--supporting);
}
dd {
  font-family: ui-monospace, monospace;
  user-select: all;
}

.panel {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 12px;
  padding: 20px;
  border-radius: 12px;
  background: var(--surface);
  box-shadow: 0 1px 4px rgb(0 0 0 / 8%);
}
.fields {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(max(140px, 40%), 1fr));
  gap: 12px;
  align-items: start;
}
.fields > button {
  align-self: end;
}
.row,
.meta,
.choices {
  display: flex;
  gap: 8px;
  align-items: center;
}
.row,
.choices {
  flex-wrap: wrap;
}
.row + .row {
  margin-top: 12px;
  padding-top: 12px;
  border-top: 1px solid var(--rule);
}
.grow {
  flex: 1;
}
.hint,
.meta {
  color: var(--supporting);
}
h2 + .hint {
  margin-top: -8px;
}
.meta,
.problem {
  font-size: 0.75rem;
}
.pill {
  padding: 2px 8px;
  border-radius: 10px;
  background: var(--tint);
  color: var(--brand);
  font-weight: 600;
}
.positive {
  color: var(--positive);
}
.negative,
.problem {
  color: var(--negative);
}
.problem {
  margin-top: 4px;
}
