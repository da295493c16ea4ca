{% from "moderation/templates/macros.html" import render_csrf_field %}
{% set resolve_path = "/console/reports/" ~ newest.id ~ "/resolve" %}
{% set removal_effect = {
  "user": "clears the bio",
  "gathering": "cancels the gathering if it hasn’t started, and clears its text",
}.get(newest.target_type, "deletes it for everyone") %}
<section class="card">
  <h2>Your decision</h2>
  <p class="muted">It closes every report above. Removing the content {{ removal_effect }}.</p>
  {% if history %}
  <form method="post" action="{{ resolve_path }}">
    {{ render_csrf_field(csrf_token) }}
    <label for="message">Message to the member</label>
    <textarea id="message" name="message" rows="3" maxlength="{{ max_message_length }}" required aria-describedby="message-hint"></textarea>
    <small id="message-hint">
      Say which rule was broken, and don’t name who reported it. Suspending also ends their calls,
      cancels their gatherings and frees their seats.
    </small>
    <label class="checkbox"><input type="checkbox" name="should_remove_content" />Also remove the content</label>
    <div class="inline">
      <button class="button" name="outcome" value="warn">Warn</button>
      <button class="button danger" name="outcome" value="suspend">Suspend</button>
    </div>
  </form>
  <hr />
  {% endif %}
  <form class="inline" method="post" action="{{ resolve_path }}">
    {{ render_csrf_field(csrf_token) }}
    <button class="button compact neutral" name="outcome" value="dismiss">Dismiss</button>
    <button class="button compact neutral" name="outcome" value="removeContent">Only remove the content</button>
  </form>
</section>
