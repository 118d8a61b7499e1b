<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="theme-color" content="#455CB0" />
    <title>Store Staff</title>
    <link rel="manifest" href="/manifest.json" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
        /* Pulling a list down must not reload the page under a half-typed cashout. */
        overscroll-behavior-y: none;
      }
      #root {
        display: flex;
      }
      #launch {
        position: fixed;
        inset: 0;
        display: none;
        place-content: center;
        justify-items: center;
        padding: 24px;
        background: #455cb0;
        color: #fff;
        font:
          14px/20px system-ui,
          sans-serif;
        text-align: center;
      }
      #root:empty + #launch {
        display: grid;
      }
      #launch b {
        margin-top: 20px;
        font-size: 22px;
        line-height: 28px;
      }
      #launch p,
      #launch a {
        margin: 0;
        padding: 12px;
        color: inherit;
        animation: appear 0.3s 1s backwards;
      }
      #launch a {
        animation-delay: 20s;
      }
      @keyframes appear {
        from {
          opacity: 0;
          visibility: hidden;
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <div id="launch">
      <svg width="76" height="100" viewBox="-220 -290 440 580" aria-hidden="true">
        <path fill="#fff" d="M-220-240q0-50 50-50h340q50 0 50 50v530l-73-50-74 50-73-50-73 50-74-50-73 50z" />
        <g fill="none" stroke="#455cb0" stroke-linecap="round" stroke-linejoin="round">
          <path stroke-width="52" d="m-100-108 70 70 134-138" />
          <path stroke-width="32" d="M-118 66h236m-236 80H20" />
        </g>
      </svg>
      <b>Store Staff</b>
      <p>Opening the app…</p>
      <a href="">This is taking long. Check the connection and tap here</a>
      <noscript>Turn on JavaScript in this browser to use the app.</noscript>
      <noscript lang="es">Activa JavaScript en este navegador para usar la app.</noscript>
    </div>
    <script async src="/launch.js"></script>
  </body>
</html>
