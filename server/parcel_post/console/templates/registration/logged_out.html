{% extends "registration/logged_out.html" %}
{% load static unfold %}

{% block content %}
  <main class="login-card">
    <img src="{% static 'core/logo.svg' %}" alt="" />
    {% include "unfold/helpers/unauthenticated_title.html" with subtitle="You have logged out of" title=site_title %}
    {% url "admin:index" as login_url %}
    {% component "unfold/components/button.html" with href=login_url class="w-full" %}Log in again{% endcomponent %}
  </main>
{% endblock %}
