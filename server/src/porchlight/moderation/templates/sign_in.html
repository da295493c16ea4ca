{% extends "moderation/templates/base.html" %}
{% from "moderation/templates/macros.html" import render_csrf_field, render_sign_in_error %}
{% block title %}Moderator sign-in{% endblock %}

{% block content %}
<h1>Moderator console</h1>
<p class="muted">For Porchlight’s staff. We’ll e-mail you a six-digit code.</p>
<form class="card" method="post" action="/console/sign-in">
  {{ render_csrf_field(csrf_token) }}
  <label for="email">Staff e-mail</label>
  <input id="email" name="email" type="email" value="{{ email }}" autocomplete="email" maxlength="254" required autofocus
    {% if error %}aria-invalid="true" aria-describedby="error"{% endif %} />
  {{ render_sign_in_error(error) }}
  <button class="button block">Send me a code</button>
</form>
{% endblock %}
