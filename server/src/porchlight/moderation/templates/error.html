{% extends "moderation/templates/base.html" %}
{% set title, message = {
  "csrf_token": ("That page was out of date", "Nothing was changed. Open it again and have another go."),
  "own_account": ("This one is about you", "Nothing was changed. Another moderator needs to decide it."),
  "missing_record": ("No longer available", "The report has expired, or the account has been deleted."),
  "already_resolved": ("Already resolved", "Another decision got there first, so yours was not applied. The audit log shows what was decided."),
  "not_suspended": ("Already reinstated", "This member is no longer suspended."),
  "message_required": ("A message is needed", "Nothing was changed. Go back and tell the member why."),
}[code] %}
{% block title %}{{ title }}{% endblock %}

{% block content %}
<h1>{{ title }}</h1>
<p>{{ message }}</p>
<a class="button" href="/console">Back to the queue</a>
{% endblock %}
