{% extends "base.html" %}
{% block title %}Confirm your address{% endblock %}
{% block content %}
  <h1>Was this you?</h1>
  <p>A Mantel account was created for <strong>{{ email }}</strong>.</p>
  <form method="post"><button class="button">Confirm my address</button></form>
  <p class="hint">If you didn’t create it, close this page without confirming.</p>
{% endblock %}
