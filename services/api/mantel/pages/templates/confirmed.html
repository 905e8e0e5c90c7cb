{% extends "base.html" %}
{% block title %}Address confirmed{% endblock %}
{% block content %}
  <h1>Address confirmed</h1>
  <p>Thank you. There’s nothing else to do.</p>
  <a class="button" href="mantel://">Open Mantel</a>
{% endblock %}
