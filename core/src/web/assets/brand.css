/* The product's colours and type, as in LOOK.md. */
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
  --tint: light-dark(#e6e3fb, #35297f);
  --rule: light-dark(#e5e5e5, #2c3f5a);
  --outline: light-dark(#c9c6dc, #435878);
  --text: light-dark(#1a1a1a, #d0d9e8);
  --muted: light-dark(#6b6b6b, #8fa3bf);
  --brand: light-dark(#35297f, #a99efa);
  --on-brand: light-dark(#ffffff, #1b2333);
  --on-tint: light-dark(#35297f, #c9c2fc);
  --negative: light-dark(#b91c1c, #f87171);
}
* {
  box-sizing: border-box;
  margin: 0;
}
body {
  background: var(--page);
  color: var(--text);
  font-family: Bricolage, system-ui, sans-serif;
  overflow-wrap: anywhere;
}
a {
  color: var(--brand);
}
ul,
ol {
  padding: 0;
  list-style: none;
}
:focus-visible {
  outline: 2px solid var(--brand);
  outline-offset: 2px;
}
