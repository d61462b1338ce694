<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>{{.Subject}}</title>
</head>
<body style="margin:0;padding:32px 16px;background:#FAF7F4;color:#1F1A17;font:16px/24px Manrope,-apple-system,'Segoe UI',Roboto,Helvetica,Arial,sans-serif">
  <table role="presentation" align="center" width="100%" cellpadding="0" cellspacing="0" style="max-width:480px;table-layout:fixed;overflow-wrap:break-word">
    <tr>
      <td style="padding-bottom:20px;font-size:20px;font-weight:800">
        <img src="cid:logo.png" width="36" height="36" alt="" style="vertical-align:middle;margin-right:8px"> Ropeline
      </td>
    </tr>
    <tr>
      <td style="padding:28px 24px;background:#FFFFFF;border:1px solid #EAE3DA;border-radius:20px">
        <h1 style="margin:0 0 12px;font-size:24px;line-height:30px;font-weight:800">{{.Heading}}</h1>
        {{range .Paragraphs}}<p style="margin:0 0 12px;color:#6B615A">{{.}}</p>{{end}}
        {{range .Details}}<div style="padding:10px 0;border-top:1px solid #EAE3DA">
          <div style="color:#6B615A;font-size:12px;line-height:16px;font-weight:600">{{.Label}}</div>
          <div style="font-weight:700">{{.Value}}</div>
        </div>{{end}}
        {{if .QRImage}}<img src="cid:qr.png" width="231" height="231" alt="QR code" style="display:block;margin:0 auto">{{end}}
        <div style="margin-top:16px;padding:14px 8px;background:#F3EEE8;border-radius:16px;text-align:center">
          <div style="color:#6B615A;font-size:12px;font-weight:600">{{.CodeLabel}}</div>
          <div style="font:700 {{if .QRImage}}16px{{else}}26px{{end}}/32px Menlo,Consolas,monospace;letter-spacing:1px">{{.Code}}</div>
        </div>
        {{if .LinkURL}}<a href="{{.LinkURL}}" style="display:block;margin-top:16px;padding:16px;background:#FF8A3C;border-radius:18px;color:#1F1A17;font-weight:700;text-align:center;text-decoration:none">{{.LinkLabel}}</a>{{end}}
      </td>
    </tr>
    <tr>
      <td style="padding:16px 8px;color:#6B615A;font-size:13px;line-height:20px;text-align:center">{{.Footnote}}</td>
    </tr>
  </table>
</body>
</html>
