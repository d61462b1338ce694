<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="color-scheme" content="light dark">
  <meta name="format-detection" content="telephone=no">
  {{with .Pass}}<meta name="theme-color" content="{{.Palette.Start}}">{{end}}
  <title>{{with .Notice}}{{.Title}}{{else}}You’re invited to {{.Pass.EventName}}{{end}}</title>
  <link rel="icon" href="/invitations/assets/logo.svg">
  <style>{{template "page.css"}}</style>
</head>
<body>
  {{with .Pass}}
  <header class="cover" style="--start: {{.Palette.Start}}; --end: {{.Palette.End}}; --rings: {{.Palette.Rings}}">
    <svg class="backdrop" viewBox="0 0 400 220" preserveAspectRatio="xMaxYMin slice" aria-hidden="true">
      <circle cx="340" cy="-10" r="52" stroke-width="22" opacity=".88"/>
      <circle cx="340" cy="-10" r="93" stroke-width="18" opacity=".7"/>
      <circle cx="340" cy="-10" r="134" stroke-width="14" opacity=".5"/>
      <circle cx="340" cy="-10" r="175" stroke-width="10" opacity=".32"/>
      <circle cx="340" cy="-10" r="216" stroke-width="6" opacity=".18"/>
    </svg>
    {{with .CoverID}}<div class="backdrop photo" style="background-image: url(/covers/{{.}})"></div>{{end}}
    <p class="greeting"><bdi>{{.GuestName}}</bdi>, {{if $.Notice}}you were{{else}}you’re{{end}} invited to</p>
    <h1><bdi>{{.EventName}}</bdi></h1>
    <p>{{.Schedule}}{{with .Venue}} · <bdi>{{.}}</bdi>{{end}}</p>
  </header>
  {{end}}
  <main>
    {{with .Notice}}{{template "notice.html" .}}{{else}}{{template "pass.html" .Pass}}{{end}}
  </main>
  <footer><img src="/invitations/assets/logo.svg" width="20" height="20" alt="">Ropeline</footer>
</body>
</html>
