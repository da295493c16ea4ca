{% extends "moderation/templates/staff_layout.html" %}
{% import "moderation/templates/macros.html" as macros %}
{% import "moderation/templates/history.html" as history_macros %}
{% set name = macros.TARGET_LABELS[newest.target_type] ~ " · " ~ newest.evidence_alias %}
{% block title %}{{ name }}{% endblock %}

{% block content %}
<h1>{{ name }}</h1>
<p class="inline">
  {% if newest.resolved_at %}
  <span class="tag">{{ newest.state | capitalize }}</span>
  <span class="muted">{{ macros.render_time(newest.resolved_at) }}</span>
  {% else %}
  {{ macros.render_severity(group.rows[0].Report.severity) if group.rows }}
  <span class="muted">{{ macros.render_count(group.total_count, "open report") }}</span>
  {% endif %}
</p>

<div class="columns">
  <div>
    {% include "moderation/templates/evidence.html" %}

    <section class="card">
      <h2 class="label">What was reported</h2>
      <ul class="rows">
        {% for report, reporter_alias in group.rows %}
        <li>
          <strong>{{ macros.REASON_LABELS[report.reason] }}</strong>
          {% if report.details %}<p class="member-text">{{ report.details }}</p>{% endif %}
          <small>
            No. {{ report.number }} ·
            {% if reporter_alias %}<a href="/console/members/{{ report.reporter_id }}">{{ reporter_alias }}</a>
            {% elif report.reason %}a deleted account
            {% else %}automatic sweep{% endif %}
            · {{ macros.render_time(report.created_at) }}
          </small>
          {% if report.evidence_text != newest.evidence_text %}
          <details>
            <summary>The text was different in this report</summary>
            <blockquote class="member-text">{{ report.evidence_text }}</blockquote>
          </details>
          {% endif %}
        </li>
        {% endfor %}
      </ul>
      {{ macros.render_pagination(group) }}
    </section>

    {% if not newest.resolved_at %}{% include "moderation/templates/decision.html" %}{% endif %}
  </div>

  <aside class="card" aria-label="The member’s history">
    {% if history %}
    <h2>{{ history.member.alias }}</h2>
    <p class="inline">
      {{ history_macros.render_status(history.member) }}
      <small>Joined {{ format_age(history.member.created_at) }}</small>
    </p>
    <h3 class="label">Decisions ({{ history.actions.total_count }})</h3>
    {{ history_macros.render_actions(history.actions.rows[:5]) }}
    <h3 class="label">Reports about them ({{ history.reports.total_count }})</h3>
    {{ history_macros.render_reports(history.reports.rows[:5]) }}
    <a class="text-link" href="/console/members/{{ history.member.id }}">Full history</a>
    {% else %}
    <p class="muted">This account has been deleted.</p>
    {% endif %}
  </aside>
</div>
{% endblock %}
