{% extends "admin/base_site.html" %}

{% block content %}
  <section class="panel narrow-form">
    <h2>Copy this key now</h2>
    <p class="panel notice"><code>{{ key }}</code></p>
    <p>It is not stored, so it cannot be shown again.</p>
  </section>
{% endblock %}
