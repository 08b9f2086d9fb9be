<p class="hint">
  Break the way to the database, then pay. The app waits, and the server comes back by itself.
</p>
<form id="database-faults" autocomplete="off">
  <label
    >The database
    <select name="state">
      <option value="ok">Works</option>
      <option value="read_only">Is read-only</option>
      <option value="silent">Never answers</option>
      <option value="down">Refuses connections</option>
    </select></label
  >
  <div class="choices">
    <button class="quiet" name="connections" value="all">Cut silently</button>
    <button class="quiet" name="connections" value="listening">Cut live alerts</button>
  </div>
  <output></output>
</form>
