{% extends "web/templates/layout.html" %}
{% block title %}Privacy{% endblock %}
{% block content %}
<h1>Privacy</h1>
<p>{{ operator_name }} runs Porchlight and is responsible for your data. We keep what the app needs to work, and use it for nothing else. There are no adverts and no analytics, and we sell nothing.</p>

<h2>What we keep, and for how long</h2>
{% for title, what, who, duration in [
  ("Your account", "Your e-mail address or phone number, date of birth, time zone, call mode and call times, and when each device signed in.", "No other member.", "Until you delete your account. A device is signed out after 90 idle days, which is also how long we keep the address or number of a sign-up that was never finished."),
  ("Your profile", "Your alias, bio and interests.", "Members see your alias and two interests. Your connections, and people you write to or ask for a seat, see the rest.", "Until you delete your account."),
  ("Gatherings", "What a host writes, the address and pin, announcements, and guests’ requests and seats.", "Only the host and approved guests see the address, pin and announcements. Anyone with a public gathering’s link sees its title, time and neighbourhood on the web, without signing in.", "Until the host, or the guest concerned, deletes their account."),
  ("Album photos", "A resized copy, with its location and camera details removed.", "The host, and guests who checked in.", "Until you, the host or a moderator delete it, or you delete your account. “Stay in touch” picks go after 7 days."),
  ("Listings and replies", "The text, and an area about 5 km across.", "Members nearby see a listing. Only its owner sees your reply.", "Until deleted, or 60 days after the listing lapses."),
  ("Your signal", "An area about 1 km across, and your waves. We never get your exact position unless you pin an address.", "Members nearby see your alias, two interests and a rough distance.", "The area is erased when the signal ends, within an hour. Waves, and the time you switched on, go about two hours after you switched on. Switching on or looking nearby also leaves a scrambled area for 10 minutes."),
  ("Connections and calls", "Who you’re connected with, who you’ve blocked, who called whom and when, and voice messages. Live calls pass through our server, encrypted on the way, and are never recorded.", "The two of you. Nobody is told of a block.", "Connections, blocks and voice messages until they’re removed, or either of you deletes their account. Who called whom and when, until either of you deletes their account. Scheduled calls and meetings go 30 days after their time."),
  ("Safety plans", "The plan, and your contact’s name and number.", "Whoever has the plan’s link.", "48 hours after the plan closes, or 30 days after an alert that nobody closed."),
  ("Notices", "Your notices, and the e-mails and texts that we send for you.", "You, or the recipient.", "Notices for 30 days. E-mails and texts for 3 days after sending, or 7 days if they can’t be delivered. We keep trying a safety alert for as long as we keep its plan."),
  ("Reports", "The report, a copy of what was reported with its author’s alias, any notes that its author sent you, and what moderators did. Profiles, listings and public gatherings are also checked automatically against a list of words that we keep. A match goes to a moderator like a report, and nothing happens until a person has looked.", "Moderators.", "An open report is kept until it’s resolved, and for 180 days after that. The moderators’ log is kept for a year. Both stay if either account is deleted."),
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

<h2>Cookies</h2>
<p>The app and these pages set none. The moderators’ console sets one, which protects its forms and keeps staff signed in for two hours.</p>

<h2>Your choices</h2>
<p>In the app’s settings you can export your data or delete your account. You can also <a href="/delete-account">delete it here</a>. You’re hidden at once and erased after 14 days, and backups expire within 30 days of your request. An album that holds other guests’ photos stays for them, without your name, words or address.</p>
<p>For any question, correction or objection, write to <a href="mailto:{{ support_email }}">{{ support_email }}</a>. You can also complain to your data protection authority.</p>
{% endblock %}
