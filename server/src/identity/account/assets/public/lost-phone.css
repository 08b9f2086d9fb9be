body {
  max-width: 28rem;
  margin: auto;
  padding: 24px;
  line-height: 1.45;
}
header {
  display: flex;
  align-items: center;
  gap: 8px;
  margin-bottom: 24px;
  color: var(--brand);
  font-weight: 700;
}
img {
  border-radius: 8px;
}
main,
form,
ol {
  display: grid;
  gap: 16px;
}
form,
ol {
  padding: 16px;
  border-radius: 12px;
  background: var(--surface);
}
ol {
  padding-left: 36px;
  list-style: decimal;
}
h1 {
  font-size: 1.5rem;
}
p,
label {
  color: var(--muted);
}
input,
button {
  width: 100%;
  min-height: 52px;
  font: inherit;
}
input {
  margin-top: 4px;
  padding: 12px;
  border: 1px solid var(--outline);
  border-radius: 8px;
  background: none;
  color: inherit;
}
button {
  border: 0;
  border-radius: 12px;
  background: var(--brand);
  color: var(--on-brand);
  font-weight: 600;
}
main > a {
  padding: 10px 0;
  margin-top: -12px;
}
[aria-invalid] {
  border-color: var(--negative);
}
#problem {
  margin-top: 4px;
  color: var(--negative);
  font-size: 0.875rem;
}
