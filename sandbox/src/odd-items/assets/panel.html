<p class="hint">
  The server keeps what it can use, and flags the rest in the support console. It reads the banks
  only as it starts and every six hours.
</p>
<form id="odd-lists" autocomplete="off">
  <div class="fields">
    <label
      >Catalogue
      <select name="catalogue">
        <option value="clean">Clean</option>
        <option value="odd">With odd and broken items</option>
      </select></label
    >
    <label
      >Banks
      <select name="banks">
        <option value="clean">Clean</option>
        <option value="odd">With odd and broken items</option>
      </select></label
    >
    <label
      >Swap terms
      <select name="swap-terms">
        <option value="clean">Clean</option>
        <option value="odd">With odd and broken items</option>
      </select></label
    >
  </div>
  <output></output>
</form>
