.bar {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 0 32px;
  padding-inline: max(16px, (100% - 1080px) / 2);
  border-bottom: 1px solid var(--rule);
  background: var(--surface);
}
.wordmark {
  display: flex;
  align-items: center;
  gap: 10px;
  min-height: 64px;
  color: inherit;
  font-size: 1.125rem;
  font-weight: 700;
  text-decoration: none;
}
.wordmark img {
  border-radius: 8px;
}
.tabs,
.chips,
.account,
.actions,
.heading {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px 12px;
}
.account {
  margin-left: auto;
}
nav a {
  display: grid;
  place-items: center;
  color: var(--muted);
  font-weight: 500;
  text-decoration: none;
}
.tabs a {
  min-height: 64px;
  padding: 0 8px;
}
.tabs [aria-current='true'] {
  box-shadow: inset 0 -2px var(--brand);
  color: var(--brand);
}
.chips a {
  min-height: 44px;
  padding: 0 16px;
  border-radius: 10px;
  background: var(--surface);
}
.chips [aria-current='true'] {
  background: var(--brand);
  color: var(--on-brand);
}

main,
.column,
.panel {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-content: start;
  gap: 16px;
}
main {
  max-width: 1112px;
  margin: auto;
  padding: 32px 16px 48px;
}
main.narrow {
  max-width: 440px;
  padding-top: 10vh;
}
.heading:has(.chips),
.spread {
  justify-content: space-between;
}
.columns {
  display: grid;
  grid-template-columns: minmax(0, 5fr) minmax(0, 3fr);
  gap: 16px 24px;
}
.panel {
  padding: 20px;
  border-radius: 12px;
  background: var(--surface);
  box-shadow: 0 1px 4px rgb(0 0 0 / 8%);
}
h1 + p {
  margin-top: 4px;
}
.panel > h1 + p {
  margin-top: -8px;
}
.beside {
  display: flex;
  gap: 12px;
}
.empty {
  padding: 32px 0;
  color: var(--muted);
  text-align: center;
}
.more {
  justify-self: center;
}

.rows,
dl {
  margin-block: -10px;
}
.rows > li + li,
dl > div + div {
  border-top: 1px solid var(--rule);
}
.rows > li > *,
dl > div {
  display: flex;
  justify-content: space-between;
  gap: 16px;
  padding-block: 10px;
}
.rows > li > * {
  align-items: center;
  color: inherit;
  text-decoration: none;
}
.rows > li > a:hover b {
  color: var(--brand);
}
.rows > li > * > span {
  display: grid;
  gap: 4px;
}
.end {
  flex: none;
  justify-items: end;
}
dt {
  flex: none;
  color: var(--muted);
}
dd {
  text-align: right;
}
code {
  user-select: all;
}
.qr {
  justify-self: center;
  width: 220px;
  shape-rendering: crispEdges;
}

.thread {
  display: grid;
  gap: 12px;
}
.thread li {
  display: grid;
  justify-items: start;
  gap: 4px;
}
.thread p {
  max-width: 85%;
  padding: 12px 16px;
  border-radius: 16px 16px 16px 4px;
  background: var(--surface);
  white-space: pre-wrap;
}
.thread .agent {
  justify-items: end;
}
.thread .agent p {
  border-radius: 16px 16px 4px;
  background: var(--tint);
}
.thread small {
  padding-inline: 4px;
}

h3 {
  font-size: inherit;
  font-weight: 600;
}
.trail li {
  position: relative;
  display: grid;
  margin-top: 12px;
  padding-left: 22px;
}
.trail li::before {
  content: '';
  position: absolute;
  top: 6px;
  left: 0;
  width: 6px;
  height: 6px;
  border: 2px solid var(--brand);
  border-radius: 50%;
  background: var(--brand);
}
.trail .missed::before {
  border-color: var(--muted);
  background: none;
}

@media (width < 760px) {
  .bar {
    column-gap: 8px;
  }
  .wordmark {
    font-size: 1rem;
  }
  .account button,
  .chips a {
    padding-inline: 12px;
  }
  .chips {
    gap: 8px;
  }
  .account .muted {
    display: none;
  }
  .tabs {
    order: 1;
    gap: 0;
    width: 100%;
  }
  .tabs a {
    flex: auto;
    min-height: 44px;
    padding: 0 2px;
  }
  .columns {
    grid-template-columns: minmax(0, 1fr);
  }
  .panel {
    padding: 16px;
  }
}
