:root {
  --inset: light-dark(#f9fafb, #1e2d42);
  --positive: light-dark(#047857, #34d399);
  --waiting: light-dark(#92400e, #f59e0b);
  --waiting-fill: light-dark(#fff8e6, #22304a);
  --bezel: light-dark(#1f1850, #0d121c);
}

[hidden] {
  display: none !important;
}
body {
  font-size: 0.875rem;
  line-height: 1.43;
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
  font-weight: 500;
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
  color: var(--muted);
  text-align: center;
}
dl {
  display: grid;
  grid-template-columns: auto 1fr;
  gap: 8px 16px;
}
dt {
  color: var(--muted);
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
  color: var(--muted);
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
