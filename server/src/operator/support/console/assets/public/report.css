.halves {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 360px), 1fr));
  gap: 16px;
}
.scrolls {
  overflow-x: auto;
}
table {
  width: 100%;
  border-collapse: collapse;
  white-space: nowrap;
}
:is(th, td) {
  padding: 8px 0 8px 16px;
  font-weight: 500;
  text-align: right;
}
th:first-child {
  padding-left: 0;
  text-align: left;
}
tbody tr:not(.part) {
  border-top: 1px solid var(--rule);
}
thead th,
.part > * {
  color: var(--muted);
  font-size: 0.8125rem;
  font-weight: 400;
}
.part > * {
  padding-top: 0;
}
.part > th:first-child {
  padding-left: 16px;
}

:is(rect, .legend li).successful {
  --series: var(--brand);
}
:is(rect, .legend li).pending {
  --series: light-dark(#d9a406, #fcd34d);
}
:is(rect, .legend li).failed {
  --series: light-dark(#e5484d, #f87171);
}
:is(.hours, .bars) rect {
  fill: var(--series);
}
.legend {
  display: flex;
  gap: 12px;
  color: var(--muted);
  font-size: 0.8125rem;
}
.legend li::before {
  content: '';
  display: inline-block;
  width: 10px;
  height: 10px;
  margin-right: 6px;
  border-radius: 2px;
  background: var(--series);
}
.hours {
  display: block;
  width: 100%;
  height: 160px;
  border-bottom: 1px solid var(--outline);
}
.axis {
  display: grid;
  grid-template-columns: repeat(4, 1fr);
}
.axis small {
  padding: 4px 0 0 4px;
  border-left: 1px solid var(--outline);
}
.bars {
  display: grid;
  gap: 12px;
}
.bars li {
  display: grid;
  grid-template-columns: 1fr auto;
  gap: 4px 12px;
}
.bars svg {
  grid-column: 1 / -1;
  width: 100%;
  height: 8px;
  border-radius: 4px;
  background: var(--tint);
}
