<p class="hint">
  Decide as the card's issuer. Refund the same purchase in the test shop, before or after, and its
  money still comes back only once.
</p>
<ul id="dispute-list" data-empty="Dispute a card purchase in the app, and it waits here."></ul>
<output></output>
