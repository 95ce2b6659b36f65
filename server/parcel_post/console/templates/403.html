{% extends "dispatch/base.html" %}

{% block title %}No access{% endblock %}

{% block content %}
  <section class="centered">
    <h1>You do not have access to this</h1>
    <p>If you need it for your work, ask an administrator to add you to its group.</p>
    <a href="{% url 'admin:index' %}">Back to the console</a>
  </section>
{% endblock %}
