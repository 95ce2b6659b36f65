{% extends "admin/login.html" %}
{% load static %}

{% block content %}
  <main class="login-card">
    <img src="{% static 'core/logo.svg' %}" alt="" />
    {{ block.super }}
  </main>
{% endblock %}
