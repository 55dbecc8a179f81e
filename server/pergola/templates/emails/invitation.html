{% extends "emails/base.html" %}
{% block heading %}Join {{ org_name }}{% endblock %}
{% block content %}
<p style="margin:0 0 20px;color:#4B5563">{{ inviter }} has invited you to Pergola as {{ role_description }}.</p>
<p style="margin:0;padding:16px;background:#FFF3EC;border-radius:12px">To accept, open the Pergola app on your phone and sign in with <strong>{{ recipient }}</strong>. No password needed.</p>
{% endblock %}
{% block footer %}If you weren’t expecting this invitation, you can ignore this email.{% endblock %}
