<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Wavetrail preview</title>
    <link rel="icon" href="data:," />
  </head>
  <body>
    <div id="root"></div>
    <template id="desktop-layout">
      <main class="desktop-layout">
        <iframe class="phone-frame" title="Phone" src="/"></iframe>
        <aside id="panel" aria-label="Simulation"></aside>
      </main>
    </template>
    <script type="module" src="./main.ts"></script>
  </body>
</html>
