<section class="card notice">
  <div class="illustration" aria-hidden="true">
    <svg viewBox="0 0 180 168" width="180" height="168" fill="none" stroke-linecap="round">
      <circle cx="90" cy="84" r="82" fill="var(--primary-container)"/>
      <path d="M19 84c10 62 132 62 142 0" stroke="var(--primary)" stroke-width="9"/>
      <path d="M18 82v80M162 82v80M4 162h28M148 162h28" stroke="var(--text)" stroke-width="7"/>
      <circle cx="18" cy="68" r="9" fill="var(--text)"/>
      <circle cx="162" cy="68" r="9" fill="var(--text)"/>
    </svg>
    {{template "icon.html" .Icon}}
  </div>
  <h2>{{.Title}}</h2>
  <p class="secondary">{{.Message}}</p>
</section>
