{# Tables and inline styles, and a mark without images: mail clients strip or block the rest. #}
<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="color-scheme" content="light">
  <title>{{ subject }}</title>
</head>
<body style="margin:0;padding:0;background:#F9FAFB">
  <table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="background:#F9FAFB">
    <tr>
      <td align="center" style="padding:24px 12px;font-family:Inter,-apple-system,'Segoe UI',Roboto,Helvetica,Arial,sans-serif">
        <table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="max-width:560px">
          <tr>
            <td style="padding:22px 24px;background:#F36031;border-radius:16px 16px 0 0">
              <table role="presentation" cellpadding="0" cellspacing="0">
                <tr>
                  {% for _ in range(3) %}
                  <td style="padding-right:3px"><div style="width:11px;height:24px;background:#FFFFFF;border-radius:6px 6px 0 0"></div></td>
                  {% endfor %}
                  <td style="padding-left:9px;color:#FFFFFF;font-size:22px;font-weight:700;line-height:24px">Pergola</td>
                </tr>
              </table>
            </td>
          </tr>
          <tr>
            <td style="padding:28px 24px;background:#FFFFFF;border:1px solid #E5E7EB;border-top:0;border-radius:0 0 16px 16px;color:#111827;font-size:16px;line-height:24px;word-break:break-word">
              <h1 style="margin:0 0 12px;font-size:22px;line-height:28px">{% block heading %}{{ subject }}{% endblock %}</h1>
              {% block content %}{% endblock %}
            </td>
          </tr>
          <tr>
            <td style="padding:16px 24px;color:#6B7280;font-size:13px;line-height:19px">
              {% block footer %}{% endblock %}
            </td>
          </tr>
        </table>
      </td>
    </tr>
  </table>
</body>
</html>
