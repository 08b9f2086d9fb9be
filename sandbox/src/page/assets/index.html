<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Money Transfer sandbox</title>
    <link rel="icon" href="/assets/icon.png" />
    <link rel="stylesheet" href="/assets/brand.css" />
    <link rel="stylesheet" href="/assets/controls.css" />
    <link rel="stylesheet" href="/assets/page.css" />
    <script type="module" src="/assets/page.js"></script>
  </head>
  <body>
    <header>
      <h1><img src="/assets/icon.png" alt="" width="32" height="32" />Money Transfer sandbox</h1>
      <p class="warning">The money here is not real. This page plays the banks and networks.</p>
      <nav aria-label="The running server">
        <a data-path="/app/" target="_blank">App alone</a>
        <a data-path="/console" target="_blank">Support console</a>
        <a data-path="/docs" target="_blank">API reference</a>
      </nav>
      <p id="disconnected" role="alert" hidden>
        The sandbox is not answering. Start the demo again, and this page will catch up.
      </p>
    </header>
    <main>
      <div class="phone">
        <iframe id="app" title="The wallet app" allow="clipboard-write; web-share"></iframe>
      </div>
      <div class="columns">
        <div class="column">
          <section class="panel" aria-labelledby="messages-title">
            <h2 id="messages-title">Messages to the phone</h2>
            <ul
              id="messages"
              tabindex="0"
              aria-labelledby="messages-title"
              data-empty="Sign up in the app with any Nigerian number. Your SMS code arrives here."
            ></ul>
          </section>
          <section class="panel" aria-labelledby="credit-title">
            <h2 id="credit-title">Send money to this wallet</h2>
            <p class="hint">As if someone made a transfer from another bank.</p>
            <form id="credit" autocomplete="off">
              <div id="accounts" class="choices" role="group" aria-label="Known wallets"></div>
              <div class="fields">
                <div>
                  <label
                    >Account number <input name="accountNumber" inputmode="numeric" maxlength="30"
                  /></label>
                </div>
                <div>
                  <label
                    >Amount <input name="amount" inputmode="decimal" value="₦5,000" maxlength="30"
                  /></label>
                </div>
                <div>
                  <label>Sender (optional) <input name="senderName" maxlength="200" /></label>
                </div>
                <div>
                  <label>Narration (optional) <input name="narration" maxlength="200" /></label>
                </div>
              </div>
              <button>Send money</button>
              <output></output>
            </form>
          </section>
          <section id="agent" class="panel" aria-labelledby="agent-title" hidden>
            <h2 id="agent-title">Answer as a support agent</h2>
            <p class="hint">
              Sign in to the <a data-path="/console" target="_blank">console</a> with these.
            </p>
            <dl>
              <dt>Email</dt>
              <dd id="agent-email"></dd>
              <dt>Password</dt>
              <dd id="agent-password"></dd>
              <dt>Code</dt>
              <dd id="agent-code"></dd>
            </dl>
          </section>
        </div>
        <div class="column">
          <section class="panel" aria-labelledby="switches-title">
            <h2 id="switches-title">Make things go wrong</h2>
            <p class="hint">Each switch applies at once, and stays until you change it.</p>
            <form id="switches" autocomplete="off">
              <label
                >Payments
                <select name="payment">
                  <option value="succeed">Succeed</option>
                  <option value="fail">Fail</option>
                  <option value="slow">Succeed after a few seconds</option>
                  <option value="hang">Hang until you decide</option>
                  <option value="drop">Succeed, but the connection drops</option>
                  <option value="garble">Succeed, but the answer is garbled</option>
                  <option value="down">Never reach the partner</option>
                </select></label
              >
              <ul id="aimed" class="hint"></ul>
              <div class="fields">
                <label
                  >Name lookups
                  <select name="lookup">
                    <option value="ok">Work</option>
                    <option value="fail">Find nobody</option>
                    <option value="down">Are down</option>
                  </select></label
                >
                <label
                  >Status queries
                  <select name="query">
                    <option value="ok">Work</option>
                    <option value="not_found">Find nothing</option>
                    <option value="down">Are down</option>
                  </select></label
                >
                <label
                  >Push alerts
                  <select name="push">
                    <option value="ok">Arrive</option>
                    <option value="fail">Are refused</option>
                    <option value="silent">Vanish</option>
                    <option value="dead">Hit a dead token</option>
                  </select></label
                >
                <label
                  >Text messages
                  <select name="sms">
                    <option value="ok">Arrive</option>
                    <option value="fail">Are down</option>
                  </select></label
                >
                <label
                  >New accounts
                  <select name="account">
                    <option value="ok">Open at once</option>
                    <option value="slow">Open slowly</option>
                    <option value="fail">Are down</option>
                    <option value="identity">Need a BVN or NIN</option>
                    <option value="slow_identity">Need one, checked slowly</option>
                  </select></label
                >
                <label
                  >Batches
                  <select name="batches">
                    <option value="on">Are offered</option>
                    <option value="off">Are not</option>
                  </select></label
                >
                <button class="quiet">Reset switches</button>
              </div>
              <output></output>
            </form>
          </section>
          <section class="panel" aria-labelledby="orders-title">
            <h2 id="orders-title">Stuck orders</h2>
            <ul
              id="orders"
              data-empty="None. Set payments to hang, pay for something, and decide its fate here."
            ></ul>
            <output></output>
          </section>
          <!-- panels -->
        </div>
      </div>
    </main>
  </body>
</html>
