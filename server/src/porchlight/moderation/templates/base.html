{% extends "web/templates/layout.html" %}
{% block head %}<link rel="stylesheet" href="/static/console.css" />{% endblock %}
