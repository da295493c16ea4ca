{% extends "web/templates/layout.html" %}
{% block title %}Privacy{% endblock %}
{% block content %}
<h1>Privacy</h1>
<p>{{ operator_name }} runs Porchlight and is responsible for your data. We keep what the app needs to work, and use it for nothing else. There are no adverts and no analytics, and we sell nothing.</p>

<h2>What we keep, and for how long</h2>
{% for title, what, who, duration in [
  ("Your account", "Your e-mail address or phone number, date of birth, time zone, call mode and call times, and when each device signed in.", "No other member.", "Until you delete your account. A device is signed out after 90 idle days."),
  ("Your profile", "Your alias, bio and interests.", "Members see your alias and two interests. Your connections, and people you write to or ask for a seat, see the rest.", "Until you delete your account."),
  ("Gatherings", "What a host writes, the address and pin, announcements, and guests’ requests and seats.", "Only the host and approved guests see the address and pin.", "Until the host, or the guest concerned, deletes their account."),
  ("Album photos", "A resized copy, with its location and camera details removed.", "The host, and guests who checked in.", "Until you, the host or a moderator delete it, or you delete your account. “Stay in touch” picks go after 7 days."),
  ("Listings and replies", "The text, and an area about 5 km across.", "Members nearby see a listing. Only its owner sees your reply.", "Until deleted, or 60 days after the listing lapses."),
  ("Your signal", "An area about 1 km across, and your waves. We never get your exact position unless you pin an address.", "Members nearby see your alias, two interests and a rough distance.", "The area is erased when the signal ends, within an hour, and waves an hour after that. Looking nearby leaves a scrambled area for 10 minutes."),
  ("Connections and calls", "Who you’re connected with, who you’ve blocked, who called whom and when, and voice messages. Live calls pass through our server, encrypted on the way, and are never recorded.", "The two of you. Nobody is told of a block.", "Until deleted, or until either of you deletes their account. Scheduled calls and meetings go 30 days after their time."),
  ("Safety plans", "The plan, and your contact’s name and number.", "Whoever has the plan’s link.", "48 hours after the plan closes, or 30 days after an alert that nobody closed."),
  ("Notices", "Your notices, and the e-mails and texts that we send for you.", "You, or the recipient.", "Notices for 30 days. E-mails and texts for 3 days after sending."),
  ("Reports", "The report, a copy of what was reported with its author’s alias, and what moderators did.", "Moderators.", "180 days after the report is resolved, and the moderators’ log for a year, even if either account is deleted."),
  ("Scrambled records", "A keyed hash, which can’t be read back, of an e-mail address, phone number or network address. It counts sign-in attempts and enforces limits.", "Nobody.", "About a day. After an under-18 sign-up, 180 days. For a suspended account that was deleted, indefinitely."),
] %}
<section class="card">
  <h3>{{ title }}</h3>
  <p>{{ what }}</p>
  <p><span class="label">Who sees it</span>{{ who }}</p>
  <p><span class="label">How long</span>{{ duration }}</p>
</section>
{% endfor %}

<h2>Who else handles it</h2>
<p>Our e-mail and text providers carry sign-in codes, notices and safety alerts. Apple or Google draws the map when you look at a gathering’s location. If the app crashes, Firebase Crashlytics gets a technical report with your phone’s model and an installation number, and nothing about your account.</p>

<h2>Your choices</h2>
<p>In the app’s settings you can export your data or delete your account. You can also <a href="/delete-account">delete it here</a>. You’re hidden at once and erased after 14 days, and backups expire within 30 days of your request. An album that holds other guests’ photos stays for them, without your name, words or address.</p>
<p>For any question, correction or objection, write to <a href="mailto:{{ support_email }}">{{ support_email }}</a>. You can also complain to your data protection authority.</p>
{% endblock %}
