<!doctype html>
<html lang="zh-CN">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <title>%WEB_TITLE%</title>
    <script>
      // Asks for a seeker's first jobs while the app downloads. See lib/api/headStart.web.ts.
      try {
        const stored = (name) => JSON.parse(localStorage.getItem(`artjobs:${name}`));
        const { accessToken, profile } = stored('session');
        if (profile.role === 'seeker' && profile.seeker && /^\/(jobs)?$/.test(location.pathname)) {
          const filters = stored(`account:${profile.id}:draft:jobFilters`);
          const url = `${location.origin}/api/jobs?${new URLSearchParams({ tab: 'recommended', ...filters })}`;
          const authorization = `Bearer ${accessToken}`;
          const reply = fetch(url, {
            headers: { authorization },
            signal: AbortSignal.timeout(15000),
          })
            .then(async (response) => ({ status: response.status, data: await response.json() }))
            .catch((error) => error.name);
          const headStart = (window.headStart = { url, authorization, reply });
          reply.then((outcome) => (headStart.outcome = outcome));
        }
      } catch {
        // Nobody is signed in.
      }
    </script>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: rgb(var(--page));
      }
      #root {
        display: flex;
      }
    </style>
  </head>
  <body>
    <noscript>请启用 JavaScript。Please turn on JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
