{% extends "base.html" %}
{% block title %}Sign in{% endblock %}
{% block content %}
  <h1>Welcome home</h1>
  <p>Sign in as <strong>{{ email }}</strong>.</p>
  <a class="button" href="mantel://sign-in?token={{ token | urlencode }}">Open Mantel</a>
  <p class="hint">Nothing happens? Open this e-mail on the phone that has Mantel.</p>
{% endblock %}
