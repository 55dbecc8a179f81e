{% extends "emails/base.html" %}
{% block heading %}Your sign-in code{% endblock %}
{% block content %}
<p style="margin:0 0 20px;color:#4B5563">Enter this code on the sign-in page. It works once, for {{ lifetime_minutes }} minutes.</p>
<p style="margin:0;padding:18px 0 18px 8px;background:#FFF3EC;border-radius:12px;color:#C2410C;font-size:34px;font-weight:700;letter-spacing:8px;line-height:40px;text-align:center">{{ code }}</p>
{% endblock %}
{% block footer %}Never share this code. If you didn’t ask for it, you can ignore this email.{% endblock %}
