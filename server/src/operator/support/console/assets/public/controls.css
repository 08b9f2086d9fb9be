body {
  font-size: 0.9375rem;
  line-height: 1.45;
  font-variant-numeric: tabular-nums;
}
/* The system's font places Yoruba, Igbo and Hausa marks correctly. */
.typed {
  font-family: system-ui, sans-serif;
  unicode-bidi: isolate;
}
h1 {
  font-size: 1.5rem;
  line-height: 1.2;
}
h2,
label {
  color: var(--muted);
  font-size: 0.875rem;
  font-weight: 500;
}
b {
  font-weight: 600;
}
small {
  font-size: 0.8125rem;
}
small,
.muted {
  color: var(--muted);
}

input,
textarea {
  width: 100%;
  min-width: 0;
  min-height: 48px;
  padding: 12px;
  border: 1px solid var(--outline);
  border-radius: 8px;
  background: var(--surface);
  color: inherit;
  font: inherit;
  font-size: 1rem;
  resize: vertical;
}
[aria-invalid] {
  border-color: var(--negative);
}
.field {
  display: grid;
  gap: 6px;
}
.field-problem {
  color: var(--negative);
  font-size: 0.8125rem;
}
button,
.button {
  display: inline-grid;
  place-items: center;
  min-height: 44px;
  padding: 0 20px;
  border: 0;
  border-radius: 12px;
  background: var(--brand);
  color: var(--on-brand);
  font: inherit;
  font-weight: 600;
  text-decoration: none;
  white-space: nowrap;
  cursor: pointer;
}
.secondary {
  background: var(--tint);
  color: var(--on-tint);
}
:is(a, button):active {
  opacity: 0.7;
}

.pill {
  padding: 2px 10px;
  border-radius: 999px;
  background: var(--tint);
  color: var(--on-tint);
  font-size: 0.8125rem;
  font-weight: 500;
  white-space: nowrap;
}
.pill:is(.successful, .answered, .won) {
  background: light-dark(#e8f7ef, #12403a);
  color: light-dark(#166534, #6ee7b7);
}
.pill:is(.pending, .open, .with_support) {
  background: light-dark(#fff8e6, #45340f);
  color: light-dark(#92400e, #fcd34d);
}
.pill.failed,
.callout {
  background: light-dark(#fdecec, #4c222c);
  color: light-dark(#991b1b, #fca5a5);
}
.callout {
  padding: 12px;
  border-radius: 10px;
}
