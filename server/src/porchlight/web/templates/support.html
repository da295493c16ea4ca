{% extends "web/templates/layout.html" %}
{% block title %}Support{% endblock %}
{% block content %}
<h1>Help and support</h1>
<div class="card">
  <p>Write to {{ support_email }} about anything, including an appeal against a warning or suspension. Tell us your alias, and never send a sign-in code.</p>
  <p><a class="button block" href="mailto:{{ support_email }}">E-mail us</a></p>
  <p class="muted">In an emergency, call your local emergency number.</p>
</div>

<h2>My code hasn’t arrived</h2>
<p>Check your spam folder, and include the country code in a phone number. A code works for 10 minutes, and you can ask for five an hour.</p>

<h2>Why didn’t my phone ring?</h2>
<p>Calls ring only while Porchlight is running. Otherwise the caller reaches your answering machine.</p>

<h2>Someone is bothering me</h2>
<p>Tap the three dots beside their alias to report or block them. They aren’t told.</p>

<h2>How do I get my data, or leave?</h2>
<p>Both are in the app’s settings. You can also <a href="/delete-account">delete your account here</a>.</p>

<h2>Credits</h2>
<p>Place names come from <a href="https://www.geonames.org/">GeoNames</a>, under <a href="https://creativecommons.org/licenses/by/4.0/">CC BY 4.0</a>.</p>
{% endblock %}
