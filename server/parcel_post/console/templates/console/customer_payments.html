{% extends "admin/base_site.html" %}
{% load unfold %}

{% block content %}
  <form class="panel period-form" novalidate>
    {% for field in form %}
      {% include "unfold/helpers/field.html" %}
    {% endfor %}
    {% component "unfold/components/button.html" with submit=1 %}Show{% endcomponent %}
  </form>
  {% include "console/table.html" %}
{% endblock %}
