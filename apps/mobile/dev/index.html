<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Aftertaste preview</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./shell/shell.css" />
  </head>
  <body>
    <div class="phone"><iframe title="Aftertaste" allow="microphone"></iframe></div>
    <aside>
      <h1>Aftertaste preview</h1>
      <form>
        <label>
          Fill an empty notebook with
          <select name="notebook">
            <option value="">Nothing (first launch)</option>
            <option value="sample">Sample restaurants</option>
            <option value="10000">10,000 generated reviews</option>
          </select>
        </label>
        <label>
          AI
          <select name="ai">
            <option value="server">The real server</option>
            <option value="canned">Stand-in</option>
            <option value="delay">Stand-in, delayed</option>
            <option value="503">Stand-in, 503</option>
            <option value="400">Stand-in, 400</option>
          </select>
        </label>
        <label>
          Microphone
          <select name="microphone">
            <option value="browser">The real microphone</option>
            <option value="denied">Permission denied</option>
            <option value="silent">Silent</option>
            <option value="synthetic">Generated tone</option>
          </select>
        </label>
        <label>
          Storage
          <select name="storage">
            <option value="normal">Normal</option>
            <option value="full">Full</option>
            <option value="unreadable">Unreadable database</option>
            <option value="stalled">Restaurants never load</option>
          </select>
        </label>
        <label>
          Cloud account
          <select name="driveAccess">
            <option value="granted">Signed in</option>
            <option value="refused">Consent refused</option>
            <option value="signedOut">Signed out</option>
          </select>
        </label>
        <label>
          Font scale
          <select name="fontScale">
            <option>1</option>
            <option>1.35</option>
            <option>2</option>
            <option>3.1</option>
          </select>
        </label>
      </form>
      <label class="switch"><input id="offline" type="checkbox" /> Offline</label>
    </aside>
    <script type="module" src="./shell/shell.ts"></script>
  </body>
</html>
