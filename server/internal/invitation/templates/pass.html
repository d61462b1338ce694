<form class="card" method="post" aria-labelledby="question">
  <h2 id="question">Are you coming?</h2>
  <div class="answers">
    <button name="rsvp" value="yes" aria-pressed="{{eq .Rsvp "yes"}}">{{template "icon.html" "check"}}Yes</button>
    <button name="rsvp" value="maybe" aria-pressed="{{eq .Rsvp "maybe"}}">{{template "icon.html" "check"}}Maybe</button>
    <button name="rsvp" value="no" aria-pressed="{{eq .Rsvp "no"}}">{{template "icon.html" "check"}}No</button>
  </div>
  {{if ne .Rsvp "pending"}}
  <p class="secondary" role="status">
    Answer saved.
    {{if eq .Rsvp "yes"}}See you there.{{else if eq .Rsvp "no"}}Sorry you can’t make it.{{else}}Hope you can make it.{{end}}
  </p>
  {{end}}
</form>
<section class="card">
  <div class="admission">
    <div>
      <h2>Show this at the door</h2>
      <p class="secondary">Admits {{.Headcount}}</p>
    </div>
    <span class="tier" style="--tier: {{.TierColor}}">
      {{if ne .TierIcon "none"}}{{template "icon.html" .TierIcon}}{{end}}<bdi>{{.TierName}}</bdi>
    </span>
  </div>
  <img class="qr" src="{{.QRImageURL}}" width="264" height="264" alt="QR code of your invitation">
  <p class="code" translate="no">{{.QRCode}}</p>
</section>
<a class="button" href="/invitations/{{.LinkToken}}/calendar.ics">{{template "icon.html" "calendar-plus"}}Add to calendar</a>
