{% extends "base.html" %}
{% block title %}{{ title }}{% endblock %}
{% block content %}
  <p class="eyebrow">You’re invited</p>
  <h1 dir="auto">{{ title }}</h1>
  <dl class="card">
    <div>
      <dt>When</dt>
      <dd>
        <strong>{{ schedule.headline }}</strong>
        <span>{{ schedule.detail }}</span>
        {% if schedule.zone %}<span class="hint">{{ schedule.zone }}</span>{% endif %}
      </dd>
    </div>
    {% if location %}
      <div>
        <dt>Where</dt>
        <dd dir="auto"><strong>{{ location }}</strong></dd>
      </div>
    {% endif %}
    {% if notes %}
      <div>
        <dt>Notes</dt>
        <dd class="notes" dir="auto">{{ notes }}</dd>
      </div>
    {% endif %}
  </dl>
{% endblock %}
{% block footer %}Shared from <span class="wordmark">Mantel</span>{% endblock %}
