{% from "moderation/templates/macros.html" import ACTION_LABELS, REASON_LABELS, TARGET_LABELS, render_time %}

{% macro render_status(member) %}
{% if member.suspension_reason %}<span class="tag danger">Suspended</span>{% endif %}
{% if member.purge_at %}<span class="tag warning">Deletion requested</span>{% endif %}
{% if member.status == "active" %}<span class="tag positive">Active</span>{% endif %}
{% endmacro %}

{% macro render_reports(rows) %}
<ul class="rows">
  {% for (report,) in rows %}
  <li>
    <a href="/console/reports/{{ report.id }}">{{ REASON_LABELS[report.reason] }} · {{ TARGET_LABELS[report.target_type] }}</a>
    <small>{{ report.state | capitalize }} · {{ render_time(report.created_at) }}</small>
  </li>
  {% else %}
  <li class="muted">None.</li>
  {% endfor %}
</ul>
{% endmacro %}

{% macro render_actions(rows) %}
<ul class="rows">
  {% for row in rows %}
  <li>
    <strong>{{ ACTION_LABELS[row.AuditEntry.action] }}</strong>
    {% if row.AuditEntry.note %}<p class="member-text">{{ row.AuditEntry.note }}</p>{% endif %}
    <small>{{ row.email }} · {{ render_time(row.AuditEntry.created_at) }}</small>
  </li>
  {% else %}
  <li class="muted">None so far.</li>
  {% endfor %}
</ul>
{% endmacro %}
