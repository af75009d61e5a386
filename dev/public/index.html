<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Benchline preview</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/preview.css" />
  </head>
  <body>
    <div id="root"></div>
    <template id="wide-layout">
      <main>
        <iframe src="/index.html" title="Benchline" allow="clipboard-write"></iframe>
        <aside><h1>Benchline preview</h1></aside>
      </main>
    </template>
    <script src="/preview.js"></script>
  </body>
</html>
