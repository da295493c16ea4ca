{% set TARGET_LABELS = {
  "user": "Profile",
  "listing": "Listing",
  "listingResponse": "Reply to a listing",
  "gathering": "Gathering",
  "photo": "Photo",
  "voicemail": "Voicemail",
} %}

{% set REASON_LABELS = {
  "threat": "Threats or danger",
  "childSafety": "A child is at risk",
  "harassment": "Harassment",
  "hate": "Hate",
  "sexualContent": "Sexual content",
  "scam": "Scam or spam",
  "other": "Something else",
  none: "Flagged term",
} %}

{% set ACTION_LABELS = {
  "dismiss": "Dismissed",
  "warn": "Warned",
  "suspend": "Suspended",
  "removeContent": "Removed content",
  "reinstate": "Reinstated",
  "signIn": "Signed in",
  "grantAccess": "Was given access",
  "revokeAccess": "Lost access",
} %}

{% macro render_csrf_field(csrf_token) %}
<input type="hidden" name="csrf_token" value="{{ csrf_token }}" />
{% endmacro %}

{% macro render_severity(severity) %}
{% set label, tone = {3: ("Urgent", "danger"), 2: ("High", "warning"), 1: ("Normal", "")}[severity] %}
<span class="tag {{ tone }}">{{ label }}</span>
{% endmacro %}

{% macro render_time(instant) -%}
<time datetime="{{ instant.isoformat() }}">{{ instant.day }} {{ instant.strftime("%b %Y, %H:%M") }} UTC</time>
{%- endmacro %}

{% macro render_count(count, noun) -%}
{{ "{:,}".format(count) }} {{ noun }}{{ "" if count == 1 else "s" }}
{%- endmacro %}

{% macro render_pagination(page) %}
{% if page.page_count > 1 %}
<nav class="pagination" aria-label="Pages">
  {% if page.number > 1 %}
  <a class="button compact secondary" href="?page={{ page.number - 1 }}" rel="prev">Previous</a>
  {% endif %}
  <span class="muted">Page {{ page.number }} of {{ page.page_count }}</span>
  {% if page.number < page.page_count %}
  <a class="button compact secondary" href="?page={{ page.number + 1 }}" rel="next">Next</a>
  {% endif %}
</nav>
{% endif %}
{% endmacro %}

{% macro render_empty_state(title, message) %}
<div class="card empty">
  <img src="/static/lamp.svg" alt="" width="72" height="72" />
  <h2>{{ title }}</h2>
  <p class="muted">{{ message }}</p>
</div>
{% endmacro %}

{% macro render_sign_in_error(error) %}
{% if error %}
<p id="error" class="notice danger" role="alert">{{ error }}</p>
{% endif %}
{% endmacro %}
