header,
main {
  max-width: 1440px;
  margin-inline: auto;
  padding-inline: clamp(16px, 2vw, 24px);
}
header {
  display: flex;
  flex-wrap: wrap;
  gap: 8px 24px;
  align-items: center;
  padding-block: 12px;
}
h1 {
  display: flex;
  gap: 8px;
  align-items: center;
  color: var(--brand);
  font-size: 1.5rem;
}
h1 img {
  border-radius: 8px;
}
.warning,
#disconnected {
  padding: 6px 12px;
  border-radius: 8px;
  background: var(--waiting-fill);
  color: var(--waiting);
  font-weight: 500;
}
#disconnected {
  width: 100%;
  color: var(--negative);
}
nav {
  display: flex;
  flex-wrap: wrap;
  gap: 0 20px;
  margin-inline-start: auto;
}
nav a {
  padding-block: 12px;
  text-decoration: none;
}
nav a:hover {
  text-decoration: underline;
}

main {
  display: flex;
  flex-wrap: wrap;
  gap: 24px;
  align-items: start;
  justify-content: center;
  padding-bottom: 24px;
}
.phone {
  width: min(406px, 100%);
  height: clamp(584px, 100vh - 88px, 860px);
  overflow: hidden;
  border: 8px solid var(--bezel);
  border-radius: 32px;
  background: var(--page);
  box-shadow: 0 10px 20px rgb(0 0 0 / 18%);
}
.phone iframe {
  display: block;
  width: 100%;
  height: 100%;
  border: 0;
}
@media (width >= 820px) {
  .phone {
    position: sticky;
    top: 12px;
  }
}
.columns {
  display: grid;
  flex: 1 1 320px;
  grid-template-columns: repeat(auto-fit, minmax(min(360px, 100%), 1fr));
  gap: 16px;
  align-items: start;
  min-width: 0;
}
.column {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 16px;
}

/* A fixed height, so that a new message never moves the form beneath it. */
#messages {
  display: grid;
  gap: 8px;
  align-content: start;
  height: 208px;
  overflow-y: auto;
}
#messages:empty {
  align-content: stretch;
}
#messages:empty::before {
  align-content: center;
}
#messages li {
  display: grid;
  gap: 6px;
  padding: 12px;
  border-radius: 4px 12px 12px;
  background: var(--inset);
}
#messages li:first-child {
  box-shadow: inset 0 0 0 1px var(--brand);
}
#messages p {
  white-space: pre-line;
}
#accounts {
  flex-wrap: nowrap;
  overflow-x: auto;
}
#accounts button {
  flex: none;
  outline-offset: -2px;
  display: flex;
  gap: 8px;
  align-items: center;
  max-width: 80%;
  font-weight: 400;
  white-space: nowrap;
}
#accounts .name {
  overflow: hidden;
  font-family: system-ui, sans-serif;
  font-weight: 600;
  text-overflow: ellipsis;
}
