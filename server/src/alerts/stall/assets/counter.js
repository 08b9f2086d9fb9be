// ES5 and XMLHttpRequest, for the browsers of the cheapest phones.
(function () {
  var PAGE_SIZE = 20;
  var MAX_ROWS = 1000;
  var RETRY_MS = 2000;
  // The server answers within 20 seconds, even with no news.
  var TIMEOUT_MS = 28000;
  // A new payment moves the rows, and a thumb on its way down would mark the wrong one.
  var SETTLE_MS = 600;
  var LOST = 'No connection. New payments will not show. Hand nothing over until this goes.';

  var limit = PAGE_SIZE;
  var settledAt = 0;
  var seen, watching, retry, shown;

  function part(id) {
    return document.getElementById(id);
  }

  function add(parent, tag, className, text) {
    var child = parent.appendChild(document.createElement(tag));
    child.className = className;
    child.textContent = text;
    return child;
  }

  // `done` gets the status, which is 0 when there was no answer of ours, and the reply.
  function post(path, body, done) {
    var request = new XMLHttpRequest();
    body.linkSecret = location.hash.slice(1, 65).replace(/[^0-9a-f].*/, '') || 'none';
    request.open('POST', path);
    request.timeout = TIMEOUT_MS;
    request.setRequestHeader('Content-Type', 'application/json');
    request.onload =
      request.onerror =
      request.ontimeout =
        function () {
          var reply;
          try {
            reply = JSON.parse(request.responseText);
          } catch (ignored) {
            return done(0);
          }
          done(request.status, reply);
        };
    request.send(JSON.stringify(body));
    return request;
  }

  function mark(row, button) {
    if (Date.now() < settledAt) return;
    button.disabled = true;
    post(
      '/counter/handover',
      { creditId: row.id, handedOver: !row.handedOverAt },
      function (status, reply) {
        // A dialog, since the row may have been drawn again by now.
        if (status === 422) window.alert(reply.message);
        if (status === 200 || status === 401 || status === 422) return watchAfresh();
        button.disabled = false;
        button.textContent = 'Not saved. Tap to try again';
      }
    );
  }

  function drawRow(row) {
    var item = add(part('rows'), 'li', row.handedOverAt ? 'done' : '', '');
    add(item, 'p', 'amount', row.amount);
    add(item, 'p', '', 'from ' + row.sender);
    add(item, 'p', 'detail', row.detail);
    if (row.handedOverAt) add(item, 'p', 'mark', 'Handed over at ' + row.handedOverAt);
    if (row.handedOverAt && !row.canUndo) return;
    var button = add(item, 'button', '', row.handedOverAt ? 'Undo' : 'Mark handed over');
    button.onclick = function () {
      mark(row, button);
    };
  }

  function draw(view) {
    if (shown && view.count > shown.count) {
      settledAt = Date.now() + SETTLE_MS;
      if (navigator.vibrate) navigator.vibrate(200);
    }
    shown = view;
    part('tally').textContent = view.count
      ? view.count +
        (view.count === 1 ? ' payment, ' : ' payments, ') +
        view.openCount +
        ' not handed over'
      : 'Nothing has come in today. Each payment will appear here by itself.';
    part('rows').textContent = '';
    view.rows.forEach(drawRow);
    part('more').hidden = view.rows.length >= Math.min(view.count, MAX_ROWS);
  }

  function say(status, trouble) {
    if (part('status').textContent === status) return;
    part('status').textContent = status;
    part('trouble').textContent = trouble;
  }

  function watch() {
    watching = post('/counter/watch', { seen: seen, limit: limit }, function (status, reply) {
      if (status === 200) {
        seen = reply.version;
        if (reply.view) draw(reply.view);
        say('Live · ' + shown.day, '');
        watch();
      } else if (status === 401) {
        part('rows').textContent = part('tally').textContent = '';
        part('more').hidden = true;
        say('Ended', reply.message);
      } else {
        say('Not live', LOST);
        retry = setTimeout(watchAfresh, RETRY_MS);
      }
    });
  }

  // With nothing seen the server answers at once, which shows whether the line is alive.
  function watchAfresh() {
    clearTimeout(retry);
    if (watching) watching.abort();
    seen = undefined;
    watch();
  }

  part('more').onclick = function () {
    limit = Math.min(limit * 2, MAX_ROWS);
    watchAfresh();
  };
  window.addEventListener('online', watchAfresh);
  window.addEventListener('offline', watchAfresh);
  window.addEventListener('hashchange', watchAfresh);
  document.addEventListener('visibilitychange', function () {
    if (document.visibilityState === 'visible') watchAfresh();
  });
  watch();
})();
