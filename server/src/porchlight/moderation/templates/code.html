{% extends "moderation/templates/base.html" %}
{% from "moderation/templates/macros.html" import render_csrf_field, render_sign_in_error %}
{% block title %}Enter your code{% endblock %}

{% block content %}
<h1>Check your e-mail</h1>
<p class="muted">We sent a code to {{ email }}. It works for 10 minutes.</p>
<form class="card" method="post" action="/console/verify">
  {{ render_csrf_field(csrf_token) }}
  <input type="hidden" name="email" value="{{ email }}" />
  <label for="code">Code</label>
  <input id="code" name="code" inputmode="numeric" autocomplete="one-time-code" maxlength="32" required autofocus
    {% if error %}aria-invalid="true" aria-describedby="error"{% endif %} />
  {{ render_sign_in_error(error) }}
  <button class="button block">Sign in</button>
</form>
<a class="text-link" href="/console/sign-in">Ask for a new code</a>
{% endblock %}
