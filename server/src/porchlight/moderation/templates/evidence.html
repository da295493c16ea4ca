{% set evidence_path = "/console/reports/" ~ newest.id ~ "/evidence" %}
<section class="card">
  <h2 class="label">Evidence, as it was when reported</h2>
  {% if newest.target_type == "photo" %}
  <details>
    <summary>Show the photo</summary>
    <img class="evidence" src="{{ evidence_path }}" alt="The reported photo" loading="lazy" />
  </details>
  {% elif newest.target_type == "voicemail" %}
  <audio class="evidence" src="{{ evidence_path }}" controls preload="metadata" aria-label="The reported voicemail"></audio>
  <a class="text-link" href="{{ evidence_path }}" download="report-{{ newest.number }}.m4a">Download the audio</a>
  {% else %}
  <blockquote class="member-text" dir="auto">{{ newest.evidence_text }}</blockquote>
  {% endif %}
</section>
