<p class="hint">
  Break one network, and watch the others carry on. Delayed outcomes take 15 seconds.
</p>
<form id="top-up-quirks" autocomplete="off">
  <div class="fields">
    <label
      >Repeats within 30 s
      <select name="repeats">
        <option value="ok">Are sold</option>
        <option value="refused">Are refused</option>
      </select></label
    >
    <label
      >Top-up requeries
      <select name="queries">
        <option value="ok">Are answered</option>
        <option value="refused_early">Wait two minutes</option>
        <option value="capped">Are capped</option>
      </select></label
    >
  </div>
  <button class="quiet">Restore networks and bundles</button>
  <output></output>
</form>
<form id="top-up-bundle" autocomplete="off">
  <label
    >Sample bundle
    <select name="code"></select
  ></label>
  <div>
    <label>New price <input name="price" inputmode="decimal" maxlength="30" /></label>
  </div>
  <div class="choices">
    <button>Reprice</button>
    <button class="quiet" name="action" value="withdraw">Withdraw</button>
    <button class="quiet" name="action" value="restore">Sell again</button>
  </div>
  <output></output>
</form>
