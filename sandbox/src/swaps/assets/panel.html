<p class="hint">
  Never send real airtime: the receiving numbers are made up, and may be a stranger's. Play the
  partner here instead. Nothing is paid until you confirm.
</p>
<div class="fields">
  <label
    >Airtime that arrived
    <input id="swap-amount" inputmode="decimal" maxlength="30" placeholder="All of it"
  /></label>
  <label
    >Reason to reject
    <input id="swap-reason" maxlength="200" value="The network reversed the transfer."
  /></label>
</div>
<ul id="swap-list" data-empty="Start a swap in the app, and it waits here."></ul>
<output></output>
