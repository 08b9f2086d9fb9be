<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="robots" content="noindex" />
    <link rel="icon" href="data:," />
    <title>Today’s money in</title>
  </head>
  <body>
    <header>
      <h1>Today’s money in</h1>
      <p id="status" role="status">Connecting…</p>
    </header>
    <main>
      <div id="trouble" role="alert"></div>
      <noscript><p>This page needs JavaScript. Switch it on, or use another browser.</p></noscript>
      <p id="tally"></p>
      <ul id="rows"></ul>
      <button id="more" type="button" hidden>Show earlier payments</button>
    </main>
  </body>
</html>
