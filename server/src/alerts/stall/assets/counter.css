/* The colours of LOOK.md, written out: the browsers that this page is for have no variables. */
* {
  box-sizing: border-box;
  margin: 0;
  padding: 0;
}
[hidden],
#trouble:empty {
  display: none;
}
body {
  background: #f4f2ff;
  color: #1a1a1a;
  font:
    16px/1.35 system-ui,
    sans-serif;
  word-wrap: break-word;
}
header {
  padding: 16px;
  background: #35297f;
  color: #fff;
  text-align: center;
}
h1 {
  font-size: 20px;
}
#status {
  color: #dad5fb;
  font-size: 14px;
}
main {
  max-width: 520px;
  margin: 0 auto;
  padding: 16px;
}
#trouble {
  position: sticky;
  top: 8px;
  margin-bottom: 16px;
  padding: 16px;
  border-radius: 12px;
  background: #b91c1c;
  color: #fff;
  font-size: 18px;
  font-weight: bold;
}
#tally {
  margin-bottom: 12px;
}
li {
  margin-bottom: 12px;
  padding: 12px 16px;
  border-radius: 12px;
  background: #fff;
  list-style: none;
}
.amount {
  color: #047857;
  font-size: 28px;
  font-weight: bold;
}
.detail,
#tally,
.done .amount {
  color: #6b6b6b;
}
.mark {
  margin-top: 4px;
  color: #92400e;
  font-weight: bold;
}
button {
  width: 100%;
  min-height: 48px;
  margin-top: 8px;
  border: 0;
  border-radius: 12px;
  background: #35297f;
  color: #fff;
  font: inherit;
  font-weight: bold;
}
button:active,
button:disabled {
  opacity: 0.7;
}
.done button,
#more {
  background: #e6e3fb;
  color: #35297f;
}

@media (prefers-color-scheme: dark) {
  body {
    background: #1b2333;
    color: #d0d9e8;
  }
  li {
    background: #22304a;
  }
  .amount {
    color: #34d399;
  }
  .detail,
  #tally,
  .done .amount {
    color: #8fa3bf;
  }
  .mark {
    color: #f59e0b;
  }
  button {
    background: #a99efa;
    color: #1b2333;
  }
  .done button,
  #more {
    background: #35297f;
    color: #c9c2fc;
  }
}
