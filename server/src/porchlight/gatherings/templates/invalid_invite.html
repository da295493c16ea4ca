{% extends "web/templates/layout.html" %}
{% block title %}That link isn’t complete{% endblock %}
{% block content %}
<h1>That link isn’t complete</h1>
<section class="card">
  <p>Part of it may have been lost on the way. Ask whoever invited you to send it again.</p>
</section>
{% endblock %}
