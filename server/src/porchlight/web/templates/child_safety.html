{% extends "web/templates/layout.html" %}
{% block title %}Child safety standards{% endblock %}
{% block content %}
<h1>Child safety standards</h1>
<p>Porchlight is for adults only. {{ operator_name }} prohibits child sexual abuse and exploitation in any form, including sexual material involving a child, grooming, and seeking contact with a child.</p>

<h2>Keeping children out</h2>
<p>Everyone gives a date of birth before making a profile. Anyone under 18 is turned away, and can’t try again with the same e-mail address or phone number for 180 days.</p>

<h2>Reporting a concern</h2>
<div class="card">
  <p>Use <strong>Report</strong> on any member, listing, gathering, photo or voice message, or write to our child safety contact at <a href="mailto:{{ support_email }}">{{ support_email }}</a>.</p>
  <p>If a child is in danger now, call your local emergency number first.</p>
</div>

<h2>What we do</h2>
<p>Reports about a child go to the top of the moderators’ queue. We remove the material, suspend the account, preserve the evidence, and report to the responsible authorities as the law requires.</p>
{% endblock %}
