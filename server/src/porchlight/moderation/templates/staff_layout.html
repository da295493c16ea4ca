{% extends "moderation/templates/base.html" %}
{% from "moderation/templates/macros.html" import render_csrf_field %}
{% block body_class %}wide{% endblock %}

{% block navigation %}
<nav class="console-nav" aria-label="Console">
  {% for path, label in [("/console", "queue"), ("/console/suspended", "suspended"), ("/console/audit", "audit log")] %}
  <a href="{{ path }}" {% if path == current_path | default("") %}aria-current="page"{% endif %}>{{ label }}</a>
  {% endfor %}
</nav>
<form class="sign-out" method="post" action="/console/sign-out">
  {{ render_csrf_field(csrf_token) }}
  <span class="muted">{{ staff.email }}</span>
  <button class="button compact neutral">Sign out</button>
</form>
{% endblock %}
