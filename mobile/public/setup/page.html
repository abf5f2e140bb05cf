<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <title>Set up this device · Point Sale</title>
    <link rel="icon" href="/icons/icon-192.png" />
    <link rel="stylesheet" href="/setup/style.css" />
    <script src="/setup/main.js" defer></script>
  </head>
  <body>
    <header>
      <p class="label">Point Sale</p>
      <div>
        <h1>Make this a till</h1>
        <p>Once for each device. It needs no internet.</p>
      </div>
    </header>
    <main aria-live="polite">
      <noscript>Point Sale needs JavaScript.</noscript>

      <section id="trust" hidden>
        <h2>Trust your shop's server</h2>
        <p class="subtle">
          A browser keeps a till only over a secure connection. This certificate gives it one. It cannot vouch
          for any site on the internet.
        </p>
        <label>
          <span class="label">This device</span>
          <select id="device">
            <option value="ios">iPad or iPhone</option>
            <option value="android">Android</option>
            <option value="windows">Windows</option>
            <option value="mac">Mac</option>
            <option value="chrome">Chromebook or Linux</option>
            <option value="firefox">Firefox on a computer</option>
          </select>
        </label>
        <a id="certificate" class="button" href="/setup/authority.crt">Download the certificate</a>

        <ol data-device="ios">
          <li>In <b>Safari</b>, tap the button above, then <b>Allow</b>.</li>
          <li>
            Open <b>Settings → Profile Downloaded</b> and tap <b>Install</b>. Its fingerprint is under
            <b>More Details</b>.
          </li>
          <li>
            In <b>Settings → General → About → Certificate Trust Settings</b>, turn on
            <b>Point Sale authority</b>.
          </li>
          <li>Come back to this page.</li>
        </ol>
        <ol data-device="android">
          <li>In <b>Chrome</b>, tap the button above. If it asks, choose <b>Keep</b>.</li>
          <li>
            Open <b>Settings</b> and search for <b>CA certificate</b>. It is usually under Security →
            Encryption &amp; credentials → Install a certificate.
          </li>
          <li>
            Tap <b>Install anyway</b> and choose <b>authority.crt</b>. Its fingerprint is then under
            <b>Trusted credentials → User</b>.
          </li>
          <li>Come back to this page.</li>
        </ol>
        <ol data-device="windows">
          <li>Press the button above, open the file and choose <b>Install Certificate</b>.</li>
          <li>
            Choose <b>Place all certificates in the following store</b>, then
            <b>Trusted Root Certification Authorities</b>, and finish.
          </li>
          <li>Come back to this page.</li>
        </ol>
        <ol data-device="mac">
          <li>Press the button above and open the file, which adds it to <b>Keychain Access</b>.</li>
          <li>
            There, open <b>Point Sale authority</b>, and under <b>Trust</b> choose <b>Always Trust</b>. Close
            its window.
          </li>
          <li>Come back to this page.</li>
        </ol>
        <ol data-device="chrome">
          <li>Press the button above. If Chrome asks, choose <b>Keep</b>.</li>
          <li>In a new tab, open <b>chrome://certificate-manager</b> and choose <b>Installed by you</b>.</li>
          <li>Under <b>Trusted Certificates</b>, import <b>authority.crt</b>.</li>
          <li>Come back to this page.</li>
        </ol>
        <ol data-device="firefox">
          <li>Press the button above.</li>
          <li>
            In Firefox's <b>Settings</b>, search for <b>certificates</b> and open their list. Under
            <b>Authorities</b>, import <b>authority.crt</b>.
          </li>
          <li>Tick <b>Trust this CA to identify websites</b>.</li>
          <li>Come back to this page.</li>
        </ol>

        <p class="well" role="status">
          Waiting for this device to trust the server. This page moves on by itself.
        </p>
        <details>
          <summary>Check the fingerprint</summary>
          <p>
            The SHA-256 fingerprint that your device shows for the certificate must be the one beside the QR
            code that you scanned. If it is not, remove the certificate.
          </p>
        </details>
        <details>
          <summary>Still waiting?</summary>
          <p>
            Close the browser fully and open this page again. Check this device's date, and that the server's
            firewall lets in port <b data-fill="port"></b>.
          </p>
        </details>
      </section>

      <section id="ready" hidden>
        <h2>This device is ready</h2>
        <p id="by-address" class="well" hidden>
          It cannot find the server by its name, <b data-fill="name"></b>, so it will use
          <b data-fill="address"></b>. Reserve that address for the server in your router: at another address,
          the till would start empty.
        </p>
        <ol>
          <li>Open the till.</li>
          <li data-device="ios">
            Tap <b>Share → Add to Home Screen</b>, and open it from there. Safari deletes a tab's data after a
            week away.
          </li>
          <li data-device="android windows mac chrome">
            Choose <b>Install</b> if it is offered, so that the browser keeps the till's data.
          </li>
          <li data-device="firefox">Allow <b>persistent storage</b> when Firefox asks.</li>
          <li>Sign in, or create your business.</li>
        </ol>
        <a id="till" class="button" href="/">Open the till</a>
      </section>

      <section id="no-https" hidden>
        <h2>This server has no secure address</h2>
        <p>
          A browser keeps a till only over a secure connection. If you were given an <b>https://</b> address
          for this server, open that.
        </p>
        <p>
          Otherwise, start the server with <b>npm start -- --lan</b> or <b>point-sale --lan</b>, follow what
          it prints, and reload this page.
        </p>
      </section>

      <section id="no-answer" hidden>
        <h2>The server does not answer</h2>
        <p>Check that it is running and that this device is on the shop's network, then reload this page.</p>
      </section>
    </main>
  </body>
</html>
