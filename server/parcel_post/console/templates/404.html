{% extends "dispatch/base.html" %}

{% block title %}Page not found{% endblock %}

{% block content %}
  <section class="centered">
    <h1>Page not found</h1>
    <p>The link is incomplete, or what it led to was removed.</p>
    {% if request.user.is_staff %}<a href="{% url 'admin:index' %}">Back to the console</a>{% endif %}
  </section>
{% endblock %}
