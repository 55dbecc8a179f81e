{% extends "emails/base.html" %}

{% macro render_change(percent) %}
  {% if percent == 0 %}
  <span style="color:#4B5563">Level with last year</span>
  {% elif percent is not none %}
  <span style="color:{{ '#166534' if percent > 0 else '#991B1B' }}">{{ "▲" if percent > 0 else "▼" }} {{ percent | abs }}% on last year</span>
  {% endif %}
{% endmacro %}

{% macro render_figures(section) %}
<table width="100%" cellpadding="0" cellspacing="0" style="font-size:14px;line-height:20px;font-variant-numeric:tabular-nums">
  <tr style="color:#6B7280;font-size:12px">
    <td></td>
    <th scope="col" align="right" width="33%" style="padding:4px 0;font-weight:600">{{ month.year }}</th>
    {% if section.has_previous_year %}
    <th scope="col" align="right" width="33%" style="padding:4px 0;font-weight:600">{{ month.year - 1 }}</th>
    {% endif %}
  </tr>
  {% for figure in [section.revenue] + section.figures %}
  <tr>
    <th scope="row" align="left" style="padding:7px 0;border-top:1px solid #E5E7EB;color:#4B5563;font-weight:400">{{ figure.label }}</th>
    <td align="right" style="padding:7px 0 7px 8px;border-top:1px solid #E5E7EB;font-weight:600">{{ figure.value }}</td>
    {% if section.has_previous_year %}
    <td align="right" style="padding:7px 0 7px 8px;border-top:1px solid #E5E7EB;color:#6B7280">{{ figure.previous_value }}</td>
    {% endif %}
  </tr>
  {% endfor %}
</table>
{% endmacro %}

{% block heading %}Your statement for {{ month.strftime("%B %Y") }}{% endblock %}

{% block content %}
<div style="margin:16px 0;padding:18px 20px;background:#FFF3EC;border-radius:12px">
  <div style="color:#4B5563;font-size:14px">Room revenue · {{ org_name }}</div>
  <div style="font-size:28px;font-weight:700;line-height:38px">{{ total.revenue.value }}</div>
  <div style="font-size:14px;font-weight:600">{{ render_change(total.revenue_change_percent) }}</div>
</div>
{% if properties | length > 1 %}
{{ render_figures(total) }}
{% endif %}
{% for section in properties %}
<h2 style="margin:28px 0 0;font-size:16px;line-height:24px">{{ section.name }}</h2>
{% if properties | length > 1 %}
<div style="font-size:13px;font-weight:600">{{ render_change(section.revenue_change_percent) }}</div>
{% endif %}
{{ render_figures(section) }}
{% else %}
<p style="margin:0;color:#4B5563">No property was open this month.</p>
{% endfor %}
{% endblock %}

{% block footer %}
ADR is room revenue per night sold. RevPAR is room revenue per available night. Pending and cancelled bookings are not counted.
<br><br>
You get this email because you turned on the monthly statement for {{ org_name }}. You can turn it off in Pergola, under Settings.
{% endblock %}
