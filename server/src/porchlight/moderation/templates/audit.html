{% extends "moderation/templates/staff_layout.html" %}
{% import "moderation/templates/macros.html" as macros %}
{% set current_path = "/console/audit" %}
{% block title %}Audit log{% endblock %}

{% block content %}
<h1>Audit log</h1>
<p class="muted">Every decision, sign-in and change of access, newest first.</p>
<div class="card table-frame" role="region" aria-label="Audit entries" tabindex="0">
  <table>
    <thead>
      <tr>
        {% for heading in ["When", "Staff", "Action", "Member", "Report", "Message"] %}
        <th scope="col">{{ heading }}</th>
        {% endfor %}
      </tr>
    </thead>
    <tbody>
      {% for entry, email, alias, report_number in entries.rows %}
      <tr>
        <td class="muted">{{ macros.render_time(entry.created_at) }}</td>
        <td>{{ email }}</td>
        <td><strong>{{ macros.ACTION_LABELS[entry.action] }}</strong></td>
        <td>{% if alias %}<a href="/console/members/{{ entry.user_id }}">{{ alias }}</a>{% endif %}</td>
        <td>{% if report_number %}<a href="/console/reports/{{ entry.report_id }}">No. {{ report_number }}</a>{% endif %}</td>
        <td class="member-text">{{ entry.note }}</td>
      </tr>
      {% endfor %}
    </tbody>
  </table>
</div>
{{ macros.render_pagination(entries) }}
{% endblock %}
