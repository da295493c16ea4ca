{% extends "web/templates/layout.html" %}
{% block title %}Safety plan{% endblock %}
{% block head %}
<link rel="stylesheet" href="/static/safety-plan.css" />
{% endblock %}

{% macro status_card(tone, label, heading) %}
<section class="card plan-status {{ tone }}">
  <span class="plan-status-label">{{ label }}</span>
  <h1>{{ heading }}</h1>
  <p>{{ caller() }}</p>
</section>
{% endmacro %}

{% block content %}
{% set name = plan.member_name %}
{% set needs_action = status in ("missed", "help_requested") %}

{% if status == "armed" %}
{% call status_card("positive", "Timer running", name ~ " has shared a plan with you") %}
There’s nothing to do for now, {{ plan.contact_name }}. If {{ name }} hasn’t checked in by
<strong>{{ format_time(plan.alert_at) }}</strong>, we’ll text you.
{% endcall %}
{% elif status == "due" %}
{% call status_card("warning", "Check-in due", "We’re waiting to hear from " ~ name) %}
A few minutes late is normal. If there’s no word by
<strong>{{ format_time(plan.alert_at) }}</strong>, we’ll text you.
{% endcall %}
{% elif status == "missed" %}
{% call status_card("danger", "Check-in missed", name ~ " hasn’t checked in") %}
We expected to hear by <strong>{{ format_time(plan.check_in_at) }}</strong>. It may only be a flat
battery, but please make sure.
{% endcall %}
{% elif status == "help_requested" %}
{% call status_card("danger", "Help requested", name ~ " is asking for your help") %}
{{ name }} pressed the alert button on <strong>{{ format_time(plan.alerted_at) }}</strong>.
{% endcall %}
{% elif status == "checked_in" %}
{% call status_card("positive", "All clear", name ~ " has checked in as safe") %}
That was on <strong>{{ format_time(plan.closed_at) }}</strong>.
{% if plan.alerted_at %}The earlier alert is over. If anything still feels wrong, give them a call.
{% else %}Thank you for being there, {{ plan.contact_name }}.{% endif %}
{% endcall %}
{% else %}
{% call status_card("neutral", "Cancelled", name ~ " has cancelled this plan") %}
The timer was stopped on <strong>{{ format_time(plan.closed_at) }}</strong>, so we won’t text you
about it.
{% endcall %}
{% endif %}

{% if not plan.closed_at %}
{# A link, because WCAG 2.2.1 forbids a reload that the reader cannot postpone. #}
<p class="muted plan-note">As of {{ format_time(now) }}. <a href="">Check again</a></p>
{% endif %}

{% if needs_action %}
<section class="card">
  <h2 class="label">What to do</h2>
  <ol class="plan-steps">
    <li><strong>Call {{ name }}</strong>, then send a text in case they can’t talk.</li>
    <li><strong>No answer?</strong> Try the place below, or someone who might be nearby.</li>
    <li>
      <strong>If you think they’re in danger</strong>, don’t wait. Call {{ plan.emergency_number }}
      and read out the plan.
    </li>
  </ol>
  <a class="button danger block" href="tel:{{ plan.emergency_number }}">Call {{ plan.emergency_number }}</a>
</section>
{% endif %}

<section class="card">
  <dl class="plan-facts">
    <dt class="label">Who</dt>
    <dd class="member-text">{{ plan.description }}</dd>
    <dt class="label">Where</dt>
    <dd class="member-text">{{ plan.location }}</dd>
    <dt class="label">When</dt>
    <dd>{{ format_time(plan.start_at) }}</dd>
    <dt class="label">Check-in</dt>
    <dd>{{ format_time(plan.check_in_at) }}</dd>
  </dl>
</section>

{% if not needs_action and not plan.closed_at %}
<section class="card">
  <h2 class="label">Worried before then?</h2>
  <p>Call {{ name }} first. If you think they’re in danger, call the emergency services.</p>
  <a class="button danger block" href="tel:{{ plan.emergency_number }}">Call {{ plan.emergency_number }}</a>
</section>
{% endif %}

<p class="muted plan-note">
  {% if plan.closed_at %}This page is removed two days after the plan ended.
  {% else %}{{ plan.emergency_number }} is the emergency number where {{ name }} made the plan.{% endif %}
  Porchlight doesn’t track anyone’s location or contact the emergency services.
</p>
{% endblock %}
