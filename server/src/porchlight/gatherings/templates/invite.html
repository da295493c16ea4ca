{% extends "web/templates/layout.html" %}
{% block title %}{{ summary.title if summary else "You’re invited" }}{% endblock %}
{% block head %}
<meta property="og:site_name" content="Porchlight" />
<meta property="og:title" content="{{ summary.title if summary else 'You’re invited' }}" />
{% endblock %}
{% block content %}
<h1>You’re invited</h1>
<section class="card">
  {% if summary %}
  <h2>{{ summary.title }}</h2>
  <p>{{ summary.schedule }}<br /><span class="muted">{{ summary.neighbourhood }}</span></p>
  {% else %}
  <p class="member-text">Someone has left the porch light on for you.</p>
  {% endif %}
  <p class="muted">
    Open Porchlight to read the house rules and ask for a seat. You’ll see the address once the host
    says yes.
  </p>
  <a class="button block" href="porchlight://invite/{{ code }}">Open in Porchlight</a>
</section>
<section class="card">
  <span class="label">Your invite code</span>
  <h2><code>{{ code }}</code></h2>
  <p class="muted">
    New here? Install Porchlight from your phone’s app store, then come back to this link. Or open
    the plans tab, tap the key and type the code.
  </p>
</section>
{% endblock %}
