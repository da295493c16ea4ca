{% extends "moderation/templates/staff_layout.html" %}
{% import "moderation/templates/macros.html" as macros %}
{% import "moderation/templates/history.html" as history_macros %}
{% set member = history.member %}
{% block title %}{{ member.alias }}{% endblock %}

{% block content %}
<h1>{{ member.alias }}</h1>
<p class="inline">
  {{ history_macros.render_status(member) }}
  <span class="muted">Joined {{ format_age(member.created_at) }}</span>
</p>
{% if member.suspension_reason %}
<form class="card" method="post" action="/console/members/{{ member.id }}/reinstate">
  <h2 class="label">What they were told</h2>
  {{ macros.render_csrf_field(csrf_token) }}
  <p class="member-text">{{ member.suspension_reason }}</p>
  <button class="button">Reinstate</button>
</form>
{% endif %}
<div class="columns">
  <section class="card">
    <h2 class="label">Reports about them ({{ history.reports.total_count }})</h2>
    {{ history_macros.render_reports(history.reports.rows) }}
    {{ macros.render_pagination(history.reports) }}
  </section>
  <section class="card">
    <h2 class="label">Latest decisions</h2>
    {{ history_macros.render_actions(history.actions.rows) }}
  </section>
</div>
{% endblock %}
