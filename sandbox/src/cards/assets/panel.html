<p class="hint">Reveal a virtual card in the app, and pay with it here as you would online.</p>
<form id="shop-checkout" autocomplete="off">
  <div>
    <label>Card number <input name="number" inputmode="numeric" maxlength="30" /></label>
  </div>
  <div class="fields">
    <div>
      <label>Expiry <input name="expiry" placeholder="MM/YY" maxlength="9" /></label>
    </div>
    <div>
      <label>Security code <input name="securityCode" inputmode="numeric" maxlength="8" /></label>
    </div>
    <div>
      <label>Merchant <input name="merchant" value="Lagos Books" maxlength="200" /></label>
    </div>
    <div>
      <label>Price <input name="amount" inputmode="decimal" value="₦1,500" maxlength="30" /></label>
    </div>
  </div>
  <label
    >The shop will
    <select name="plan">
      <option value="hold">Hold the money, to capture later</option>
      <option value="charge">Charge at once</option>
      <option value="subscribe">Start a monthly subscription</option>
      <option value="subscribed">Start one that renews in two days</option>
    </select></label
  >
  <button>Pay</button>
  <output></output>
</form>
<form id="shop-follow-up" autocomplete="off" hidden>
  <label
    >Purchase
    <select name="authorisationId"></select
  ></label>
  <p id="shop-standing" class="hint"></p>
  <div>
    <label
      >Part or new price (optional) <input name="amount" inputmode="decimal" maxlength="30"
    /></label>
  </div>
  <div class="choices" role="group" aria-label="What happens next">
    <button class="quiet" name="action" value="capture">Capture</button>
    <button class="quiet" name="action" value="void">Void</button>
    <button class="quiet" name="action" value="refund">Refund</button>
    <button class="quiet" name="action" value="renew">Renew</button>
    <button class="quiet" name="action" value="expire">Let the hold expire</button>
    <button class="quiet" name="action" value="close">Close the card as its issuer</button>
  </div>
  <output></output>
</form>
