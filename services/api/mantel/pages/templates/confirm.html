{% extends "base.html" %}
{% block title %}Confirm your address{% endblock %}
{% block content %}
  <h1>Was this you?</h1>
  <p>A Mantel account was created for <strong>{{ email }}</strong>.</p>
  <form method="post">
    <label for="password">Its password</label>
    <input id="password" name="password" type="password" autocomplete="current-password" required>
    {% if error %}<p class="error" role="alert">{{ error }}</p>{% endif %}
    <button class="button">Confirm my address</button>
  </form>
  <p class="hint">If you didn’t create it, close this page. To use this address yourself, choose “E-mail me a link” in Mantel.</p>
{% endblock %}
