{% extends "web/templates/layout.html" %}
{% block title %}This link has expired{% endblock %}
{% block content %}
<h1>This link has expired</h1>
<p>
  A safety plan is removed two days after it ends. If you’ve only just been sent this link, check
  that you opened the whole of it.
</p>
<section class="card">
  <span class="label">Worried about someone?</span>
  <p>
    Call them first. If you think they’re in danger, call your local emergency number. On most
    mobile networks, 112 reaches it.
  </p>
</section>
{% endblock %}
