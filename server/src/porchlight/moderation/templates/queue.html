{% extends "moderation/templates/staff_layout.html" %}
{% import "moderation/templates/macros.html" as macros %}
{% set current_path = "/console" %}
{% block title %}Report queue{% endblock %}

{% block content %}
{% if outcome %}
<p class="notice positive" role="status">
  {{ {
    "dismiss": "Dismissed.",
    "removeContent": "The content has been removed.",
    "warn": "The member has been warned.",
    "suspend": "The member has been suspended.",
  }[outcome] }}
</p>
{% endif %}
<h1>Report queue</h1>
{% if queue.rows %}
<p class="muted">{{ macros.render_count(queue.total_count, "item") }} to review, most severe and oldest first.</p>
<ol class="queue">
  {% for row in queue.rows %}
  {% set report = row.Report %}
  {% set path = "/console/reports/" ~ report.id %}
  {% set name = macros.TARGET_LABELS[report.target_type] ~ " · " ~ report.evidence_alias %}
  {% set excerpt = report.details or report.evidence_text | replace("\n\n", " · ") %}
  <li class="card">
    <div class="summary">
      <div class="inline">
        {{ macros.render_severity(row.severity) }}
        <strong>{% for reason in row.reasons %}{{ macros.REASON_LABELS[reason] }}{{ ", " if not loop.last }}{% endfor %}</strong>
        <small>{{ macros.render_count(row.report_count, "report") }} · {{ format_age(row.opened_at) }}</small>
      </div>
      <h2><a href="{{ path }}">{{ name }}</a></h2>
      <p class="excerpt">{{ excerpt | truncate(200) }}</p>
    </div>
    <form class="inline" method="post" action="{{ path }}/resolve">
      {{ macros.render_csrf_field(csrf_token) }}
      <input type="hidden" name="page" value="{{ queue.number }}" />
      {# An urgent item cannot be dismissed unread. #}
      {% if row.severity == urgent_severity %}
      <a class="button compact neutral" href="{{ path }}" aria-label="Review: {{ name }}">Review</a>
      {% else %}
      <button class="button compact neutral" name="outcome" value="dismiss" aria-label="Dismiss: {{ name }}">Dismiss</button>
      {% endif %}
      {% if report.reported_user_id %}
      <a class="button compact secondary" href="{{ path }}#message" aria-label="Warn: {{ name }}">Warn</a>
      <a class="button compact danger" href="{{ path }}#message" aria-label="Suspend: {{ name }}">Suspend</a>
      {% endif %}
    </form>
  </li>
  {% endfor %}
</ol>
{{ macros.render_pagination(queue) }}
{% else %}
{{ macros.render_empty_state("All quiet", "Nothing is waiting. New reports and flagged text will appear here.") }}
{% endif %}
{% endblock %}
