<p class="hint">
  Payments queue for a busy partner. The app warns of a wait of a minute, and refuses one of ten.
</p>
<form id="traffic-shape" autocomplete="off">
  <div class="fields">
    <label
      >Partner
      <select name="partner">
        <option value="biller">Biller</option>
        <option value="bank">Bank</option>
        <option value="issuer">Card issuer</option>
        <option value="sms">SMS gateway</option>
        <option value="push">Push gateway</option>
      </select></label
    >
    <label
      >Its service
      <select name="down" data-json>
        <option value="false">Is up</option>
        <option value="true">Is down</option>
      </select></label
    >
    <label
      >Allowance
      <select name="callsPerSecond" data-json>
        <option value="0">No limit</option>
        <option value="50">50 calls a second</option>
        <option value="5">5 calls a second</option>
        <option value="1">1 call a second</option>
        <option value="0.05">1 call in 20 seconds</option>
      </select></label
    >
    <label
      >Counted by
      <select name="limiter">
        <option value="window">A fixed window</option>
        <option value="bucket">A token bucket</option>
      </select></label
    >
    <label
      >Retry-After
      <select name="retryAfter">
        <option value="seconds">In seconds</option>
        <option value="date">As a date</option>
        <option value="none">Is left out</option>
      </select></label
    >
    <label
      >Answers
      <select name="delayMs" data-json>
        <option value="0">At once</option>
        <option value="3000">After 3 seconds</option>
        <option value="8000">After 8 seconds</option>
        <option value="30000">After 30 seconds</option>
      </select></label
    >
  </div>
  <p id="traffic-counts" class="hint"></p>
  <button class="quiet">Restore every partner</button>
  <output></output>
</form>
