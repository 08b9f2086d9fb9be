<p class="hint">Play the partner that receives the airtime. Nothing is paid until you confirm.</p>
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
