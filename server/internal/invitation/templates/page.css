@font-face { font-family: Manrope; font-weight: 500; font-display: swap; src: url(/invitations/assets/Manrope-Medium.woff2); }
@font-face { font-family: Manrope; font-weight: 700; font-display: swap; src: url(/invitations/assets/Manrope-Bold.woff2); }
@font-face { font-family: Manrope; font-weight: 800; font-display: swap; src: url(/invitations/assets/Manrope-ExtraBold.woff2); }

:root {
  --background: #FAF7F4; --surface: #FFFFFF; --surface-variant: #F3EEE8; --outline: #EAE3DA;
  --text: #1F1A17; --text-secondary: #6B615A; --tier-text-base: #000000;
  --primary: #FF8A3C; --on-primary: #1F1A17; --primary-text: #AD4500; --primary-container: #FFEEDF;
}
@media (prefers-color-scheme: dark) {
  :root {
    --background: #12100E; --surface: #1D1A17; --surface-variant: #2A2622; --outline: #332E29;
    --text: #F7F2EC; --text-secondary: #ADA399; --tier-text-base: #FFFFFF;
    --primary-text: #FFA566; --primary-container: #3A2414;
  }
}

* { box-sizing: border-box; margin: 0; }
body {
  display: flex; flex-direction: column; max-width: 480px; min-height: 100dvh; margin: 0 auto;
  background: var(--background); color: var(--text);
  font: 500 0.875rem/1.43 Manrope, system-ui, sans-serif; overflow-wrap: anywhere;
}
main { position: relative; display: grid; gap: 12px; margin: auto 0; padding: 20px 20px 0; }
h1 { font-size: 1.75rem; line-height: 1.22; font-weight: 800; letter-spacing: -0.02em; }
h2 { font-size: 1.25rem; line-height: 1.3; font-weight: 800; letter-spacing: -0.01em; }
.secondary { color: var(--text-secondary); }
.icon { flex: none; width: 20px; height: 20px; }
footer {
  display: flex; align-items: center; justify-content: center; gap: 6px; padding: 16px 0 28px;
  color: var(--text-secondary); font-size: 0.75rem; font-weight: 700;
}

.cover {
  position: relative; z-index: 0; display: grid; align-content: end; gap: 2px; min-height: 220px;
  padding: 72px 24px 48px; overflow: hidden;
  background: linear-gradient(to top right, var(--start), var(--end)); color: #FFFFFF;
  text-shadow: 0 1px 10px var(--start);
}
.cover + main { margin: -48px 0 0; }
.backdrop { position: absolute; inset: 0; z-index: -1; width: 100%; height: 100%; fill: none; stroke: var(--rings); }
.photo { background-position: center; background-size: cover; }
.photo::after { content: ""; position: absolute; inset: 0; background: linear-gradient(#0C060F59, #0C060FCC); }
.greeting { font-weight: 700; }
@media (min-width: 520px) {
  .cover { margin-top: 32px; border-radius: 24px; }
}

.card {
  display: grid; gap: 12px; padding: 16px;
  background: var(--surface); border: 1px solid var(--outline); border-radius: 24px;
}
button, .button {
  display: flex; align-items: center; justify-content: center; gap: 8px; min-height: 56px; padding: 0 8px;
  background: var(--surface-variant); color: var(--text); border: 0; border-radius: 18px;
  font: inherit; font-size: 1rem; font-weight: 700; text-decoration: none; white-space: nowrap; cursor: pointer;
}
button:active, .button:active { opacity: 0.7; }
:focus-visible { outline: 2px solid var(--primary-text); outline-offset: 2px; }
.answers { display: flex; flex-wrap: wrap; gap: 8px; }
.answers button { flex: 1; }
[aria-pressed="true"] { background: var(--primary); color: var(--on-primary); }
[aria-pressed="false"] .icon { display: none; }

.admission { display: flex; flex-wrap: wrap; align-items: center; justify-content: space-between; gap: 8px; }
.admission h2 { font-size: 1rem; font-weight: 700; letter-spacing: 0; }
.tier {
  display: flex; align-items: center; gap: 4px; padding: 3px 8px; border-radius: 8px; font-size: 0.75rem; font-weight: 700;
  background: color-mix(in srgb, var(--tier) 16%, var(--surface));
  color: color-mix(in srgb, var(--tier) 62%, var(--tier-text-base));
}
.tier .icon { width: 13px; height: 13px; }
.qr { justify-self: center; max-width: 100%; height: auto; border-radius: 16px; image-rendering: pixelated; }
.code { font-weight: 700; letter-spacing: 0.04em; text-align: center; font-variant-ligatures: none; user-select: all; }

.notice { justify-items: center; gap: 8px; padding: 32px 24px; font-size: 1rem; text-align: center; }
.illustration { position: relative; margin-bottom: 12px; }
.illustration .icon { position: absolute; top: 40px; left: 64px; width: 52px; height: 52px; color: var(--primary-text); }
