{% extends "base.html" %}
{% block title %}Link expired{% endblock %}
{% block content %}
  <h1>Link expired</h1>
  <p>{{ hint }}</p>
{% endblock %}
