{% extends "admin/base_site.html" %}
{% load unfold %}

{% block content %}
  <form method="post" enctype="multipart/form-data" class="panel narrow-form" novalidate>
    {% csrf_token %}
    <h2>{{ title }}</h2>
    {% include "unfold/helpers/form_errors.html" with errors=form.non_field_errors %}
    {% for field in form %}
      {% include "unfold/helpers/field.html" %}
    {% endfor %}
    {% component "unfold/components/button.html" with submit=1 %}{{ submit_label }}{% endcomponent %}
  </form>
{% endblock %}
