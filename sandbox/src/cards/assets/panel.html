<p class="hint">
  Reveal a virtual card in the app, and pay with it here as you would online. A price such as $9.99
  makes the merchant a foreign one.
</p>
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
      <label>Price <input name="amount" value="₦1,500" maxlength="30" /></label>
    </div>
  </div>
  <label
    >The shop will
    <select name="plan">
      <option value="hold">Hold the money, to capture later</option>
      <option value="ride">Hold the money and raise it, as a ride does</option>
      <option value="charge">Charge at once</option>
      <option value="subscribe">Start a monthly subscription</option>
      <option value="subscribed">Start one that renews in two days</option>
    </select></label
  >
  <div class="fields">
    <label
      >It sells
      <select name="category">
        <option value="5942">Books</option>
        <option value="4899">Films</option>
        <option value="4121">Rides</option>
        <option value="7995">Betting</option>
      </select></label
    >
    <label
      >Descriptor
      <select name="descriptor">
        <option value="noisy">Noisy</option>
        <option value="tidy">Just its name</option>
      </select></label
    >
    <label
      >Card check
      <select name="check">
        <option value="zero">₦0</option>
        <option value="small">₦50, then voided</option>
        <option value="none">None</option>
      </select></label
    >
    <label
      >3-D Secure
      <select name="secure">
        <option value="approval">Approval</option>
        <option value="code">Code</option>
        <option value="none">None</option>
      </select></label
    >
  </div>
  <button>Pay</button>
  <output></output>
</form>
<form id="shop-code" autocomplete="off" hidden>
  <div>
    <label>Code from the app <input name="code" inputmode="numeric" maxlength="30" /></label>
  </div>
  <button>Confirm</button>
  <output></output>
</form>
<form id="shop-follow-up" autocomplete="off" hidden>
  <label
    >Purchase
    <select name="authorisationId"></select
  ></label>
  <p id="shop-standing" class="hint"></p>
  <div>
    <label>Part or new price (optional) <input name="amount" maxlength="30" /></label>
  </div>
  <label
    >Beyond what is held or paid
    <select name="force">
      <option value="">Refuse, as a merchant would</option>
      <option value="yes">Force it</option>
    </select></label
  >
  <div class="choices" role="group" aria-label="What happens next">
    <button class="quiet" name="action" value="capture">Capture</button>
    <button class="quiet" name="action" value="raise">Raise the hold</button>
    <button class="quiet" name="action" value="void">Void</button>
    <button class="quiet" name="action" value="refund">Refund</button>
    <button class="quiet" name="action" value="renew">Renew</button>
    <button class="quiet" name="action" value="expire">Let the hold expire</button>
    <button class="quiet" name="action" value="close">Close the card as its issuer</button>
  </div>
  <output></output>
</form>
