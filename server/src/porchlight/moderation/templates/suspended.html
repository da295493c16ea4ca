{% extends "moderation/templates/staff_layout.html" %}
{% import "moderation/templates/macros.html" as macros %}
{% set current_path = "/console/suspended" %}
{% block title %}Suspended members{% endblock %}

{% block content %}
<h1>Suspended members</h1>
{% if members.rows %}
<p class="muted">Open a member to read their history or to reinstate them.</p>
<ul class="card rows">
  {% for (member,) in members.rows %}
  <li>
    <a href="/console/members/{{ member.id }}">{{ member.alias }}</a>
    <p class="member-text">{{ member.suspension_reason }}</p>
  </li>
  {% endfor %}
</ul>
{{ macros.render_pagination(members) }}
{% else %}
{{ macros.render_empty_state("Nobody is suspended", "Members you suspend from the queue will be listed here.") }}
{% endif %}
{% endblock %}
