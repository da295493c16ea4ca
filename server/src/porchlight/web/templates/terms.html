{% extends "web/templates/layout.html" %}
{% block title %}Terms and community rules{% endblock %}
{% block content %}
<h1>Terms and community rules</h1>
<p class="muted">Porchlight is run by {{ operator_name }}. By making a profile you agree to what follows.</p>

<section class="card">
  <h2>Community rules</h2>
  <ol>
    <li><strong>Be 18 or older,</strong> and be yourself. An alias is welcome; passing as someone else is not.</li>
    <li><strong>Take no for an answer.</strong> Silence is an answer too.</li>
    <li><strong>No harassment, hate or threats,</strong> in writing, on a call or at the table.</li>
    <li><strong>Keep private things private.</strong> Don’t pass on an address, a voice message or an album’s photos.</li>
    <li><strong>Nothing sexually explicit, and nothing illegal.</strong></li>
    <li><strong>No selling, recruiting or spam.</strong></li>
    <li><strong>Keep the house rules</strong> that you accepted. Anyone may leave at any time.</li>
  </ol>
</section>

<h2>When the rules are broken</h2>
<p>You can report or block anyone from wherever you see them. A moderator reads each report, and may remove content, warn a member or suspend an account. We have no tolerance for abuse. If we warn or suspend you we tell you why, and you can appeal to <a href="mailto:{{ support_email }}">{{ support_email }}</a>.</p>

<h2>Meeting people</h2>
<p>Gatherings are arranged by their hosts, not by us, and we don’t check members’ identities or backgrounds. Meet somewhere public the first time, and tell a friend.</p>
<p>The safety kit is an aid, not an emergency service. A text can be delayed or fail to arrive. If you’re in danger, call your local emergency number. Calls inside Porchlight can’t reach it.</p>

<h2>What you write and upload</h2>
<p>It stays yours. You let us store it and show it to the people you chose to share it with, for as long as it’s on Porchlight. Add only photos that you may share, of people who are happy to be in them.</p>

<h2>Leaving</h2>
<p>You can <a href="/delete-account">delete your account</a> at any time. The <a href="/privacy">privacy page</a> says what happens to your data. Nothing in these terms limits rights that the law gives you.</p>
{% endblock %}
