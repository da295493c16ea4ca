{% extends "web/templates/layout.html" %}
{% block title %}Delete your account{% endblock %}
{% block content %}
<h1>Delete your account</h1>
{% if error %}<p class="card danger" role="alert">{{ error }}</p>{% endif %}

{% if step == "done" %}
<div class="card positive" role="status">
  <p>Done. Any account for {{ identifier }} is now hidden, and will be erased in {{ grace_days }} days.</p>
</div>
<p>If you change your mind before then, sign in to the app and choose “Keep my account”.</p>
{% else %}
<p>You disappear from Porchlight at once, and gatherings you’re hosting are cancelled. After {{ grace_days }} days your data is erased for good, apart from the little that the <a href="/privacy">privacy page</a> lists.</p>
{% if step == "identifier" %}
<form class="card" method="post" action="/delete-account/code">
  <label for="identifier">E-mail, or phone with country code</label>
  <input id="identifier" name="identifier" value="{{ identifier }}" autocomplete="username" autocapitalize="none" required />
  <button class="button block">Send me a code</button>
</form>
{% else %}
<form class="card" method="post" action="/delete-account">
  <p>We sent a six-digit code to {{ identifier }}.</p>
  <input type="hidden" name="identifier" value="{{ identifier }}" />
  <label for="code">Code</label>
  <input id="code" name="code" inputmode="numeric" autocomplete="one-time-code" required />
  <button class="button danger block">Delete my account</button>
</form>
<p><a href="/delete-account">Start again</a></p>
{% endif %}
{% endif %}
{% endblock %}
